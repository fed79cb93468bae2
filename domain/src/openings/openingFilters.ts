import type { BoardFilters } from '../free-agency/boardFilters';
import { isPositionMatch } from '../free-agency/position';
import type { Coordinates } from '../geo/coordinates';
import { filterWithinRadius } from '../geo/nearest';
import { getZonedTime } from '../time/zonedTime';
import type { Opening } from './opening';

export function filterOpenings(
  openings: Opening[],
  origin: Coordinates,
  { position, skill, weekday, radiusKm }: BoardFilters,
): Opening[] {
  return filterWithinRadius(openings, origin, radiusKm).filter(
    (opening) =>
      (!position || isPositionMatch(opening.position, position)) &&
      (!skill || opening.skill === skill) &&
      (!weekday || getZonedTime(opening.startsAt, opening.timeZone).weekday === weekday),
  );
}
