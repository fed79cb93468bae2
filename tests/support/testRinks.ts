import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { markBulkWrite } from '@fresh-sheet/functions/directory/bulkWrite';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { db, writeData } from './adminClient';
import { buildRink } from './builders';

/** The side of a 3-character geohash cell. */
const CELL_DEGREES = 180 / 128;

// Every second cell of the inland area from Arizona to Manitoba.
const GRID_ORIGIN: Coordinates = { lat: 23.5 * CELL_DEGREES, lng: -81.5 * CELL_DEGREES };
const GRID_STEP_DEGREES = 2 * CELL_DEGREES;
const GRID_COLUMN_COUNT = 8;
const GRID_LOCATION_COUNT = 80;

/** The directory trigger skips the rink. `createListedRink` puts one on the map. */
export async function createTestRink(overrides: Partial<Rink> = {}): Promise<Rink> {
  const rink = buildRink(overrides);
  await writeData(COLLECTIONS.rinks, rink.id, markBulkWrite(rink, rink.createdAt));
  return rink;
}

/** Returns the center of a geohash cell at least 150 km from any other test's location. */
export async function reserveLocation(): Promise<Coordinates> {
  const counter = db.doc('testCounters/reservedLocations');
  const index = await db.runTransaction(async (transaction): Promise<number> => {
    const count = (await transaction.get(counter)).get('count') ?? 0;
    transaction.set(counter, { count: count + 1 });
    return count;
  });
  if (index >= GRID_LOCATION_COUNT) {
    throw new Error(`reserveLocation was called more than ${GRID_LOCATION_COUNT} times in one run`);
  }
  return {
    lat: GRID_ORIGIN.lat + Math.floor(index / GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    lng: GRID_ORIGIN.lng + (index % GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
  };
}

/** Puts a rink on the map, at a reserved location unless `overrides` has coordinates. */
export async function createListedRink(overrides: Partial<Rink> = {}): Promise<Rink> {
  const location = overrides.lat === undefined ? await reserveLocation() : {};
  const rink = await createTestRink({ ...location, ...overrides });
  await rebuildDirectoryShards(db, Date.now());
  return rink;
}
