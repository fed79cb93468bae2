import { Camera, type CameraStop, type MapState, MapView } from '@rnmapbox/maps';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/spacing';
import { type MapCamera, ZOOM_LEVELS } from '@/lib/map/camera';
import { buildPointFeature, buildPosition, parsePosition } from '@/lib/map/geoJson';
import { MAP_LAYERS } from '@/lib/map/layers';
import type { MapViewProps, MapViewport } from '@/lib/services/mapView';
import { PinSource, PointSource } from './MapboxSources';
import { useGestureEnd } from './useGestureEnd';

const STYLE_URLS: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const LOGO_WIDTH = 90;

function buildCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: buildPosition(center), zoomLevel: zoom };
}

function parseViewport({ properties: { center, zoom, bounds } }: MapState): MapViewport {
  const { lat: south, lng: west } = parsePosition(bounds.sw);
  const { lat: north, lng: east } = parsePosition(bounds.ne);
  return { center: parsePosition(center), zoom, bounds: { south, north, west, east } };
}

export function MapboxView({
  ref,
  colorScheme,
  initialCamera,
  pins,
  highlightedPin,
  userPosition,
  bottomInset = 0,
  onViewportChange,
  onPinPress,
  onClusterPress,
  onAvailabilityChange,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const isStyleLoaded = useRef(false);
  const [defaultStop, setDefaultStop] = useState(() => buildCameraStop(initialCamera));
  const layers = MAP_LAYERS[colorScheme];
  const ornamentBottom = bottomInset + SPACING.sm;

  function moveCamera(camera: MapCamera, durationMs: number): void {
    const stop = buildCameraStop(camera);
    // `Camera` mounts only after the map's first layout, and an earlier move must not be lost.
    setDefaultStop(stop);
    cameraRef.current?.setCamera({
      ...stop,
      animationMode: durationMs > 0 ? 'flyTo' : 'none',
      animationDuration: durationMs,
    });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function reportViewport(state: MapState): void {
    onViewportChange(parseViewport(state));
  }

  const handleCameraChange = useGestureEnd(reportViewport);

  function handleStyleLoad(): void {
    isStyleLoaded.current = true;
    onAvailabilityChange?.(true);
  }

  function handleLoadingError(): void {
    // The event also fires for single tiles, on a map that is otherwise usable.
    if (!isStyleLoaded.current) onAvailabilityChange?.(false);
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's default `SurfaceView` ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      logoPosition={{ left: GUTTER, bottom: ornamentBottom }}
      attributionPosition={{ left: GUTTER + LOGO_WIDTH, bottom: ornamentBottom }}
      onCameraChanged={handleCameraChange}
      onMapIdle={reportViewport}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapLoadingError={handleLoadingError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultStop}
        minZoomLevel={ZOOM_LEVELS.min}
        maxZoomLevel={ZOOM_LEVELS.max}
      />
      <PointSource
        id="userPosition"
        feature={userPosition && buildPointFeature(userPosition, {})}
        layers={layers.userPosition}
      />
      {pins && (
        <PinSource
          pins={pins}
          layers={layers.pins}
          onPinPress={onPinPress}
          onClusterPress={onClusterPress}
        />
      )}
      <PointSource
        id="highlightedPin"
        feature={highlightedPin}
        layers={layers.highlightedPin}
        onPress={() => highlightedPin && onPinPress?.(highlightedPin.properties.rinkId)}
      />
    </MapView>
  );
}
