import { CONDITIONS, getEntryKey, MAX_ENTRY_QUANTITY, type CollectionEntry } from "./entry";

/** Entries with equal attributes, which two devices can create, shown as one. */
export interface EntryGroup extends CollectionEntry {
  /** `id` is that of the first member, and `quantity` is the sum over all of them. */
  members: CollectionEntry[];
}

/** Sums equal `entries` up to `MAX_ENTRY_QUANTITY`. Real copies come first, best condition first. */
export function groupEqualEntries(entries: readonly CollectionEntry[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  const lastGroupByKey = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const group = lastGroupByKey.get(key);
    if (group && group.quantity + entry.quantity <= MAX_ENTRY_QUANTITY) {
      group.quantity += entry.quantity;
      group.members.push(entry);
    } else {
      const newGroup = { ...entry, members: [entry] };
      groups.push(newGroup);
      lastGroupByKey.set(key, newGroup);
    }
  }
  return groups.sort(
    (first, second) =>
      Number(first.isVirtual) - Number(second.isVirtual) ||
      CONDITIONS.indexOf(first.condition) - CONDITIONS.indexOf(second.condition),
  );
}
