import { useQueryClient, type UseMutationOptions } from "@tanstack/react-query";

import { showToast } from "../../../components/ui";
import { useDatabase, type AppDatabase } from "../../../database";
import { useExclusiveMutation, useHaptics, useServices } from "../../../services";
import { describeCopies } from "../labels";
import {
  addCopies,
  applyQuantityChanges,
  negateChanges,
  type NewCopies,
  type QuantityChange,
} from "../queries/entry-queries";
import { COLLECTION_QUERY_KEY } from "./query-keys";

/** A write that invalidates every collection query when it ends. */
export function useCollectionMutation<Input, Result>(
  writeData: (database: AppDatabase, input: Input) => Promise<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Input>, "onSuccess" | "onError"> = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: (input: Input) => writeData(database, input),
    ...callbacks,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COLLECTION_QUERY_KEY }),
  });
}

/** Reverts the changes that an addition or a deletion returned. */
export function useUndoChanges() {
  const { now } = useServices();
  return useCollectionMutation((database, changes: QuantityChange[]) =>
    applyQuantityChanges(database, negateChanges(changes), now()),
  );
}

/** Returns a function that reports `changes` in a toast with an Undo button. */
export function useUndoToast(): (message: string, changes: QuantityChange[]) => void {
  const { mutate: undoChanges } = useUndoChanges();
  return (message, changes) =>
    showToast(message, { action: { label: "Undo", onPress: () => undoChanges(changes) } });
}

/** Adds copies. The mutation's result is the input of `useUndoChanges`. */
export function useAddCopies(onSuccess?: (changes: QuantityChange[], copies: NewCopies) => void) {
  const services = useServices();
  return useCollectionMutation(
    (database, copies: NewCopies) => addCopies(database, [copies], services),
    { onSuccess },
  );
}

/** `useAddCopies` with haptic feedback and an Undo toast. */
export function useAddCopiesWithUndo() {
  const showUndoToast = useUndoToast();
  const playHaptic = useHaptics();
  return useAddCopies((changes, { card, quantity = 1 }) => {
    playHaptic("light");
    showUndoToast(`Added ${describeCopies(quantity, card)}`, changes);
  });
}
