import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { findPlace } from '@fresh-sheet/functions/places/findPlace';
import { TOWNS } from '@fresh-sheet/functions/places/towns';
import { CITY_CENTERS } from './cityCenters';
import { CITY_RINK_ROWS } from './cityRinkRows';
import { RINK_PROFILES, type RinkKind } from './rinkProfiles';
import { getCyclicItem, MANAGED_RINK_IDS, type SampleCity } from './sample';

const AREA_CODES: Record<SampleCity, string> = { toronto: '416', minneapolis: '612' };
const TOWN_AREA_CODE = '312';

const TOWN_RINK_COUNT = 1500;
const CITY_RADIUS_KM = 20;
/** North of this latitude, rinks are more common and outdoor ice lasts. */
const COLD_MIN_LATITUDE = 41;
const COLD_TOWN_WEIGHT = 6;

const TOWN_RINK_TYPES: [nameSuffix: string, kind: RinkKind][] = [
  ['Ice Gardens', 'complex'],
  ['Founders Park Rink', 'park'],
  ['Heritage Arena', 'arena'],
  ['Roller Court', 'roller'],
  ['Community Ice House', 'community'],
  ['Mill Pond', 'pond'],
  ['Pioneer Arena', 'arena'],
  ['Winter Plaza', 'plaza'],
  ['Blade and Edge Club', 'club'],
  ['Commons Rink', 'park'],
  ['Skateway', 'rollerHall'],
];
const WARM_TOWN_RINK_TYPES = TOWN_RINK_TYPES.filter(
  ([, kind]) => kind !== 'park' && kind !== 'pond',
);

function createSlug(text: string): string {
  return foldText(text).replace(/\W+/g, '-');
}

function buildRink(
  name: string,
  kind: RinkKind,
  { lat, lng }: Coordinates,
  createdAt: number,
): Rink {
  const place = findPlace({ lat, lng });
  if (!place) throw new Error(`Sample rink "${name}" is outside the US and Canada`);
  const id = `sample-${createSlug(name)}`;
  return {
    id,
    name,
    alternateNames: [],
    address: null,
    lat,
    lng,
    ...place,
    ...RINK_PROFILES[kind],
    phone: null,
    website: null,
    photoUrls: [],
    status: 'active',
    hasManager: MANAGED_RINK_IDS.includes(id),
    hasSchedule: false,
    source: null,
    editedFields: [],
    createdBy: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Indoor rinks get a number from 555-0100 to 555-0199 and a .example site: both are fictional. */
function addContactDetails(rink: Rink, areaCode: string, index: number): Rink {
  if (rink.setting !== 'indoor') return rink;
  const phone = `+1${areaCode}5550${100 + (index % 100)}`;
  return { ...rink, phone, website: `https://${createSlug(rink.name)}.example` };
}

/** Returns the rinks of `city`, nearest to its center first. */
export function buildCityRinks(city: SampleCity, createdAt: number): Rink[] {
  const rinks = CITY_RINK_ROWS[city].map(([name, kind, lat, lng, address], index) => {
    const rink = { ...buildRink(name, kind, { lat, lng }, createdAt), address };
    return addContactDetails(rink, AREA_CODES[city], index);
  });
  const center = CITY_CENTERS[city];
  return rinks.sort(
    (first, second) => getDistanceKm(center, first) - getDistanceKm(center, second),
  );
}

function getRinkDemand({ lat, population }: (typeof TOWNS)[number]): number {
  return lat >= COLD_MIN_LATITUDE ? population * COLD_TOWN_WEIGHT : population;
}

/** Returns one rink in each of the towns that are most likely to have one, largest town first. */
export function buildTownRinks(createdAt: number): Rink[] {
  const cityCenters = Object.values(CITY_CENTERS);
  return TOWNS.filter((town) => !town.isNeighborhood)
    .filter((town) => cityCenters.every((center) => getDistanceKm(center, town) > CITY_RADIUS_KM))
    .sort((first, second) => getRinkDemand(second) - getRinkDemand(first))
    .slice(0, TOWN_RINK_COUNT)
    .sort((first, second) => second.population - first.population)
    .map((town, index) => {
      const rinkTypes = town.lat >= COLD_MIN_LATITUDE ? TOWN_RINK_TYPES : WARM_TOWN_RINK_TYPES;
      const [nameSuffix, kind] = getCyclicItem(rinkTypes, index);
      const rink = buildRink(`${town.city} ${nameSuffix}`, kind, town, createdAt);
      return {
        ...addContactDetails(rink, TOWN_AREA_CODE, index),
        id: `sample-town-rink-${index}`,
        city: town.city,
      };
    });
}
