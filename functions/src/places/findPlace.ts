import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import type { Country, Town, TownName } from '@fresh-sheet/domain/geo/town';
import { memoize } from '../core/memoize';
import { type County, findConsolidatedCity } from './county';
import { findEnclosingUsCounty } from './countyBoundaries';
import { findLocalityInRegion, findNearestCounty } from './localities';
import { getRegionCountry } from './regions';
import { type CountryTimeZone, findTimeZone } from './timeZones';
import { listCandidateTowns } from './towns';

const NEARBY_REGION_RADIUS_KM = 30;

export interface Place extends TownName, CountryTimeZone {}

/** The bundled boundaries cover only the US, so Canada goes by the nearest locality. */
function findCounty(coordinates: Coordinates, zone: CountryTimeZone): County | null {
  const enclosingCounty = zone.country === 'US' ? findEnclosingUsCounty(coordinates) : null;
  return enclosingCounty ?? findNearestCounty(coordinates, zone);
}

/** Returns the county of the nearest locality in `region`, if that is near and in `country`. */
function findNearbyCounty(
  coordinates: Coordinates,
  region: string,
  country: Country,
): County | null {
  if (getRegionCountry(region) !== country) return null;
  const locality = findLocalityInRegion(coordinates, region);
  const isNear = locality && getDistanceKm(coordinates, locality) <= NEARBY_REGION_RADIUS_KM;
  return isNear ? locality.county : null;
}

const isInConsolidatedCity = memoize((town: Town): boolean => {
  const zone = findTimeZone(town);
  const county = zone && findCounty(town, zone);
  return county !== null && findConsolidatedCity(county) !== null;
});

/** A consolidated city ends at its county line, however far its population would reach. */
function findCity(coordinates: Coordinates, county: County): string | undefined {
  return (
    findConsolidatedCity(county) ??
    listCandidateTowns(coordinates, county.region).find((town) => !isInConsolidatedCity(town))
      ?.city ??
    findLocalityInRegion(coordinates, county.region)?.name
  );
}

/**
 * Returns the place at `coordinates`, or null outside the US and Canada. `statedRegion` wins near
 * a border, where the bundled boundaries are less exact than a source's own address.
 */
export function findPlace(coordinates: Coordinates, statedRegion?: string | null): Place | null {
  const zone = findTimeZone(coordinates);
  const mappedCounty = zone && findCounty(coordinates, zone);
  if (!zone || !mappedCounty) return null;

  const statedCounty =
    statedRegion && statedRegion !== mappedCounty.region
      ? findNearbyCounty(coordinates, statedRegion, zone.country)
      : null;
  const county = statedCounty ?? mappedCounty;
  const city = findCity(coordinates, county);
  return city ? { city, region: county.region, ...zone } : null;
}
