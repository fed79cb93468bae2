import type { OpenInterval, WeeklyHours } from '../rinks/hours';
import { type Amenity, amenitySchema } from '../rinks/rink';
import type { DirectoryRink } from './directoryRink';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** Indexes into `ShardPayload.days`, Monday to Sunday. */
type DayIndexes = [number, number, number, number, number, number, number];

type RinkRow = [
  id: string,
  name: string,
  alternateNames: string[],
  city: string,
  region: string,
  country: DirectoryRink['country'],
  lat: number,
  lng: number,
  timeZone: string,
  surface: DirectoryRink['surface'],
  setting: DirectoryRink['setting'],
  access: DirectoryRink['access'],
  amenityBitmask: number,
  dayIndexes: DayIndexes | null,
  hasSchedule: boolean,
  photoUrl: string | null,
  // Null in new shards. Those that version 1.0.0 wrote have no ratings shard beside them.
  averageRating: number | null,
];

interface ShardPayload {
  /** The distinct daily opening hours of the shard's rinks, most of which repeat. */
  days: OpenInterval[][];
  rows: RinkRow[];
}

/** The star average of each rink that has one, by rink id. */
export type AverageRatings = Record<string, number>;

/** It is a valid `ShardPayload` too, so every reader of format version 1 accepts the directory. */
interface RatingsPayload extends ShardPayload {
  averageRatings: AverageRatings;
}

const AMENITIES = amenitySchema.options;

/** Rinks with the same amenities share one list. */
const amenitiesByBitmask: Record<number, Amenity[]> = {};

function encodeAmenities(amenities: Amenity[]): number {
  return amenities.reduce((bitmask, amenity) => bitmask | (1 << AMENITIES.indexOf(amenity)), 0);
}

function decodeAmenities(bitmask: number): Amenity[] {
  amenitiesByBitmask[bitmask] ??= AMENITIES.filter((_, bitIndex) => bitmask & (1 << bitIndex));
  return amenitiesByBitmask[bitmask];
}

/** Adds the days of `hours` that are new to `dayIndexesByJson`. */
function encodeHours(hours: WeeklyHours, dayIndexesByJson: Map<string, number>): DayIndexes {
  function addDay(intervals: OpenInterval[]): number {
    const json = JSON.stringify(intervals, ['openMinute', 'closeMinute']);
    const dayIndex = dayIndexesByJson.get(json) ?? dayIndexesByJson.size;
    dayIndexesByJson.set(json, dayIndex);
    return dayIndex;
  }

  const { mon, tue, wed, thu, fri, sat, sun } = hours;
  return [
    addDay(mon),
    addDay(tue),
    addDay(wed),
    addDay(thu),
    addDay(fri),
    addDay(sat),
    addDay(sun),
  ];
}

function decodeHours(dayIndexes: DayIndexes, days: OpenInterval[][]): WeeklyHours {
  return {
    mon: days[dayIndexes[0]] ?? [],
    tue: days[dayIndexes[1]] ?? [],
    wed: days[dayIndexes[2]] ?? [],
    thu: days[dayIndexes[3]] ?? [],
    fri: days[dayIndexes[4]] ?? [],
    sat: days[dayIndexes[5]] ?? [],
    sun: days[dayIndexes[6]] ?? [],
  };
}

function encodeRow(rink: DirectoryRink, dayIndexesByJson: Map<string, number>): RinkRow {
  return [
    rink.id,
    rink.name,
    rink.alternateNames,
    rink.city,
    rink.region,
    rink.country,
    Number(rink.lat.toFixed(COORDINATE_DECIMALS)),
    Number(rink.lng.toFixed(COORDINATE_DECIMALS)),
    rink.timeZone,
    rink.surface,
    rink.setting,
    rink.access,
    encodeAmenities(rink.amenities),
    rink.hours && encodeHours(rink.hours, dayIndexesByJson),
    rink.hasSchedule,
    rink.photoUrl,
    rink.averageRating,
  ];
}

// Reads by index because array destructuring runs the iterator protocol, which is slow on Hermes.
function decodeRow(row: RinkRow, days: OpenInterval[][]): DirectoryRink {
  return {
    id: row[0],
    name: row[1],
    alternateNames: row[2],
    city: row[3],
    region: row[4],
    country: row[5],
    lat: row[6],
    lng: row[7],
    timeZone: row[8],
    surface: row[9],
    setting: row[10],
    access: row[11],
    amenities: decodeAmenities(row[12]),
    hours: row[13] && decodeHours(row[13], days),
    hasSchedule: row[14],
    photoUrl: row[15],
    averageRating: row[16],
  };
}

/** Packs `rinks` as JSON tuples. The same rinks give the same text in any order. */
export function encodeShardPayload(rinks: DirectoryRink[]): string {
  const dayIndexesByJson = new Map<string, number>();
  const rows = [...rinks]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((rink) => encodeRow(rink, dayIndexesByJson));
  const days = [...dayIndexesByJson.keys()].map((json) => JSON.parse(json));
  return JSON.stringify({ days, rows } satisfies ShardPayload);
}

/** Does not validate rows, which the server did. Throws when `payload` is corrupt. */
export function decodeShardPayload(payload: string): DirectoryRink[] {
  const { days, rows }: ShardPayload = JSON.parse(payload);
  return rows.map((row) => decodeRow(row, days));
}

/** Packs `averageRatings` as a shard without rinks. The same ratings give the same text. */
export function encodeRatingsPayload(averageRatings: AverageRatings): string {
  const entries = Object.entries(averageRatings).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  const payload: RatingsPayload = {
    days: [],
    rows: [],
    averageRatings: Object.fromEntries(entries),
  };
  return JSON.stringify(payload);
}

/** Throws when `payload` is corrupt. */
export function decodeRatingsPayload(payload: string): AverageRatings {
  const { averageRatings }: RatingsPayload = JSON.parse(payload);
  return averageRatings;
}
