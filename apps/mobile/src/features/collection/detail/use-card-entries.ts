import {
  groupEqualEntries,
  type CollectionEntry,
  type EntryGroup,
} from "@cardloft/rules/collection";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { useHaptics, useServices } from "../../../services";
import { getEntriesQueryKey } from "../hooks/query-keys";
import { useCollectionMutation, useUndoToast } from "../hooks/use-entry-mutations";
import {
  applyQuantityChanges,
  deleteEntryGroup,
  listEntries,
  updateEntryGroup,
  type QuantityChange,
} from "../queries/entry-queries";

export function useCardEntries(cardId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: getEntriesQueryKey(cardId),
    queryFn: () => listEntries(database, [cardId]),
    select: groupEqualEntries,
  });
}

/** The edits that Card Detail makes to the entries of one printing. */
export function useEntryEdits(cardId: string) {
  const { now } = useServices();
  const queryClient = useQueryClient();
  const playHaptic = useHaptics();
  const showUndoToast = useUndoToast();
  const queryKey = getEntriesQueryKey(cardId);

  const saveGroup = useCollectionMutation((database, group: EntryGroup) =>
    updateEntryGroup(database, group, now()),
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
    queryClient.setQueryData<CollectionEntry[]>(queryKey, (entries) =>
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
  return { saveGroup, deleteGroup, stepQuantity };
}
