import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { type ComponentProps, memo, type ReactElement, useRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { SIZES } from '@/constants/spacing';
import {
  type ClusterSource,
  dispatchMapPress,
  type MapPressHandlers,
} from '@/lib/map/dispatchMapPress';
import { buildFeatureCollection } from '@/lib/map/geoJson';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  type MapLayer,
  PIN_SOURCE_MAX_ZOOM,
} from '@/lib/map/layers';
import type { PinCollection } from '@/lib/map/pins';

// Android reads a hitbox in pixels, and iOS in points.
const HITBOX_SIZE = SIZES.touchTarget * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };
/** For a mark that is large enough already, so that it takes no press from its neighbors. */
const EXACT_HITBOX = { width: 1, height: 1 };

function renderLayer(layer: MapLayer): ReactElement {
  const { id, filter } = layer;
  if (layer.type === 'circle')
    return <CircleLayer key={id} id={id} filter={filter} style={layer.style} />;
  return <SymbolLayer key={id} id={id} filter={filter} style={layer.style} />;
}

function createClusterSource(source: ShapeSource): ClusterSource {
  return {
    getExpansionZoom: (cluster) => source.getClusterExpansionZoom(cluster),
    listLeaves: async (cluster, maxCount) =>
      (await source.getClusterLeaves(cluster, maxCount, 0)).features,
  };
}

interface PinSourceProps extends MapPressHandlers {
  pins: PinCollection;
  layers: MapLayer[];
}

/** Memoized because `ShapeSource` serializes every pin each time it renders. */
export const PinSource = memo(function PinSource({
  pins,
  layers,
  ...handlers
}: PinSourceProps): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);

  return (
    <ShapeSource
      ref={sourceRef}
      id="pins"
      shape={pins}
      cluster
      clusterRadius={CLUSTER_RADIUS}
      clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
      maxZoomLevel={PIN_SOURCE_MAX_ZOOM}
      hitbox={HITBOX}
      onPress={({ coordinates: { latitude, longitude }, features }) => {
        if (!sourceRef.current) return;
        const press = { coordinates: { lat: latitude, lng: longitude }, features };
        dispatchMapPress(press, createClusterSource(sourceRef.current), handlers);
      }}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});

interface PointSourceProps extends Pick<ComponentProps<typeof ShapeSource>, 'id' | 'onPress'> {
  feature: Feature<Point> | null | undefined;
  layers: MapLayer[];
}

/** Stays mounted without a feature, because layers are stacked in the order in which they mount. */
export function PointSource({ feature, layers, ...sourceProps }: PointSourceProps): ReactElement {
  return (
    <ShapeSource
      shape={buildFeatureCollection(feature ? [feature] : [])}
      hitbox={EXACT_HITBOX}
      {...sourceProps}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
}
