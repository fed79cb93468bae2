import type { LayerSpecification } from 'maplibre-gl';
import type { MapLayer } from '@/lib/map/layers';

const PAINT_PROPERTY_PATTERN = /^circle-|-color$/;

/** Converts a layer from the props of @rnmapbox/maps to the style specification's JSON. */
export function buildLayerSpecification(
  { style, ...layer }: MapLayer,
  source: string,
): LayerSpecification {
  const paint: Record<string, unknown> = {};
  const layout: Record<string, unknown> = {};
  for (const [camelCaseName, value] of Object.entries(style)) {
    const name = camelCaseName.replace(/[A-Z]/g, '-$&').toLowerCase();
    const group = PAINT_PROPERTY_PATTERN.test(name) ? paint : layout;
    group[name] = value;
  }
  return { ...layer, source, paint, layout } as LayerSpecification;
}
