import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { findNearest } from '@fresh-sheet/domain/geo/nearest';
import type { Feature } from 'geojson';
import type { MapViewProps } from '@/lib/services/mapView';
import { parsePosition } from './geoJson';

export type MapPressHandlers = Pick<MapViewProps, 'onPinPress' | 'onClusterPress'>;

interface MapPress {
  coordinates: Coordinates;
  /** The pins and clusters within the touch area. */
  features: Feature[];
}

/** The cluster queries of a map library's source. */
export interface ClusterSource {
  getExpansionZoom(cluster: Feature): Promise<number>;
  listLeaves(cluster: Feature, maxCount: number): Promise<Feature[]>;
}

/** Calls the handler of the pin or cluster that is nearest to the touch. */
export async function dispatchMapPress(
  { coordinates, features }: MapPress,
  source: ClusterSource,
  { onPinPress, onClusterPress }: MapPressHandlers,
): Promise<void> {
  const points = features.flatMap((feature) => {
    const { geometry } = feature;
    return geometry.type === 'Point' ? [{ ...parsePosition(geometry.coordinates), feature }] : [];
  });
  const nearestPoint = findNearest(points, coordinates);
  if (!nearestPoint) return;

  const { feature, ...center } = nearestPoint;
  const rinkCount: number | undefined = feature.properties?.point_count;
  if (!rinkCount) {
    onPinPress?.(feature.properties?.rinkId);
    return;
  }

  // Both queries reject when new pins have replaced the cluster. The press is then ignored.
  const expansionZoom = await source.getExpansionZoom(feature).catch(() => null);
  if (expansionZoom === null) return;
  onClusterPress?.({
    center,
    expansionZoom,
    async listRinkIds(): Promise<string[]> {
      const leaves = await source.listLeaves(feature, rinkCount).catch(() => []);
      return leaves.map((leaf) => leaf.properties?.rinkId);
    },
  });
}
