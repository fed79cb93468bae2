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
  type ListingSearch,
} from '@fresh-sheet/domain/free-agency/nearestListings';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

export const PLAYER_PAGE_SIZE = 20;
const BATCH_SIZE = 30;

export interface PlayerSearch {
  origin: Coordinates;
  filters: BoardFilters;
  excludedUserIds: string[];
}

function buildListingQuery(
  { firestore }: FirebaseClient,
  { position, skill }: BoardFilters,
): Query {
  const conditions = [where('active', '==', true), where('status', '==', 'visible')];
  // Any other position matches several values, which would multiply the query's disjunctions.
  if (position === 'goalie') conditions.push(where('positions', 'array-contains', position));
  if (skill) conditions.push(where('skill', '==', skill));
  return query(
    collection(firestore, COLLECTIONS.freeAgents),
    ...conditions,
    orderBy('updatedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(BATCH_SIZE),
  );
}

async function fetchBatch(
  listingQuery: Query,
  cellIds: string[],
  cursor: ListingCursor | null,
): Promise<ListingBatch> {
  const start = cursor ? [startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id)] : [];
  const { docs } = await getDocsFromServer(
    query(listingQuery, where('cellId', 'in', cellIds), ...start),
  );
  return {
    listings: docs.flatMap((document) => listingSchema.safeParse(document.data()).data ?? []),
    isTruncated: docs.length === BATCH_SIZE,
  };
}

/** Returns the next page of players, nearest first. Only the last page is short. */
export function fetchPlayerPage(
  firebase: FirebaseClient,
  { origin, filters, excludedUserIds }: PlayerSearch,
  cursor: ListingCursor | null,
): Promise<Listing[]> {
  const listingQuery = buildListingQuery(firebase, filters);
  const search: ListingSearch = {
    origin,
    radiusKm: filters.radiusKm,
    isMatch: (listing) =>
      !excludedUserIds.includes(listing.userId) && isListingFilterMatch(listing, filters),
    fetchBatch: (cellIds, batchCursor) => fetchBatch(listingQuery, cellIds, batchCursor),
  };
  return findNearestListings(search, PLAYER_PAGE_SIZE, cursor);
}
