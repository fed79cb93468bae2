import type { Coordinates } from '../geo/coordinates';
import { getDistanceKm } from '../geo/distance';
import { getWeekday } from '../time/localDate';
import { getZonedTime } from '../time/zonedTime';
import { getDayPart } from './availability';
import type { Listing } from './listing';
import { isPositionMatch, type Position } from './position';
import { isWithinOneLevel, type Skill } from './skill';

/** Who a game needs, with the coordinates and time zone of its rink. */
export interface GameRequirements extends Coordinates {
  position: Position;
  skill: Skill;
  startsAt: number;
  timeZone: string;
}

/** Compares position, skill, travel radius and availability. It ignores the listing's state. */
export function isListingFit(listing: Listing, game: GameRequirements): boolean {
  const { date, minuteOfDay } = getZonedTime(game.startsAt, game.timeZone);
  return (
    listing.positions.some((position) => isPositionMatch(position, game.position)) &&
    isWithinOneLevel(listing.skill, game.skill) &&
    getDistanceKm(listing, game) <= listing.radiusKm &&
    listing.availability[getWeekday(date)].includes(getDayPart(minuteOfDay))
  );
}
