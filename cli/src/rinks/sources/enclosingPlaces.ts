import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { createSpatialIndex, type SpatialIndex } from '@fresh-sheet/functions/places/spatialIndex';
import { MAX_NAME_LENGTH, parseName } from '../fields/names';
import { getOutlineSizeKm, isInsideOutline, type Outline } from '../outline';
import type { SourceRecord } from '../sourceRecord';
import type { MapFeature } from './mapFeature';
import { isEnclosedBuilding } from './osmTags';

/** A place that is centered further away, such as a state forest, is too large to name a rink. */
const MAX_CENTER_DISTANCE_KM = 2;

interface NamedArea extends Coordinates {
  name: string;
  isBuilding: boolean;
  outline: Outline;
}

export type PlaceIndex = SpatialIndex<NamedArea>;

export function createPlaceIndex(features: (MapFeature | null)[]): PlaceIndex {
  const areas = features.flatMap((feature) => {
    if (!feature?.outline || !feature.center) return [];
    const { center, outline, properties } = feature;
    // A rink within a factory's outline is on its roof.
    if (properties.building === 'industrial') return [];
    const name = parseName(properties.name);
    if (!name || name.length > MAX_NAME_LENGTH) return [];
    return { ...center, name, outline, isBuilding: isEnclosedBuilding(properties) };
  });
  return createSpatialIndex(areas);
}

/** Returns the smallest named park or building that contains `point`. */
export function findEnclosingPlace(
  point: Coordinates,
  placeIndex: PlaceIndex,
): SourceRecord['enclosingPlace'] {
  const [place] = placeIndex
    .findWithin(point, MAX_CENTER_DISTANCE_KM)
    .filter(({ outline }) => isInsideOutline(point, outline))
    .sort((first, second) => getOutlineSizeKm(first.outline) - getOutlineSizeKm(second.outline));
  return place ? { name: place.name, isBuilding: place.isBuilding } : null;
}
