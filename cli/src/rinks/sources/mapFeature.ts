import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Outline } from '../outline';

/** An Overpass element or a GeoJSON feature. */
export interface MapFeature {
  /** "way/42" for a feature from OpenStreetMap, whose `properties` are then its tags. */
  osmId: string | null;
  center: Coordinates | null;
  outline: Outline | null;
  properties: Record<string, string>;
}
