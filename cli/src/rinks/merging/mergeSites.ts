import type { SourceRecord } from '../sourceRecord';
import { listMatches, type MatchKind } from './matches';

/** The records that describe one rink. */
export interface Site {
  /** Null until the rink is stored. */
  rinkId: string | null;
  records: SourceRecord[];
}

function hasName(site: Site): boolean {
  return site.records.some((record) => record.name !== null);
}

function haveCommonSource(first: Site, second: Site): boolean {
  const sourceNames = new Set(first.records.map((record) => record.sourceName));
  return second.records.some((record) => sourceNames.has(record.sourceName));
}

function canMergeSites(first: Site, second: Site, matchKind: MatchKind): boolean {
  // Each stored rink may have reports and favorites, so neither can be dropped.
  if (first.rinkId && second.rinkId) return false;
  // A file that lists two rinks at one position knows better than another that lists one.
  if (matchKind === 'same_position') return !haveCommonSource(first, second);
  // An unnamed sheet joins one neighbor, and must not chain two named ones together.
  if (matchKind === 'adjacent_sheet') return !hasName(first) || !hasName(second);
  return true;
}

export function joinSites(first: Site, second: Site): Site {
  return { rinkId: first.rinkId ?? second.rinkId, records: [...first.records, ...second.records] };
}

/** Merges the `sites` whose records match. It never splits a site. */
export function mergeSites(sites: Site[]): Site[] {
  const sitesByRecord = new Map(
    sites.flatMap((site) => site.records.map((record) => [record, site])),
  );

  for (const { kind, record, neighbor } of listMatches([...sitesByRecord.keys()])) {
    const first = sitesByRecord.get(record);
    const second = sitesByRecord.get(neighbor);
    if (!first || !second || first === second || !canMergeSites(first, second, kind)) continue;

    const mergedSite = joinSites(first, second);
    for (const member of mergedSite.records) sitesByRecord.set(member, mergedSite);
  }
  return [...new Set(sitesByRecord.values())];
}
