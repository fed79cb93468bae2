import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { ColorScheme } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { buildFeatureCollection } from '@/lib/map/geoJson';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  MAP_LAYERS,
  type MapLayer,
  PIN_SOURCE_MAX_ZOOM,
} from '@/lib/map/layers';
import { buildBaseMapLayers } from './baseMapLayers';
import { buildBaseMapSources, buildSource } from './baseMapSources';
import { buildLayerSpecification } from './layerSpecification';

/** Mapbox's fonts come from its servers. Without a `glyphs` URL, MapLibre uses the page's fonts. */
function replaceFont(layer: MapLayer): MapLayer {
  if (layer.type !== 'symbol') return layer;
  return { ...layer, style: { ...layer.style, textFont: [FONT_FAMILIES.bold, 'sans-serif'] } };
}

/** MapLibre draws each glyph once, and would keep a fallback font if asked before these load. */
export function loadMapFonts(): Promise<unknown> {
  const families = [FONT_FAMILIES.medium, FONT_FAMILIES.bold];
  return Promise.allSettled(families.map((family) => document.fonts.load(`1em ${family}`)));
}

/** Returns the base map's layers, then the same layers that the app gives Mapbox. */
export function buildLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const appLayers = Object.entries(MAP_LAYERS[colorScheme]).flatMap(([source, layers]) =>
    layers.map((layer) => buildLayerSpecification(replaceFont(layer), source)),
  );
  return [...buildBaseMapLayers(colorScheme), ...appLayers];
}

export function buildMapStyle(colorScheme: ColorScheme, townsUrl: string): StyleSpecification {
  const emptySource = buildSource(buildFeatureCollection([]));
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...buildBaseMapSources(townsUrl),
      streets: emptySource,
      userPosition: emptySource,
      highlightedPin: emptySource,
      pins: {
        ...emptySource,
        cluster: true,
        clusterRadius: CLUSTER_RADIUS,
        clusterMaxZoom: CLUSTER_MAX_ZOOM,
        maxzoom: PIN_SOURCE_MAX_ZOOM,
      },
    },
    layers: buildLayers(colorScheme),
  };
}
