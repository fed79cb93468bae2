import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import type { ColorScheme } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

const TOWN_MIN_ZOOM = 3;
const CITY_MIN_ZOOM = 8;
const GRID_MIN_ZOOM = 9.5;

const BASE_MAP_COLORS = {
  dark: {
    water: '#0A2236',
    land: '#111A23',
    park: '#14291F',
    street: '#1D2935',
    highway: '#2B3B4B',
    border: '#34465A',
    label: '#8497A8',
  },
  light: {
    water: '#BFDFF2',
    land: '#ECF1F4',
    park: '#D0E8D3',
    street: '#FFFFFF',
    highway: '#D3DCE4',
    border: '#B7C3CD',
    label: '#5A6C7B',
  },
};

/** The smallest population that gets a label, by zoom. */
const MIN_POPULATION: ExpressionSpecification = [
  'step',
  ['zoom'],
  500_000,
  4,
  100_000,
  6,
  20_000,
  8,
  0,
];
const STREET_WIDTH: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  12,
  ['match', ['get', 'rank'], 0, 2, 1, 0.5, 0],
  15,
  ['match', ['get', 'rank'], 0, 12, 1, 8, 3],
];
const POPULATION: ExpressionSpecification = ['get', 'population'];

function buildFillLayer(source: string, color: string, minzoom = 0): LayerSpecification {
  return { id: source, type: 'fill', source, minzoom, paint: { 'fill-color': color } };
}

function buildLineLayer(
  source: string,
  color: string,
  width: number | ExpressionSpecification,
  minzoom = 0,
): LineLayerSpecification {
  const paint = { 'line-color': color, 'line-width': width };
  return { id: source, type: 'line', source, minzoom, paint, layout: { 'line-join': 'round' } };
}

function buildLabelLayer(
  source: string,
  colorScheme: ColorScheme,
  minzoom: number,
): LayerSpecification {
  const { label, land } = BASE_MAP_COLORS[colorScheme];
  return {
    id: source,
    type: 'symbol',
    source,
    minzoom,
    filter: ['>=', POPULATION, MIN_POPULATION],
    layout: {
      'symbol-sort-key': ['-', 0, POPULATION],
      'text-field': ['get', 'name'],
      'text-font': [FONT_FAMILIES.medium, 'sans-serif'],
      'text-size': ['step', POPULATION, 11, 200_000, 14],
      'text-max-width': 8,
      'text-padding': 8,
    },
    paint: { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1 },
  };
}

export function buildBaseMapLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = BASE_MAP_COLORS[colorScheme];
  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': colors.water } },
    buildFillLayer('land', colors.land),
    buildLineLayer('streets', colors.street, STREET_WIDTH, GRID_MIN_ZOOM),
    { ...buildLineLayer('regions', colors.border, 0.5), maxzoom: GRID_MIN_ZOOM },
    { ...buildLineLayer('countries', colors.border, 0.8), maxzoom: CITY_MIN_ZOOM },
    buildFillLayer('lakes', colors.water),
    buildFillLayer('parks', colors.park, CITY_MIN_ZOOM),
    buildFillLayer('cityLakes', colors.water, CITY_MIN_ZOOM),
    buildLineLayer('rivers', colors.water, 4, CITY_MIN_ZOOM),
    buildLineLayer('highways', colors.highway, 3, CITY_MIN_ZOOM),
    buildLabelLayer('neighborhoods', colorScheme, GRID_MIN_ZOOM),
    buildLabelLayer('towns', colorScheme, TOWN_MIN_ZOOM),
  ];
}
