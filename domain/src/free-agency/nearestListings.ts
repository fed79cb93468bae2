import type { Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { filterWithinRadius, sortByDistance } from '../geo/nearest';
import { splitIntoChunks } from '../lists/splitIntoChunks';
import { getRadiusBounds, listCellIds } from './grid';
import type { Listing } from './listing';

/**
 * Firestore allows a query 100 filters and sort orders once its `in` filter is expanded. A listing
 * query has up to 5 filters per cell and 2 sort orders.
 */
const MAX_CELLS_PER_QUERY = 19;
/** The queries of one ring run in parallel. */
const MAX_CELLS_PER_RING = 12 * MAX_CELLS_PER_QUERY;
const RING_GROWTH_FACTOR = 4;
/** A ring is larger than the estimate, because one that falls short costs another round trip. */
const RING_SIZE_MARGIN = 1.5;

export type ListingCursor = Pick<Listing, 'cellId' | 'updatedAt' | 'id'>;

export interface ListingBatch {
  listings: Listing[];
  /** True when the query reached its limit, so more listings may follow. */
  isTruncated: boolean;
}

export interface ListingPage {
  listings: Listing[];
  /** Null on the last page. */
  nextCursor: ListingCursor | null;
}

export interface ListingSearch {
  origin: Coordinates;
  radiusKm: number;
  isMatch(listing: Listing): boolean;
  /** Fetches every listing within `bounds`. Resolves to null when there are too many. */
  fetchSparseArea(bounds: Bounds): Promise<Listing[] | null>;
  /** Runs one limited query on `cellIds`, ordered by `updatedAt` and then id, both descending. */
  fetchBatch(cellIds: string[], cursor: ListingCursor | null): Promise<ListingBatch>;
}

/** Pages through one cell until it has `minCount` matches or the cell ends. */
async function searchCell(
  search: ListingSearch,
  cellId: string,
  minCount: number,
  cursor: ListingCursor | null,
): Promise<Listing[]> {
  const { listings, isTruncated } = await search.fetchBatch([cellId], cursor);
  const matches = listings.filter(search.isMatch);
  const lastListing = listings.at(-1);
  if (!isTruncated || !lastListing || matches.length >= minCount) return matches;
  return matches.concat(await searchCell(search, cellId, minCount - matches.length, lastListing));
}

/** Returns matches in the order of `cellIds`: the first `minCount` or more, if that many exist. */
async function searchCells(
  search: ListingSearch,
  cellIds: string[],
  minCount: number,
): Promise<Listing[]> {
  const [firstCellId] = cellIds;
  if (!firstCellId || minCount <= 0) return [];
  if (cellIds.length === 1) return searchCell(search, firstCellId, minCount, null);

  const { listings, isTruncated } = await search.fetchBatch(cellIds, null);
  if (!isTruncated) {
    const matches = listings.filter(search.isMatch);
    return cellIds.flatMap((cellId) => matches.filter((match) => match.cellId === cellId));
  }

  // A truncated batch may lack the nearest listings, so the nearer half is searched on its own.
  const middleIndex = Math.ceil(cellIds.length / 2);
  const nearMatches = await searchCells(search, cellIds.slice(0, middleIndex), minCount);
  const remainingCount = minCount - nearMatches.length;
  return nearMatches.concat(await searchCells(search, cellIds.slice(middleIndex), remainingCount));
}

/** Grows the ring, but not beyond what its density of matches needs for `remainingCount` more. */
function getNextRingSize(ringSize: number, matchCount: number, remainingCount: number): number {
  const estimatedSize = matchCount > 0 ? (ringSize * remainingCount) / matchCount : Infinity;
  return Math.min(
    Math.ceil(estimatedSize * RING_SIZE_MARGIN),
    ringSize * RING_GROWTH_FACTOR,
    MAX_CELLS_PER_RING,
  );
}

/** Searches outward in growing rings of cells, so that a city fills a page from its first few. */
async function searchRings(
  search: ListingSearch,
  maxCount: number,
  cursor: ListingCursor | null,
): Promise<Listing[]> {
  const cellIds = listCellIds(search.origin, search.radiusKm);
  const matches = cursor ? await searchCell(search, cursor.cellId, maxCount, cursor) : [];
  let startIndex = cursor ? cellIds.indexOf(cursor.cellId) + 1 : 0;
  let ringSize = 1;

  while (matches.length < maxCount && startIndex < cellIds.length) {
    const ring = cellIds.slice(startIndex, startIndex + ringSize);
    const remainingCount = maxCount - matches.length;
    const groupMatches = await Promise.all(
      splitIntoChunks(ring, MAX_CELLS_PER_QUERY).map((group) =>
        searchCells(search, group, remainingCount),
      ),
    );
    const ringMatches = groupMatches.flat();
    matches.push(...ringMatches);
    startIndex += ringSize;
    ringSize = getNextRingSize(ringSize, ringMatches.length, maxCount - matches.length);
  }
  return matches.slice(0, maxCount);
}

/** Returns every match, or null when the area holds too many listings to read at once. */
async function searchSparseArea(search: ListingSearch): Promise<Listing[] | null> {
  const { origin, radiusKm, isMatch } = search;
  const listings = await search.fetchSparseArea(getRadiusBounds(origin, radiusKm));
  if (!listings) return null;
  const matches = filterWithinRadius(listings, origin, radiusKm)
    .filter(isMatch)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return sortByDistance(matches, origin);
}

/**
 * Returns the matches after `cursor`, nearest first and most recently updated first within a cell.
 * A page has fewer than `pageSize` only when no more exist. A sparse area comes as a single page.
 */
export async function findNearestListings(
  search: ListingSearch,
  pageSize: number,
  cursor: ListingCursor | null = null,
): Promise<ListingPage> {
  const allMatches = cursor ? null : await searchSparseArea(search);
  if (allMatches) return { listings: allMatches, nextCursor: null };

  const listings = await searchRings(search, pageSize, cursor);
  return { listings, nextCursor: listings[pageSize - 1] ?? null };
}
