import { expression, validate } from '@mapbox/mapbox-gl-style-spec';
import { buildLayerSpecification } from '../../../../dev/map/layerSpecification';
import { MAP_LAYERS } from '../layers';

const GLOBALS = { zoom: 12 };

/** Evaluates the dark pin layers for one feature as Mapbox would, and merges their styles. */
function evaluatePinStyle(properties: Record<string, string | number | boolean>) {
  const feature = { type: 'Point' as const, properties };
  const styleEntries = MAP_LAYERS.dark.pins
    .filter(({ filter }) => evaluateValue(filter, feature))
    .flatMap(({ style }) => Object.entries(style))
    .filter(([name]) => name !== 'textFont');
  return Object.fromEntries(
    styleEntries.map(([name, value]) => [name, String(evaluateValue(value, feature))]),
  );
}

function evaluateValue(
  value: unknown,
  feature: { type: 'Point'; properties: Record<string, unknown> },
): unknown {
  const parsed = expression.createExpression(value);
  if (parsed.result === 'error') throw new Error(`invalid expression ${JSON.stringify(value)}`);
  return parsed.value.evaluate(GLOBALS, feature);
}

describe('map layers', () => {
  it.each(['light', 'dark'] as const)(
    'follow the Mapbox style specification in the %s theme',
    (colorScheme) => {
      const style = {
        version: 8,
        glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
        sources: { points: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } } },
        layers: Object.values(MAP_LAYERS[colorScheme])
          .flat()
          .map((layer) => buildLayerSpecification(layer, 'points')),
      };

      expect(validate(JSON.stringify(style))).toEqual([]);
    },
  );

  it.each([
    ['good', '5', '#35D07F'],
    ['fair', '3', '#FFC23D'],
    ['poor', '×', '#FF6B5E'],
  ])('draw a fresh %s report as a solid pin with "%s"', (level, label, color) => {
    expect(evaluatePinStyle({ level, label, isFresh: true })).toMatchObject({
      circleColor: color,
      textField: label,
    });
  });

  it('draw an aging report as a ring', () => {
    expect(evaluatePinStyle({ level: 'good', label: '4', isFresh: false })).toMatchObject({
      circleColor: '#0B1117',
      circleStrokeColor: '#35D07F',
      textField: '4',
    });
  });

  it.each([
    ['none', '#8494A3'],
    ['unloaded', '#5FE3FF'],
  ])('draw the level "%s" as a small %s dot', (level, color) => {
    expect(evaluatePinStyle({ level })).toMatchObject({ circleColor: color, circleRadius: '8' });
  });

  it('label a cluster with its count and the word "rinks"', () => {
    expect(evaluatePinStyle({ point_count: 14, point_count_abbreviated: 14 })).toMatchObject({
      circleColor: '#5FE3FF',
      textField: '14\nrinks',
    });
  });
});
