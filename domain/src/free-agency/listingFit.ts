import type { Coordinates } from '../geo/coordinates';
import { getDistanceKm } from '../geo/distance';
import { getWeekday, type Weekday } from '../time/localDate';
import { getZonedTime } from '../time/zonedTime';
import { type DayPart, getDayPart } from './availability';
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

/** Returns the cell of the availability grid in which `game` starts, in its rink's time. */
export function getGameSlot(game: GameRequirements): { weekday: Weekday; dayPart: DayPart } {
  const { date, minuteOfDay } = getZonedTime(game.startsAt, game.timeZone);
  return { weekday: getWeekday(date), dayPart: getDayPart(minuteOfDay) };
}

/** Compares position, skill, travel radius and availability. It ignores the listing's state. */
export function isListingFit(listing: Listing, game: GameRequirements): boolean {
  const { weekday, dayPart } = getGameSlot(game);
  return (
    listing.positions.some((position) => isPositionMatch(position, game.position)) &&
    isWithinOneLevel(listing.skill, game.skill) &&
    getDistanceKm(listing, game) <= listing.radiusKm &&
    listing.availability[weekday].includes(dayPart)
  );
}
