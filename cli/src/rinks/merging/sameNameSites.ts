import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { groupBy } from '@fresh-sheet/functions/core/groupBy';
import { buildImportedRink } from './buildImportedRink';
import type { Site } from './mergeSites';

function listFoldedNames({ records }: Site): string[] {
  return records.flatMap(({ name }) => (name ? foldText(name) : []));
}

export function hasAddress({ records }: Site): boolean {
  return records.some((record) => record.address !== null);
}

export function getTownName({ records }: Site): string {
  return formatTownName(buildImportedRink(records));
}

/** Returns `sites` under each of their folded names. */
export function groupSitesByName(sites: Site[]): Map<string, Site[]> {
  return groupBy(sites, listFoldedNames);
}

/**
 * Returns the groups of sites that have one name in one town. A source may have wrong coordinates,
 * or a large city two parks of one name. Sites that each have an address are a business's branches.
 */
export function listSameNameSites(sites: Site[]): Site[][] {
  return [...groupSitesByName(sites).values()]
    .filter((group) => group.length > 1)
    .flatMap((group) => [...groupBy(group, (site) => [getTownName(site)]).values()])
    .filter((townGroup) => townGroup.length > 1 && !townGroup.every(hasAddress));
}
