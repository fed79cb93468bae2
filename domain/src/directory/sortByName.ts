import { foldText } from '../text/foldText';

/** Sorts A to Z, ignoring case and accents. `Intl.Collator` calls native code for every pair. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldText(item.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}
