import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { sortByDistance } from '@fresh-sheet/domain/geo/nearest';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';

/** Returns null for an unknown name. Throws for one that several rinks share and `near` is unset. */
export type RinkFinder = (rinkName: string) => Rink | null;

/**
 * Returns the candidate nearest to `near`. Two with one name in one town are usually one rink that
 * a source has misplaced, so there the one with a street address wins.
 */
function chooseRink(candidates: Rink[], near: Coordinates): Rink | null {
  const sortedRinks = sortByDistance(candidates, near);
  const [nearestTown] = sortedRinks.map(formatTownName);
  const townRinks = sortedRinks.filter((rink) => formatTownName(rink) === nearestTown);
  return townRinks.find((rink) => rink.address) ?? townRinks[0] ?? null;
}

/** Matches names and alternate names, ignoring case, accents and punctuation. */
export function createRinkFinder(rinks: Rink[], near?: Coordinates): RinkFinder {
  const rinksByName = new Map<string, Rink[]>();
  for (const rink of rinks) {
    for (const name of new Set([rink.name, ...rink.alternateNames].map(foldText))) {
      rinksByName.set(name, [...(rinksByName.get(name) ?? []), rink]);
    }
  }

  return (rinkName) => {
    const candidates = rinksByName.get(foldText(rinkName)) ?? [];
    if (candidates.length <= 1) return candidates[0] ?? null;
    if (near) return chooseRink(candidates, near);
    const towns = candidates.map(formatTownName).join('; ');
    throw new Error(
      `rink name "${rinkName}" matches ${candidates.length} rinks (${towns}). Pass --near LAT,LNG to choose the nearest.`,
    );
  };
}
