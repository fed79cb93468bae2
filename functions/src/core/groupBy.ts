/** Returns `items` under each of the keys that `listKeys` gives them, in their original order. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  listKeys: (item: Item) => Key[],
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = itemsByKey.get(key);
      if (group) group.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}
