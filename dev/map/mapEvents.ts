import type {
  GeoJSONSource,
  MapGeoJSONFeature,
  Map as MapLibreMap,
  MapMouseEvent,
} from 'maplibre-gl';
import { SIZES } from '@/constants/spacing';
import {
  type ClusterSource,
  dispatchMapPress,
  type MapPressHandlers,
} from '@/lib/map/dispatchMapPress';
import type { MapViewport } from '@/lib/services/mapView';

const TOUCH_RADIUS = SIZES.touchTarget / 2;

export function readViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const { lat: south, lng: west } = map.getBounds().getSouthWest();
  const { lat: north, lng: east } = map.getBounds().getNorthEast();
  return { center: { lat, lng }, zoom: map.getZoom(), bounds: { south, north, west, east } };
}

export function queryPins({ target: map, point: { x, y } }: MapMouseEvent): MapGeoJSONFeature[] {
  return map
    .queryRenderedFeatures([
      [x - TOUCH_RADIUS, y - TOUCH_RADIUS],
      [x + TOUCH_RADIUS, y + TOUCH_RADIUS],
    ])
    .filter(({ source }) => source === 'pins' || source === 'highlightedPin');
}

export function dispatchClick(event: MapMouseEvent, handlers: MapPressHandlers): void {
  const source = event.target.getSource<GeoJSONSource>('pins');
  if (!source) return;
  const clusterSource: ClusterSource = {
    getExpansionZoom: (cluster) => source.getClusterExpansionZoom(cluster.properties?.cluster_id),
    listLeaves: (cluster, maxCount) =>
      source.getClusterLeaves(cluster.properties?.cluster_id, maxCount, 0),
  };
  dispatchMapPress(
    { coordinates: event.lngLat, features: queryPins(event) },
    clusterSource,
    handlers,
  );
}
