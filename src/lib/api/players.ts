import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type BoardFilters,
  isListingFilterMatch,
} from '@fresh-sheet/domain/free-agency/boardFilters';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import {
  findNearestListings,
  type ListingBatch,
  type ListingCursor,
  type ListingPage,
  type ListingSearch,
} from '@fresh-sheet/domain/free-agency/nearestListings';
import type { Bounds } from '@fresh-sheet/domain/geo/bounds';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { QueryKey } from '@tanstack/react-query';
import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';

const PAGE_SIZE = 20;
const SPARSE_AREA_MAX_COUNT = 80;
const BATCH_SIZE = 30;

export interface PlayerSearch {
  origin: Coordinates;
  filters: BoardFilters;
  excludedUserIds: string[];
}

/** The prefix of the query key of every player search by `uid`. */
export function buildPlayersKey(uid: string): QueryKey {
  return buildPrivateKey(uid, 'players');
}

function buildListingQuery(
  { firestore }: FirebaseClient,
  { position, skill }: BoardFilters,
): Query {
  const conditions = [where('active', '==', true), where('status', '==', 'visible')];
  // Any other position matches several values, which would multiply the query's disjunctions.
  if (position === 'goalie') conditions.push(where('positions', 'array-contains', position));
  if (skill) conditions.push(where('skill', '==', skill));
  return query(collection(firestore, COLLECTIONS.freeAgents), ...conditions);
}

async function fetchListings(listingQuery: Query, maxCount: number): Promise<ListingBatch> {
  const { docs } = await getDocsFromServer(query(listingQuery, limit(maxCount)));
  return {
    listings: docs.flatMap((document) => listingSchema.safeParse(document.data()).data ?? []),
    isTruncated: docs.length === maxCount,
  };
}

async function fetchSparseArea(listingQuery: Query, bounds: Bounds): Promise<Listing[] | null> {
  const areaQuery = query(
    listingQuery,
    where('lat', '>=', bounds.south),
    where('lat', '<=', bounds.north),
    where('lng', '>=', bounds.west),
    where('lng', '<=', bounds.east),
  );
  // A count this small costs one read, so a city does not pay for listings that it would discard.
  const countSnapshot = await getCountFromServer(
    query(areaQuery, limit(SPARSE_AREA_MAX_COUNT + 1)),
  );
  if (countSnapshot.data().count > SPARSE_AREA_MAX_COUNT) return null;
  const { listings } = await fetchListings(areaQuery, SPARSE_AREA_MAX_COUNT);
  return listings;
}

function fetchBatch(
  listingQuery: Query,
  cellIds: string[],
  cursor: ListingCursor | null,
): Promise<ListingBatch> {
  const start = cursor ? [startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id)] : [];
  const batchQuery = query(
    listingQuery,
    where('cellId', 'in', cellIds),
    orderBy('updatedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...start,
  );
  return fetchListings(batchQuery, BATCH_SIZE);
}

/** Returns the next page of players, nearest first. */
export function fetchPlayerPage(
  firebase: FirebaseClient,
  { origin, filters, excludedUserIds }: PlayerSearch,
  cursor: ListingCursor | null,
): Promise<ListingPage> {
  const listingQuery = buildListingQuery(firebase, filters);
  const search: ListingSearch = {
    origin,
    radiusKm: filters.radiusKm,
    isMatch: (listing) =>
      !excludedUserIds.includes(listing.userId) && isListingFilterMatch(listing, filters),
    fetchSparseArea: (bounds) => fetchSparseArea(listingQuery, bounds),
    fetchBatch: (cellIds, batchCursor) => fetchBatch(listingQuery, cellIds, batchCursor),
  };
  return findNearestListings(search, PAGE_SIZE, cursor);
}
