import type { Weekday } from '../time/localDate';
import type { Listing } from './listing';
import { isPositionMatch, type Position } from './position';
import { DEFAULT_RADIUS_KM } from './radius';
import type { Skill } from './skill';

/** Shared by both segments of the board. Null matches anything. */
export interface BoardFilters {
  position: Position | null;
  skill: Skill | null;
  weekday: Weekday | null;
  radiusKm: number;
}

export const DEFAULT_BOARD_FILTERS: BoardFilters = {
  position: null,
  skill: null,
  weekday: null,
  radiusKm: DEFAULT_RADIUS_KM,
};

/** The radius always applies, so it does not count. */
export function hasActiveFilters({ position, skill, weekday }: BoardFilters): boolean {
  return position !== null || skill !== null || weekday !== null;
}

export function isListingFilterMatch(
  listing: Listing,
  { position, skill, weekday }: BoardFilters,
): boolean {
  if (position && !listing.positions.some((listed) => isPositionMatch(listed, position)))
    return false;
  if (skill && listing.skill !== skill) return false;
  return !weekday || listing.availability[weekday].length > 0;
}
