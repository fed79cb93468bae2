import '@rnmapbox/maps/setup-jest';
import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { buildFeatureCollection, buildPointFeature } from '@/lib/map/geoJson';
import type { Pin } from '@/lib/map/pins';
import type { MapViewHandle, MapViewProps } from '@/lib/services/mapView';
import { createMapboxView } from '../createMapboxView';
import { MapboxView } from '../MapboxView';

const WEST_PIN: Pin = buildPointFeature(
  { lat: 43.7, lng: -79.5 },
  { rinkId: 'west', level: 'none' },
);
const EAST_PIN: Pin = buildPointFeature(
  { lat: 43.7, lng: -79.3 },
  { rinkId: 'east', level: 'none' },
);
const CLUSTER = buildPointFeature({ lat: 43.7, lng: -79.4 }, { cluster_id: 7, point_count: 2 });
const CAMERA = { center: { lat: 43.7, lng: -79.4 }, zoom: 11 };

/** The library mounts a map's children after its first layout. */
function emitLayout(): void {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function getDefaultCameraStop() {
  return screen.UNSAFE_getByProps({ minZoomLevel: 1 }).props.defaultSettings;
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const handlers = {
    onViewportChange: jest.fn(),
    onPinPress: jest.fn(),
    onClusterPress: jest.fn(),
    onAvailabilityChange: jest.fn(),
  };
  const props: MapViewProps = {
    colorScheme: 'dark',
    initialCamera: CAMERA,
    pins: buildFeatureCollection([WEST_PIN, EAST_PIN]),
    ...handlers,
    ...overrides,
  };
  render(<MapboxView {...props} />);
  emitLayout();
  return { props, ...handlers };
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function emitCameraChange(zoom: number, isGestureActive: boolean): void {
  getMapProps().onCameraChanged({
    properties: { center: [-79.4, 43.7], zoom, bounds: { sw: [-80, 43], ne: [-79, 44] } },
    gestures: { isGestureActive },
  });
}

function getPinSource() {
  return screen.UNSAFE_getByProps({ id: 'pins', cluster: true });
}

function pressFeatures(...features: GeoJSON.Feature[]): Promise<void> {
  const coordinates = { latitude: 43.7, longitude: -79.35 };
  return act(async () => getPinSource().props.onPress({ features, coordinates }));
}

// Both native modules define these event types, but the library's mock lacks them.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('createMapboxView', () => {
  it('returns no view without a token', () => {
    expect(createMapboxView('')).toBeNull();
  });

  it('sets the token', () => {
    createMapboxView('pk.test');

    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  });

  it('turns telemetry off', () => {
    createMapboxView('pk.test');

    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('MapboxView', () => {
  it('opens on the initial camera, longitude first', () => {
    renderMap();

    expect(getDefaultCameraStop()).toEqual({ centerCoordinate: [-79.4, 43.7], zoomLevel: 11 });
  });

  it('keeps a camera move that comes before the first layout', () => {
    const ref = createRef<MapViewHandle>();
    render(
      <MapboxView
        ref={ref}
        colorScheme="dark"
        initialCamera={CAMERA}
        onViewportChange={jest.fn()}
      />,
    );

    act(() => ref.current?.moveCamera({ center: { lat: 45, lng: -93 }, zoom: 12 }, 0));
    emitLayout();

    expect(getDefaultCameraStop()).toEqual({ centerCoordinate: [-93, 45], zoomLevel: 12 });
  });

  it('reports the viewport when the map comes to rest', () => {
    const { onViewportChange } = renderMap();

    getMapProps().onMapIdle({
      properties: { center: [-79.4, 43.7], zoom: 9, bounds: { sw: [-80, 43], ne: [-79, 44] } },
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 43.7, lng: -79.4 },
      zoom: 9,
      bounds: { south: 43, north: 44, west: -80, east: -79 },
    });
  });

  it('reports where a gesture and its inertia end, without waiting for tiles', () => {
    jest.useFakeTimers();
    const { onViewportChange } = renderMap();

    emitCameraChange(8, true);
    emitCameraChange(5, false);
    jest.advanceTimersByTime(1000);

    expect(onViewportChange.mock.calls).toMatchObject([[{ zoom: 5 }]]);
  });

  it('reports no camera change that the user did not make', () => {
    jest.useFakeTimers();
    const { onViewportChange } = renderMap();

    emitCameraChange(0, false);
    jest.advanceTimersByTime(1000);

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('opens the pin nearest to the touch', async () => {
    const { onPinPress } = renderMap();

    await pressFeatures(WEST_PIN, EAST_PIN);

    expect(onPinPress.mock.calls).toEqual([['east']]);
  });

  it('gives pins a 44-point hitbox at a pixel ratio of 2', () => {
    renderMap();

    expect(getPinSource().props.hitbox.width).toBe(Platform.select({ ios: 44, android: 88 }));
  });

  it('asks for the expansion zoom with the pressed feature, not its id', async () => {
    const getExpansionZoom = jest
      .spyOn(ShapeSource.prototype, 'getClusterExpansionZoom')
      .mockResolvedValue(13);
    const { onClusterPress } = renderMap();

    await pressFeatures(CLUSTER);

    expect(getExpansionZoom).toHaveBeenCalledWith(CLUSTER);
    expect(onClusterPress.mock.calls).toMatchObject([
      [{ center: { lat: 43.7, lng: -79.4 }, expansionZoom: 13 }],
    ]);
  });

  it("lists a cluster's rinks", async () => {
    jest.spyOn(ShapeSource.prototype, 'getClusterExpansionZoom').mockResolvedValue(19);
    jest
      .spyOn(ShapeSource.prototype, 'getClusterLeaves')
      .mockResolvedValue(buildFeatureCollection([WEST_PIN, EAST_PIN]));
    const { onClusterPress } = renderMap();

    await pressFeatures(CLUSTER);

    expect(await onClusterPress.mock.calls[0][0].listRinkIds()).toEqual(['west', 'east']);
  });

  it('ignores a press on a cluster that no longer exists', async () => {
    jest
      .spyOn(ShapeSource.prototype, 'getClusterExpansionZoom')
      .mockRejectedValue(new Error('no such cluster'));
    const { onClusterPress } = renderMap();

    await pressFeatures(CLUSTER);

    expect(onClusterPress).not.toHaveBeenCalled();
  });

  it('does not render the pin source again when other props change', () => {
    const { props } = renderMap();
    const sourceProps = getPinSource().props;

    screen.rerender(<MapboxView {...props} highlightedPin={EAST_PIN} bottomInset={180} />);

    expect(getPinSource().props).toBe(sourceProps);
  });

  it('keeps the logo and attribution above the bottom inset', () => {
    renderMap({ bottomInset: 180 });

    expect(getMapProps()).toMatchObject({
      logoPosition: { bottom: 188 },
      attributionPosition: { bottom: 188 },
    });
  });

  it('reports the map as unavailable when its style fails to load', () => {
    const { onAvailabilityChange } = renderMap();

    getMapProps().onMapLoadingError();

    expect(onAvailabilityChange.mock.calls).toEqual([[false]]);
  });

  it('ignores a loading error once the style has loaded', () => {
    const { onAvailabilityChange } = renderMap();
    getMapProps().onDidFinishLoadingStyle();

    getMapProps().onMapLoadingError();

    expect(onAvailabilityChange.mock.calls).toEqual([[true]]);
  });
});
