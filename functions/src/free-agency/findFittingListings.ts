import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import { type GameRequirements, isListingFit } from '@fresh-sheet/domain/free-agency/listingFit';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import {
  findNearestListings,
  type ListingBatch,
  type ListingCursor,
  type ListingSearch,
} from '@fresh-sheet/domain/free-agency/nearestListings';
import type { Position } from '@fresh-sheet/domain/free-agency/position';
import { MAX_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import type { Bounds } from '@fresh-sheet/domain/geo/bounds';
import { FieldPath, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';

const SPARSE_AREA_MAX_COUNT = 1_000;
const BATCH_SIZE = 200;

function buildListingQuery(db: Firestore, position: Position): Query {
  const query = db
    .collection(COLLECTIONS.freeAgents)
    .where('active', '==', true)
    .where('status', '==', 'visible');
  // Any other position matches several values, which would multiply the query's disjunctions.
  return position === 'goalie' ? query.where('positions', 'array-contains', position) : query;
}

async function fetchSparseArea(listingQuery: Query, bounds: Bounds): Promise<Listing[] | null> {
  const { docs } = await listingQuery
    .where('lat', '>=', bounds.south)
    .where('lat', '<=', bounds.north)
    .where('lng', '>=', bounds.west)
    .where('lng', '<=', bounds.east)
    .limit(SPARSE_AREA_MAX_COUNT + 1)
    .get();
  return docs.length > SPARSE_AREA_MAX_COUNT ? null : parseValidDocuments(docs, listingSchema);
}

async function fetchBatch(
  listingQuery: Query,
  cellIds: string[],
  cursor: ListingCursor | null,
): Promise<ListingBatch> {
  let query = listingQuery
    .where('cellId', 'in', cellIds)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(BATCH_SIZE);
  if (cursor) query = query.startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id);
  const { docs } = await query.get();
  return {
    listings: parseValidDocuments(docs, listingSchema),
    isTruncated: docs.length === BATCH_SIZE,
  };
}

/** Returns the `maxCount` listings nearest to `game` that fit it, except that of `game.userId`. */
export async function findFittingListings(
  db: Firestore,
  game: GameRequirements & { userId: string },
  maxCount: number,
  now: number,
): Promise<Listing[]> {
  const listingQuery = buildListingQuery(db, game.position);
  const search: ListingSearch = {
    origin: game,
    radiusKm: MAX_RADIUS_KM,
    isMatch: (listing) =>
      listing.userId !== game.userId && isListed(listing, now) && isListingFit(listing, game),
    fetchSparseArea: (bounds) => fetchSparseArea(listingQuery, bounds),
    fetchBatch: (cellIds, cursor) => fetchBatch(listingQuery, cellIds, cursor),
  };
  const { listings } = await findNearestListings(search, maxCount);
  return listings.slice(0, maxCount);
}
