import type { EntryGroup } from "@cardloft/rules/collection";
import { useQueryClient } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { useHaptics, useServices } from "../../../services";
import { getEntriesOptions } from "../hooks/query-options";
import { useCollectionMutation, useUndoToast } from "../hooks/use-entry-mutations";
import {
  applyQuantityChanges,
  deleteEntryGroup,
  updateEntryGroup,
  type QuantityChange,
} from "../queries/entry-queries";

/** The edits that Card Detail makes to the entries of one printing. */
export function useEntryEdits(cardId: string) {
  const { now } = useServices();
  const queryClient = useQueryClient();
  const playHaptic = useHaptics();
  const showUndoToast = useUndoToast();
  const { queryKey } = getEntriesOptions(useDatabase(), cardId);

  const { mutate: saveGroup, isPending: isSaving } = useCollectionMutation(
    (database, group: EntryGroup) => updateEntryGroup(database, group, now()),
  );
  const { mutate: deleteGroup } = useCollectionMutation(
    (database, group: EntryGroup) => deleteEntryGroup(database, group, now()),
    { onSuccess: (changes, group) => showUndoToast(`Removed ${group.cardName}`, changes) },
  );
  const { mutate: applyChange } = useCollectionMutation((database, change: QuantityChange) =>
    applyQuantityChanges(database, [change], now()),
  );

  /** Updates the cached entries first, so that the stepper answers before the write ends. */
  const stepQuantity = (group: EntryGroup, delta: number) => {
    playHaptic("selection");
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (entries) =>
      entries
        ?.map((entry) =>
          entry.id === group.id ? { ...entry, quantity: entry.quantity + delta } : entry,
        )
        .filter((entry) => entry.quantity > 0),
    );
    if (group.quantity + delta === 0) {
      deleteGroup(group);
    } else {
      applyChange({ entryId: group.id, delta });
    }
  };
  return { saveGroup, isSaving, deleteGroup, stepQuantity };
}
