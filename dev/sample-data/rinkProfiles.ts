import type { OpenInterval, WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { buildRegularHours } from '@fresh-sheet/domain/rinks/hours';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';

type RinkProfile = Pick<
  Rink,
  'surface' | 'setting' | 'access' | 'amenities' | 'hours' | 'hoursNote'
>;
type HourRange = [openHour: number, closeHour: number];

function buildInterval([openHour, closeHour]: HourRange): OpenInterval {
  return { openMinute: openHour * MINUTES_PER_HOUR, closeMinute: closeHour * MINUTES_PER_HOUR };
}

function buildHours(weekdayRanges: HourRange[], weekendRanges = weekdayRanges): WeeklyHours {
  return buildRegularHours(weekdayRanges.map(buildInterval), weekendRanges.map(buildInterval));
}

const UNKNOWN: RinkProfile = {
  surface: 'ice',
  setting: null,
  access: 'public',
  amenities: [],
  hours: null,
  hoursNote: null,
};
const INDOOR: RinkProfile = { ...UNKNOWN, setting: 'indoor' };
const OUTDOOR: RinkProfile = { ...UNKNOWN, setting: 'outdoor' };

/** The details that are typical of each kind of rink. */
export const RINK_PROFILES = {
  complex: {
    ...INDOOR,
    amenities: [
      'boards',
      'nets',
      'skate_rental',
      'sharpening',
      'locker_rooms',
      'pro_shop',
      'parking',
      'food',
      'wheelchair_access',
    ],
    hours: buildHours([[6, 23]], [[6.5, 25]]),
  },
  arena: {
    ...INDOOR,
    amenities: ['boards', 'nets', 'locker_rooms', 'parking', 'wheelchair_access'],
    hours: buildHours([[7, 23]], [[8, 22]]),
  },
  community: {
    ...INDOOR,
    amenities: ['boards', 'skate_rental', 'locker_rooms', 'food'],
    hours: {
      ...buildHours(
        [
          [6.5, 9],
          [15.5, 22],
        ],
        [[9, 20]],
      ),
      mon: [],
    },
    hoursNote: 'The ice is out in July and August.',
  },
  club: {
    ...INDOOR,
    access: 'private',
    amenities: ['boards', 'sharpening', 'locker_rooms', 'pro_shop', 'parking'],
    hours: buildHours([[5.5, 21]], [[7, 18]]),
    hoursNote: 'Members and their guests.',
  },
  park: {
    ...OUTDOOR,
    amenities: ['lights', 'boards', 'nets', 'locker_rooms'],
    hours: buildHours([[9, 22]]),
    hoursNote: 'Late November to mid-March, weather permitting.',
  },
  plaza: {
    ...OUTDOOR,
    amenities: ['lights', 'skate_rental', 'food', 'wheelchair_access'],
    hours: buildHours([[11, 21]], [[10, 23]]),
  },
  pond: {
    ...OUTDOOR,
    amenities: ['parking'],
    hours: buildHours([[0, 24]]),
    hoursNote: 'Natural ice, cleared by volunteers.',
  },
  roller: { ...OUTDOOR, surface: 'roller', amenities: ['lights', 'boards', 'nets'] },
  rollerHall: {
    ...INDOOR,
    surface: 'roller',
    amenities: ['boards', 'skate_rental', 'parking', 'food'],
    hours: buildHours([[16, 22]], [[12, 24]]),
  },
  unknown: UNKNOWN,
} satisfies Record<string, RinkProfile>;

export type RinkKind = keyof typeof RINK_PROFILES;
