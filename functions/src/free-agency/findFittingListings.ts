import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import {
  type GameRequirements,
  getGameSlot,
  isListingFit,
} from '@fresh-sheet/domain/free-agency/listingFit';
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

/** About what a search by cells reads to find 50 players. */
const SPARSE_AREA_MAX_COUNT = 500;
const BATCH_SIZE = 200;

function buildListingQuery(db: Firestore): Query {
  return db
    .collection(COLLECTIONS.freeAgents)
    .where('active', '==', true)
    .where('status', '==', 'visible');
}

/** A query may have one array filter, so this picks the one that leaves the fewest listings. */
function buildCandidateQuery(db: Firestore, game: GameRequirements): Query {
  const query = buildListingQuery(db);
  if (game.position === 'goalie') return query.where('positions', 'array-contains', 'goalie');
  const { weekday, dayPart } = getGameSlot(game);
  return query.where(`availability.${weekday}`, 'array-contains', dayPart);
}

async function fetchSparseArea(candidateQuery: Query, bounds: Bounds): Promise<Listing[] | null> {
  const query = candidateQuery
    .where('lat', '>=', bounds.south)
    .where('lat', '<=', bounds.north)
    .where('lng', '>=', bounds.west)
    .where('lng', '<=', bounds.east)
    .limit(SPARSE_AREA_MAX_COUNT + 1);

  // A count this small costs one read, so a city does not pay for listings that it would discard.
  const countSnapshot = await query.count().get();
  if (countSnapshot.data().count > SPARSE_AREA_MAX_COUNT) return null;
  const { docs } = await query.get();
  return parseValidDocuments(docs, listingSchema);
}

async function fetchBatch(
  db: Firestore,
  position: Position,
  cellIds: string[],
  cursor: ListingCursor | null,
): Promise<ListingBatch> {
  let query = buildListingQuery(db)
    .where('cellId', 'in', cellIds)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(BATCH_SIZE);
  // Any other position matches several values, which would multiply the query's disjunctions.
  if (position === 'goalie') query = query.where('positions', 'array-contains', position);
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
  const search: ListingSearch = {
    origin: game,
    radiusKm: MAX_RADIUS_KM,
    isMatch: (listing) =>
      listing.userId !== game.userId && isListed(listing, now) && isListingFit(listing, game),
    fetchSparseArea: (bounds) => fetchSparseArea(buildCandidateQuery(db, game), bounds),
    fetchBatch: (cellIds, cursor) => fetchBatch(db, game.position, cellIds, cursor),
  };
  const { listings } = await findNearestListings(search, maxCount);
  return listings.slice(0, maxCount);
}
