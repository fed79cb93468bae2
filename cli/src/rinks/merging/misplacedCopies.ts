import { listDistinctiveWords } from '@fresh-sheet/domain/rinks/similarRinks';
import { getRecordType, haveSameType } from './matches';
import { joinSites, type Site } from './mergeSites';
import { getTownName, groupSitesByName, hasAddress } from './sameNameSites';

/** "Chris Tonks Arena" has two. One word, as in "Lions Park", can name several rinks of a city. */
const MIN_IDENTIFYING_WORD_COUNT = 2;
const COMMON_NAME_WORD =
  /^(centennial|central|city|civic|east|high|kinsmen|kiwanis|lions|memorial|north|rotary|saint|school|south|veterans|war|west)$/;

function isIdentifyingName(name: string): boolean {
  const words = listDistinctiveWords(name).filter((word) => !COMMON_NAME_WORD.test(word));
  return words.length >= MIN_IDENTIFYING_WORD_COUNT;
}

function countSources({ records }: Site): number {
  return new Set(records.map((record) => record.sourceName)).size;
}

/** Several files agree on the position, and one of them gives a street address. */
function isConfirmed(site: Site): boolean {
  return countSources(site) > 1 && hasAddress(site);
}

/** Only one file gives the position, with neither an address nor a surveyed outline. */
function isUnconfirmed(site: Site): boolean {
  const hasOutline = site.records.some((record) => record.outline !== null);
  return countSources(site) === 1 && !hasAddress(site) && !hasOutline;
}

function isMisplacedCopy(copy: Site, original: Site): boolean {
  const hasSameType = copy.records.every((first) =>
    original.records.every((second) => haveSameType(getRecordType(first), getRecordType(second))),
  );
  return hasSameType && getTownName(copy) === getTownName(original);
}

/**
 * Merges a site that a publisher geocoded wrongly into the confirmed site of its name and town.
 * The name must be an identifying one that no third site has.
 */
export function mergeMisplacedCopies(sites: Site[]): Site[] {
  const currentSites = new Set(sites);
  for (const [name, group] of groupSitesByName(sites)) {
    if (group.length !== 2 || !group.every((site) => currentSites.has(site))) continue;
    // Each stored rink may have reports and favorites, so neither can be dropped.
    if (group.every((site) => site.rinkId)) continue;

    const original = group.find(isConfirmed);
    const copy = group.find(isUnconfirmed);
    if (!original || !copy || !isIdentifyingName(name) || !isMisplacedCopy(copy, original))
      continue;
    currentSites.delete(original);
    currentSites.delete(copy);
    currentSites.add(joinSites(original, copy));
  }
  return [...currentSites];
}
