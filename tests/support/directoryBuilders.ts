import {
  buildDirectoryRink,
  type DirectoryRink,
} from '@fresh-sheet/domain/directory/directoryRink';
import type { WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { buildRegularHours } from '@fresh-sheet/domain/rinks/hours';
import { buildRink } from './builders';

export function buildListedRink(overrides: Partial<DirectoryRink> = {}): DirectoryRink {
  return { ...buildDirectoryRink(buildRink()), ...overrides };
}

/** The rink is closed on each day that `days` leaves out. */
export function buildWeeklyHours(days: Partial<WeeklyHours>): WeeklyHours {
  return { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [], ...days };
}

export function buildDailyHours(openMinute: number, closeMinute: number): WeeklyHours {
  return buildRegularHours([{ openMinute, closeMinute }]);
}

/** Rinks with the ids "rink-0", "rink-1" and so on, and more detail than most real ones have. */
export function buildListedRinks(count: number): DirectoryRink[] {
  const rink = buildListedRink({
    name: 'Lakeview Memorial Community Arena',
    hours: buildDailyHours(360, 1320),
    amenities: ['lights', 'parking'],
    photoUrl: 'photo/0b9f6f0e-5d0c-4f0b-9d59-2f6a1c7e8b41',
    averageRating: 4.4,
  });
  return Array.from({ length: count }, (_, index) => ({ ...rink, id: `rink-${index}` }));
}
