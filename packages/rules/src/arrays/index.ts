/** Groups `items` by key, keeping their order. No group is empty. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a copy of `items`, stably sorted by the code units of each item's key. */
export function sortByKey<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** Splits `items` into consecutive arrays of `chunkSize` items. The last one can be shorter. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}
