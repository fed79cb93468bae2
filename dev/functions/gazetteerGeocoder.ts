import type { Geocoder } from '@fresh-sheet/functions/geocoding/geocoder';

export const gazetteerGeocoder: Geocoder = { geocode: async () => null };
