import { parsePhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import { townNameSchema } from '@fresh-sheet/domain/geo/town';
import { timeZoneSchema } from '@fresh-sheet/domain/time/zonedTime';
import { parseRegion } from '@fresh-sheet/functions/places/regions';
import { findTimeZone } from '@fresh-sheet/functions/places/timeZones';
import type { z } from 'zod';
import { repairCapitals } from '../fields/capitals';
import { MAX_ALTERNATE_NAME_COUNT, MAX_NAME_LENGTH, parseName } from '../fields/names';
import { parseOpeningHours, parseSeasonalHours } from '../fields/openingHours';
import { parseWebsite } from '../fields/website';
import type { RowResult, SourceRecord } from '../sourceRecord';

const MAX_ADDRESS_LENGTH = 200;
/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

type TextField =
  | 'name'
  | 'alternateNames'
  | 'address'
  | 'city'
  | 'region'
  | 'timeZone'
  | 'hours'
  | 'phone'
  | 'website';

type ParsedField =
  'key' | 'sourceName' | 'credit' | 'outline' | 'surface' | 'setting' | 'access' | 'amenities';

interface RecordInput extends Pick<SourceRecord, ParsedField> {
  coordinates: Coordinates;
  isSeasonal?: boolean;
  /** Values as the source wrote them. Several names, numbers or URLs are separated by ";". */
  text: Partial<Record<TextField, string>>;
}

export function splitList(text = ''): string[] {
  return text
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean);
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function parseOptional(schema: z.ZodType<string>, text?: string): string | null {
  return text ? (schema.safeParse(text).data ?? null) : null;
}

/** Text without a letter is a house number that lacks its street. */
function parseAddress(text = ''): string | null {
  return /\p{L}/u.test(text) && text.length <= MAX_ADDRESS_LENGTH ? repairCapitals(text) : null;
}

/** Validates what every format has in common. An invalid optional value becomes unknown. */
export function buildRecord({
  coordinates,
  isSeasonal,
  text,
  ...parsedFields
}: RecordInput): RowResult {
  const position = `latitude ${coordinates.lat}, longitude ${coordinates.lng}`;
  const point = { lat: roundDegrees(coordinates.lat), lng: roundDegrees(coordinates.lng) };
  if (!coordinatesSchema.safeParse(point).success) {
    return { skipReason: `${position} is out of range; expected WGS 84 degrees` };
  }
  if (!findTimeZone(point)) return { skipReason: `${position} is outside the US and Canada` };
  if (text.name && text.name.length > MAX_NAME_LENGTH) {
    return { skipReason: `name is longer than ${MAX_NAME_LENGTH} characters` };
  }

  const [name, ...otherNames] = splitList(text.name);
  const [phone] = splitList(text.phone);
  const [website] = splitList(text.website);
  return {
    record: {
      ...parsedFields,
      ...point,
      name: parseName(name),
      alternateNames: [...otherNames, ...splitList(text.alternateNames)]
        .filter((otherName) => otherName.length <= MAX_NAME_LENGTH)
        .flatMap((otherName) => parseName(otherName) ?? [])
        .slice(0, MAX_ALTERNATE_NAME_COUNT),
      enclosingPlace: null,
      address: parseAddress(text.address),
      city: parseOptional(townNameSchema.shape.city, text.city && repairCapitals(text.city)),
      region: text.region ? parseRegion(text.region) : null,
      timeZone: parseOptional(timeZoneSchema, text.timeZone),
      ...(isSeasonal ? parseSeasonalHours(text.hours) : parseOpeningHours(text.hours)),
      phone: phone ? parsePhoneNumber(phone) : null,
      website: website ? parseWebsite(website) : null,
    },
  };
}
