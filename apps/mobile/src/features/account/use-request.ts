import { useExclusiveMutation } from "../../services";

/** A mutation whose caller shows `error` inline, so the default error toast is switched off. */
export function useRequest<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  // `gcTime: 0` drops the input, which can be a password, once the caller unmounts.
  return useExclusiveMutation({ mutationFn, onSuccess, onError: () => {}, gcTime: 0 });
}
