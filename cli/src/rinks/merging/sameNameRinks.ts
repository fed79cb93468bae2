import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { buildImportedRink, type ImportedRink } from './buildImportedRink';
import type { Site } from './mergeSites';

function listRepeatedGroups<Item>(items: Item[], listKeys: (item: Item) => string[]): Item[][] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
    }
  }
  return [...itemsByKey.values()].filter((group) => group.length > 1);
}

function listFoldedNames({ records }: Site): string[] {
  return records.flatMap(({ name }) => (name ? foldText(name) : []));
}

/**
 * Returns the groups of rinks that have one name in one town. Usually a source has wrong
 * coordinates, but they are not merged, because a large city can have two parks of one name.
 */
export function listSameNameRinks(sites: Site[]): ImportedRink[][] {
  return listRepeatedGroups(sites, listFoldedNames).flatMap((group) => {
    const rinks = group.map((site) => buildImportedRink(site.records));
    const townGroups = listRepeatedGroups(rinks, (rink) => [formatTownName(rink)]);
    // Rinks that each have an address are branches of one business.
    return townGroups.filter((townRinks) => townRinks.some((rink) => rink.address === null));
  });
}
