import type { SourceRecord } from '../sourceRecord';
import { mergeSites, type Site } from './mergeSites';
import { mergeMisplacedCopies } from './misplacedCopies';

/**
 * A stored record that its file no longer has is filed under this name. As a separate source, it
 * matches the renamed or moved row that replaces it.
 */
function getEarlierSourceName(sourceName: string): string {
  return `${sourceName} (earlier version)`;
}

/** Keeps what `--places` and `--credit` added in an earlier run that this run does not repeat. */
function inheritOptions(records: SourceRecord[], storedSites: Site[]): SourceRecord[] {
  const storedRecords = storedSites.flatMap((site) => site.records);
  const placesByKey = new Map(storedRecords.map((record) => [record.key, record.enclosingPlace]));
  const creditsBySource = new Map(
    storedRecords.map((record) => [record.sourceName, record.credit]),
  );
  return records.map((record) => ({
    ...record,
    credit: record.credit ?? creditsBySource.get(record.sourceName) ?? null,
    enclosingPlace: record.enclosingPlace ?? placesByKey.get(record.key) ?? null,
  }));
}

function createSite(record: SourceRecord): Site {
  return { rinkId: null, records: [record] };
}

/** Puts each of `records` in place of the stored record with its key, or else in a new site. */
function assignRecords(records: SourceRecord[], storedSites: Site[]): Site[] {
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  const sourceNames = new Set(records.map((record) => record.sourceName));

  function refreshRecord(storedRecord: SourceRecord): SourceRecord {
    const currentRecord = recordsByKey.get(storedRecord.key);
    if (currentRecord) return currentRecord;
    if (!sourceNames.has(storedRecord.sourceName)) return storedRecord;
    return { ...storedRecord, sourceName: getEarlierSourceName(storedRecord.sourceName) };
  }

  const storedKeys = new Set(storedSites.flatMap((site) => site.records.map(({ key }) => key)));
  const newRecords = [...recordsByKey.values()].filter((record) => !storedKeys.has(record.key));
  return [
    ...storedSites.map((site) => ({ ...site, records: site.records.map(refreshRecord) })),
    ...newRecords.map(createSite),
  ];
}

function removeReplacedRecords({ rinkId, records }: Site): Site {
  const replacedNames = new Set(records.map(({ sourceName }) => getEarlierSourceName(sourceName)));
  return { rinkId, records: records.filter(({ sourceName }) => !replacedNames.has(sourceName)) };
}

/**
 * Returns the sites that `records` belong to. The records of earlier runs take part through
 * `storedSites`, so a file merges with those that were imported before it.
 */
export function groupRecords(records: SourceRecord[], storedSites: Site[] = []): Site[] {
  const keys = new Set(records.map((record) => record.key));
  const sites = assignRecords(inheritOptions(records, storedSites), storedSites);
  return mergeMisplacedCopies(mergeSites(sites))
    .filter((site) => site.records.some((record) => keys.has(record.key)))
    .map(removeReplacedRecords);
}

/**
 * Returns the groups of `sites` that one run over all their records would have merged. This
 * happens when a later file links two rinks that an earlier one listed under unrelated names.
 */
export function listDuplicateSites(sites: Site[]): Site[][] {
  const sitesByKey = new Map(sites.flatMap((site) => site.records.map(({ key }) => [key, site])));
  const separateSites = sites.flatMap(({ records }) => records.map(createSite));
  return mergeSites(separateSites)
    .map(({ records }) => [...new Set(records.flatMap(({ key }) => sitesByKey.get(key) ?? []))])
    .filter((group) => group.length > 1);
}
