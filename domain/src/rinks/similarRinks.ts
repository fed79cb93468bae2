import type { Coordinates } from '../geo/coordinates';
import { getDistanceKm } from '../geo/distance';
import { filterWithinRadius } from '../geo/nearest';
import { foldText } from '../text/foldText';

/** Sources place one rink at its ice, its street entrance or the middle of its park. */
export const SIMILAR_RINK_RADIUS_KM = 0.35;

/** Words that say what kind of facility a rink is, not which one. */
const GENERIC_WORDS = new Set(
  [
    'and at de des du et la le les of the',
    'arena arenas center centre club complex facility grounds park parc playground rink rinks',
    'artificial exterieure indoor natural outdoor',
    'communautaire community municipal public rec recreation recreational sport sportif sports',
    'glace hockey ice pad patinoire skate skating',
  ].flatMap((words) => words.split(' ')),
);

const FULL_WORDS = new Map([
  ['2', 'two'],
  ['3', 'three'],
  ['4', 'four'],
  ['ave', 'avenue'],
  ['ctr', 'center'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

interface NamedPoint extends Coordinates {
  name: string;
}

/** Returns the words that identify a rink: ["saint", "michaels"] for "St. Michael's Ice Arena". */
export function listDistinctiveWords(name: string): string[] {
  return foldText(name)
    .split(' ')
    .map((word) => FULL_WORDS.get(word) ?? word)
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
}

/** Returns whether one name has all the distinctive words of the other, however they are spaced. */
export function areSimilarNames(firstName: string, secondName: string): boolean {
  const firstWords = listDistinctiveWords(firstName);
  const secondWords = listDistinctiveWords(secondName);
  if (firstWords.join('') === secondWords.join('')) return true;
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

/** Returns the `rinks` that are near `candidate` and similarly named, nearest first. */
export function findSimilarRinks<NamedRink extends NamedPoint & { alternateNames: string[] }>(
  candidate: NamedPoint,
  rinks: readonly NamedRink[],
): NamedRink[] {
  return filterWithinRadius(rinks, candidate, SIMILAR_RINK_RADIUS_KM)
    .filter((rink) =>
      [rink.name, ...rink.alternateNames].some((name) => areSimilarNames(candidate.name, name)),
    )
    .sort((first, second) => getDistanceKm(candidate, first) - getDistanceKm(candidate, second));
}
