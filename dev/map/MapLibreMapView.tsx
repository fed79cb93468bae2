import 'maplibre-gl/dist/maplibre-gl.css';
import type { GeoJSON } from 'geojson';
import { type GeoJSONSource, Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GUTTER } from '@/constants/spacing';
import { ZOOM_LEVELS } from '@/lib/map/camera';
import { buildFeatureCollection, buildPointFeature } from '@/lib/map/geoJson';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { MapViewProps } from '@/lib/services/mapView';
import { dispatchClick, queryPins, readViewport } from './mapEvents';
import { buildLayers, buildMapStyle, loadMapFonts } from './mapStyle';
import { buildStreetGrid } from './streetGrid';

function useSourceData(map: MapLibreMap | null, sourceId: string, data?: GeoJSON | null): void {
  useEffect(() => {
    map?.getSource<GeoJSONSource>(sourceId)?.setData(data ?? buildFeatureCollection([]));
  }, [map, sourceId, data]);
}

/** The browser's stand-in for the Mapbox view. It needs no token and no tile server. */
export function MapLibreMapView({
  ref,
  colorScheme,
  initialCamera,
  pins,
  highlightedPin,
  userPosition,
  bottomInset = 0,
  ...handlers
}: MapViewProps): ReactElement {
  const { functionsBaseUrl } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const handleClick = useEffectEvent((event: MapMouseEvent) => dispatchClick(event, handlers));

  const handleMoveEnd = useEffectEvent((map: MapLibreMap) => {
    // A covered screen has no size in the browser, which MapLibre reports as a move.
    if (!containerRef.current?.clientWidth) return;
    const viewport = readViewport(map);
    map.getSource<GeoJSONSource>('streets')?.setData(buildStreetGrid(viewport.center));
    handlers.onViewportChange(viewport);
  });

  const createMap = useEffectEvent(
    (container: HTMLDivElement) =>
      new MapLibreMap({
        ...initialCamera,
        container,
        style: buildMapStyle(colorScheme, `${functionsBaseUrl}/devTowns`),
        minZoom: ZOOM_LEVELS.min,
        maxZoom: ZOOM_LEVELS.max,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        fadeDuration: 0,
      }),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = createMap(container);
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    map.once('style.load', () => {
      loadMapFonts().then(() => setLoadedMap(map));
      handleMoveEnd(map);
    });
    map.on('moveend', () => handleMoveEnd(map));
    map.on('click', (event) => handleClick(event));
    map.on('mousemove', (event) => {
      map.getCanvas().style.cursor = queryPins(event).length > 0 ? 'pointer' : '';
    });
    // Screenshots and browser tests wait for this attribute, since a canvas has no other state.
    map.on('render', () => container.setAttribute('data-map-state', 'drawing'));
    map.on('idle', () => container.setAttribute('data-map-state', 'idle'));
    return (): void => map.remove();
  }, []);

  useEffect(() => {
    for (const { id, paint = {} } of buildLayers(colorScheme)) {
      for (const [name, value] of Object.entries(paint))
        loadedMap?.setPaintProperty(id, name, value);
    }
  }, [loadedMap, colorScheme]);

  const userFeature = useMemo(
    () => userPosition && buildPointFeature(userPosition, {}),
    [userPosition],
  );
  useSourceData(loadedMap, 'userPosition', userFeature);
  useSourceData(loadedMap, 'pins', pins);
  useSourceData(loadedMap, 'highlightedPin', highlightedPin);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) => mapRef.current?.flyTo({ ...camera, duration }),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <div ref={containerRef} data-map-state="drawing" style={{ height: '100%' }} />
      <AppText
        variant="caption"
        color="foregroundMuted"
        style={[styles.attribution, { bottom: bottomInset }]}
      >
        Preview map · Natural Earth, GeoNames
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: GUTTER, fontSize: 9, pointerEvents: 'none' },
});
