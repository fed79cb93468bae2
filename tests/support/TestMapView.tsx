import { isWithinBounds } from '@fresh-sheet/domain/geo/bounds';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import { getViewRadiusKm, type MapCamera } from '@/lib/map/camera';
import { parsePosition } from '@/lib/map/geoJson';
import { CLUSTER_MAX_ZOOM } from '@/lib/map/layers';
import type { Pin } from '@/lib/map/pins';
import type { MapCluster, MapViewProps, MapViewport } from '@/lib/services/mapView';

const KM_PER_DEGREE = { lat: 111, lng: 79 };
const VIEW_ASPECT_RATIO = 2;
const CLUSTER_RADII_PER_VIEW_RADIUS = 5;

type PinGroup = [Pin, ...Pin[]];

function getPinPosition(pin: Pin): Coordinates {
  return parsePosition(pin.geometry.coordinates);
}

function getViewport({ center, zoom }: MapCamera): MapViewport {
  const latRadius = (getViewRadiusKm(zoom) * VIEW_ASPECT_RATIO) / KM_PER_DEGREE.lat;
  const lngRadius = getViewRadiusKm(zoom) / KM_PER_DEGREE.lng;
  const bounds = {
    south: center.lat - latRadius,
    north: center.lat + latRadius,
    west: center.lng - lngRadius,
    east: center.lng + lngRadius,
  };
  return { center, zoom, bounds };
}

function groupPins(pins: Pin[], zoom: number): PinGroup[] {
  const radiusKm = getViewRadiusKm(zoom) / CLUSTER_RADII_PER_VIEW_RADIUS;
  const groups: PinGroup[] = [];
  for (const pin of pins) {
    const group = groups.find(
      ([firstPin]) => getDistanceKm(getPinPosition(firstPin), getPinPosition(pin)) <= radiusKm,
    );
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}

function buildCluster(group: PinGroup, zoom: number): MapCluster {
  let expansionZoom = Math.ceil(zoom);
  while (expansionZoom <= CLUSTER_MAX_ZOOM && groupPins(group, expansionZoom).length === 1) {
    expansionZoom++;
  }
  return {
    center: getPinPosition(group[0]),
    expansionZoom,
    listRinkIds: async () => group.map((pin) => pin.properties.rinkId),
  };
}

function describePin({ properties: { level, label, isFresh } }: Pin): string {
  return label ? `${level} ${label} ${isFresh ? 'solid' : 'ring'}` : level;
}

/**
 * Draws what is in view as buttons: "Cluster of 2 rinks", or "Pin <rinkId>" with a value such as
 * "poor 2 solid", "good 4 ring", "none" or "unloaded". "Map view" has the value "lat, lng zoom".
 */
export function TestMapView({
  ref,
  initialCamera,
  pins,
  onViewportChange,
  onPinPress,
  onClusterPress,
}: MapViewProps): ReactElement {
  const [viewport, setViewport] = useState(() => getViewport(initialCamera));
  const { center, zoom, bounds } = viewport;
  const visiblePins = pins?.features.filter((pin) => isWithinBounds(getPinPosition(pin), bounds));
  const reportViewport = useEffectEvent(onViewportChange);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setViewport(getViewport(camera)) }));
  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  function renderGroup(group: PinGroup): ReactElement {
    const { rinkId } = group[0].properties;
    if (group.length > 1) {
      return (
        <Pressable
          key={rinkId}
          role="button"
          aria-label={`Cluster of ${group.length} rinks`}
          onPress={() => onClusterPress?.(buildCluster(group, zoom))}
        />
      );
    }
    return (
      <Pressable
        key={rinkId}
        role="button"
        aria-label={`Pin ${rinkId}`}
        aria-valuetext={describePin(group[0])}
        onPress={() => onPinPress?.(rinkId)}
      />
    );
  }

  return (
    <View
      aria-label="Map view"
      aria-valuetext={`${center.lat.toFixed(2)}, ${center.lng.toFixed(2)} zoom ${zoom.toFixed(1)}`}
    >
      {groupPins(visiblePins ?? [], zoom).map(renderGroup)}
    </View>
  );
}
