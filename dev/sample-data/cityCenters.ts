import type { Town } from '@fresh-sheet/domain/geo/town';
import type { SampleCity } from './sample';

export const CITY_CENTERS: Record<SampleCity, Town> = {
  toronto: { city: 'Toronto', region: 'ON', lat: 43.6629, lng: -79.3957 },
  minneapolis: { city: 'Minneapolis', region: 'MN', lat: 44.9672, lng: -93.2567 },
};
