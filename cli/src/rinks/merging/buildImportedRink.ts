import { amenitySchema, type Rink, type RinkDetails } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { findPlace } from '@fresh-sheet/functions/places/findPlace';
import { listUniqueCredits } from '../credits';
import { MAX_ALTERNATE_NAME_COUNT, removeSheetNumber } from '../fields/names';
import { getOutlineSizeKm } from '../outline';
import { getRecordSetting, type SourceRecord } from '../sourceRecord';

/** Further south, ice needs a building or a winter season. */
const MIN_OPEN_AIR_ICE_LATITUDE = 35;
const FACILITY_WORD = /\b(arenas?|rinks?|cent(er|re)|complex)\b/;

/** The fields of a rink that an import sets. */
export type ImportedRink = RinkDetails;

function countDetails({ city, phone, website, hours }: SourceRecord): number {
  return [city, phone, website, hours].filter(Boolean).length;
}

function hasFacilityName({ name }: SourceRecord): boolean {
  return FACILITY_WORD.test(foldText(name ?? ''));
}

/** Orders first the record that best stands for the site: the named building before its sheets. */
function compareRecords(first: SourceRecord, second: SourceRecord): number {
  return (
    Number(second.name !== null) - Number(first.name !== null) ||
    getOutlineSizeKm(second.outline) - getOutlineSizeKm(first.outline) ||
    Number(second.address !== null) - Number(first.address !== null) ||
    countDetails(second) - countDetails(first) ||
    Number(hasFacilityName(second)) - Number(hasFacilityName(first)) ||
    (first.name?.length ?? 0) - (second.name?.length ?? 0) ||
    first.key.localeCompare(second.key)
  );
}

function findKnownValue<Field extends keyof SourceRecord>(
  records: SourceRecord[],
  field: Field,
): SourceRecord[Field] | null {
  return records.find((record) => record[field] !== null)?.[field] ?? null;
}

/** Returns the distinct names of a site, best first. */
function listNames(records: SourceRecord[]): string[] {
  const ownNames = records.flatMap((record) => record.name ?? []);
  const names = [
    ...(ownNames.length > 1 ? ownNames.map(removeSheetNumber) : ownNames),
    ...records.flatMap((record) => record.alternateNames),
    ...records.flatMap((record) => record.enclosingPlace?.name ?? []),
  ];
  const foldedNames = names.map(foldText);
  return names.filter((name, index) => foldedNames.indexOf(foldText(name)) === index);
}

/** Mappers tag a park's paved hockey court as an ice rink, as editors have no other preset for it. */
function isPavedCourt({ name, outline, lat }: SourceRecord, setting: Rink['setting']): boolean {
  return name === null && outline !== null && setting === null && lat < MIN_OPEN_AIR_ICE_LATITUDE;
}

function buildPlainName({
  city,
  surface,
  setting,
}: Pick<Rink, 'city' | 'surface' | 'setting'>): string {
  if (surface === 'roller') return `${city} Roller Rink`;
  return setting === 'outdoor' ? `${city} Outdoor Rink` : `${city} Ice Rink`;
}

function normalizeCity(city: string): string {
  return foldText(city)
    .replace(/\bsaint(e?)\b/g, 'st$1')
    .replace(/^the | city$/g, '');
}

/** Prefers the gazetteer's spelling, so that "ST PAUL" and "Saint Paul" are one city in search. */
function selectCity(statedCity: string | null, gazetteerCity: string): string {
  if (!statedCity) return gazetteerCity;
  return normalizeCity(statedCity) === normalizeCity(gazetteerCity) ? gazetteerCity : statedCity;
}

/** Combines the records of one site. The result does not depend on their order. */
export function buildImportedRink(siteRecords: SourceRecord[]): ImportedRink {
  const records = siteRecords.toSorted(compareRecords);
  const [mainRecord] = records;
  const place = mainRecord && findPlace(mainRecord, findKnownValue(records, 'region'));
  if (!mainRecord || !place) throw new Error(`no place found for record "${mainRecord?.key}"`);

  const { lat, lng } = mainRecord;
  const city = selectCity(findKnownValue(records, 'city'), place.city);
  const setting =
    findKnownValue(records, 'setting') ?? records.map(getRecordSetting).find(Boolean) ?? null;
  const surface = isPavedCourt(mainRecord, setting) ? 'roller' : mainRecord.surface;
  const [name = buildPlainName({ city, surface, setting }), ...otherNames] = listNames(records);
  const { hours, hoursNote } =
    records.find((record) => record.hours || record.hoursNote) ?? mainRecord;

  return {
    name,
    alternateNames: otherNames.slice(0, MAX_ALTERNATE_NAME_COUNT),
    address: findKnownValue(records, 'address'),
    city,
    region: place.region,
    country: place.country,
    lat,
    lng,
    timeZone: findKnownValue(records, 'timeZone') ?? place.timeZone,
    surface,
    setting,
    access: findKnownValue(records, 'access') ?? 'public',
    amenities: amenitySchema.options.filter((amenity) =>
      records.some((record) => record.amenities.includes(amenity)),
    ),
    hours,
    hoursNote,
    phone: findKnownValue(records, 'phone'),
    website: findKnownValue(records, 'website'),
    source: {
      recordKeys: records.map((record) => record.key),
      credits: listUniqueCredits(records.flatMap((record) => record.credit ?? [])),
    },
  };
}
