import { useMutation, useQueryClient, type UseMutationOptions } from "@tanstack/react-query";
import { useId } from "react";

/**
 * `useMutation` with `mutateOnce`, which ignores a call while a mutation with the same key runs.
 * `isPending` disables a button only after the next render, which a double tap can precede.
 */
export function useExclusiveMutation<Result, Input>(
  options: UseMutationOptions<Result, Error, Input>,
) {
  const queryClient = useQueryClient();
  const instanceId = useId();
  const mutationKey = options.mutationKey ?? [instanceId];
  const mutation = useMutation({ ...options, mutationKey });
  const mutateOnce: typeof mutation.mutate = (...mutateArguments) => {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutation.mutate(...mutateArguments);
    }
  };
  return { ...mutation, mutateOnce };
}
