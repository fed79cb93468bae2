import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { sortByDistance } from '@fresh-sheet/domain/geo/nearest';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { parseValidDocuments } from '@fresh-sheet/functions/core/documents';
import { groupBy } from '@fresh-sheet/functions/core/groupBy';
import { memoize } from '@fresh-sheet/functions/core/memoize';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** About 10 m. */
const NEAR_DECIMAL_COUNT = 4;
const EXACT_CHOICE_RADIUS_KM = 0.02;

const namedRinkSchema = rinkSchema.pick({
  id: true,
  name: true,
  alternateNames: true,
  address: true,
  city: true,
  region: true,
  lat: true,
  lng: true,
  timeZone: true,
});
type NamedRink = z.infer<typeof namedRinkSchema>;

/** Returns null for an unknown name. Throws for one that several rinks share and `near` is unset. */
export type RinkFinder = (rinkName: string | null) => NamedRink | null;

/**
 * Returns the candidate nearest to `near`. Two with one name in one town are usually one rink that
 * a source has misplaced, so there the one with a street address wins, unless `near` is on the other.
 */
function chooseRink(candidates: NamedRink[], near: Coordinates): NamedRink | null {
  const sortedRinks = sortByDistance(candidates, near);
  const [nearestTown] = sortedRinks.map(formatTownName);
  const townRinks = sortedRinks.filter((rink) => formatTownName(rink) === nearestTown);
  return (
    townRinks.find((rink) => rink.address || getDistanceKm(rink, near) <= EXACT_CHOICE_RADIUS_KM) ??
    townRinks[0] ??
    null
  );
}

function describeAmbiguousName(rinkName: string, candidates: NamedRink[]): string {
  const choices = candidates.map((rink) => {
    const point = [rink.lat, rink.lng].map((degrees) => degrees.toFixed(NEAR_DECIMAL_COUNT));
    const location = [rink.address, formatTownName(rink)].filter(Boolean).join(', ');
    return `  --near ${point.join(',')}   ${location}`;
  });
  return [
    `rink name "${rinkName}" matches ${candidates.length} rinks. Nothing was imported. Run the command again with the option of the right one:`,
    ...choices,
  ].join('\n');
}

/** Matches the names and alternate names of active rinks, ignoring case, accents and punctuation. */
export async function createRinkFinder(db: Firestore, near?: Coordinates): Promise<RinkFinder> {
  const { docs } = await db
    .collection(COLLECTIONS.rinks)
    .where('status', '==', 'active')
    .select(...Object.keys(namedRinkSchema.shape))
    .get();
  const rinksByName = groupBy(parseValidDocuments(docs, namedRinkSchema), (rink) =>
    [rink.name, ...rink.alternateNames].map(foldText),
  );

  return memoize((rinkName) => {
    if (!rinkName) return null;
    const candidates = rinksByName.get(foldText(rinkName)) ?? [];
    if (candidates.length <= 1) return candidates[0] ?? null;
    if (near) return chooseRink(candidates, near);
    throw new Error(describeAmbiguousName(rinkName, candidates));
  });
}
