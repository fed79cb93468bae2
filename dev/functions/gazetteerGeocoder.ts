import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import type { Geocoder } from '@fresh-sheet/functions/geocoding/geocoder';

/** Knows no streets: it returns the center of the largest town that the address names. */
export const gazetteerGeocoder: Geocoder = {
  async geocode(address): Promise<Coordinates | null> {
    const { TOWNS } = await import('@fresh-sheet/functions/places/towns');
    // Many streets are named after towns, so "12 Hamilton St," is dropped.
    const locality = ` ${foldText(address.replace(/^\d[^,]*,/, ''))} `;
    const isInLocality = (name: string): boolean => locality.includes(` ${foldText(name)} `);

    const namedTowns = TOWNS.filter(({ city }) => isInLocality(city)).sort(
      (first, second) => second.population - first.population,
    );
    const town =
      namedTowns.find(({ city, region }) => isInLocality(`${city} ${region}`)) ?? namedTowns[0];
    return town ? { lat: town.lat, lng: town.lng } : null;
  },
};
