import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import {
  CONDITION_COLORS,
  type ColorScheme,
  MAP_MARK_COLORS,
  THEME_COLORS,
  type ThemeColors,
} from '@/constants/colors';
import { ZOOM_LEVELS } from './camera';

type Expression = Exclude<CircleLayerStyle['circleRadius'], number | undefined>;

export type MapLayer = { id: string; filter?: Expression } & (
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/** The layers of each source, in drawing order. */
export type MapLayers = Record<'userPosition' | 'pins' | 'highlightedPin', MapLayer[]>;

export const CLUSTER_RADIUS = 44;
/** Clustering never stops, so rinks that share a point stay a cluster that can list them. */
export const CLUSTER_MAX_ZOOM = ZOOM_LEVELS.max;
/** A source's own maximum must lie above that of its clusters. */
export const PIN_SOURCE_MAX_ZOOM = CLUSTER_MAX_ZOOM + 1;

const IS_CLUSTER: Expression = ['has', 'point_count'];
const HAS_REPORT: Expression = ['has', 'label'];
const IS_FRESH: Expression = ['==', ['get', 'isFresh'], true];
const CLUSTER_SIZE: Expression = ['step', ['get', 'point_count'], 19, 10, 21, 100, 23];

const LABEL_STYLE: SymbolLayerStyle = {
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textAllowOverlap: true,
};

function getPinColor(colors: ThemeColors): Expression {
  const levelColorPairs = Object.entries(CONDITION_COLORS).flat();
  return ['match', ['get', 'level'], ...levelColorPairs, colors.accent];
}

function buildReportLayers(id: string, radius: number, colors: ThemeColors): MapLayer[] {
  return [
    {
      id: `${id}-circle`,
      type: 'circle',
      filter: HAS_REPORT,
      style: {
        circleRadius: radius,
        circleColor: ['case', IS_FRESH, getPinColor(colors), colors.background],
        circleStrokeColor: getPinColor(colors),
        circleStrokeWidth: 3,
      },
    },
    {
      id: `${id}-label`,
      type: 'symbol',
      filter: HAS_REPORT,
      style: {
        ...LABEL_STYLE,
        textField: ['get', 'label'],
        textSize: radius + 4,
        textColor: ['case', IS_FRESH, colors.onAccent, colors.foreground],
      },
    },
  ];
}

function buildDotLayer(colors: ThemeColors): MapLayer {
  return {
    id: 'pin-dot',
    type: 'circle',
    filter: ['!', ['any', IS_CLUSTER, HAS_REPORT]],
    style: {
      circleRadius: ['interpolate', ['linear'], ['zoom'], 3, 5, ZOOM_LEVELS.city, 8],
      circleColor: getPinColor(colors),
      circleStrokeColor: colors.background,
      circleStrokeWidth: 2,
    },
  };
}

function buildClusterLayers(colors: ThemeColors): MapLayer[] {
  const countText: Expression = ['to-string', ['get', 'point_count_abbreviated']];
  return [
    {
      id: 'cluster-circle',
      type: 'circle',
      filter: IS_CLUSTER,
      style: {
        circleRadius: CLUSTER_SIZE,
        circleColor: colors.accent,
        circleStrokeColor: colors.accent,
        circleStrokeOpacity: 0.3,
        circleStrokeWidth: 5,
      },
    },
    {
      id: 'cluster-label',
      type: 'symbol',
      filter: IS_CLUSTER,
      style: {
        ...LABEL_STYLE,
        textField: ['format', countText, { 'font-scale': 1 }, '\nrinks', { 'font-scale': 0.7 }],
        textSize: 14,
        textLineHeight: 1,
        textColor: colors.onAccent,
      },
    },
  ];
}

const USER_POSITION_LAYERS: MapLayer[] = [
  {
    id: 'user-halo',
    type: 'circle',
    style: { circleRadius: 21, circleColor: MAP_MARK_COLORS.userPosition, circleOpacity: 0.2 },
  },
  {
    id: 'user-dot',
    type: 'circle',
    style: {
      circleRadius: 6,
      circleColor: MAP_MARK_COLORS.userPosition,
      circleStrokeColor: MAP_MARK_COLORS.outline,
      circleStrokeWidth: 3,
    },
  },
];

function buildMapLayers(colors: ThemeColors): MapLayers {
  const outlineStyle = { circleRadius: 25, circleColor: MAP_MARK_COLORS.outline };
  return {
    userPosition: USER_POSITION_LAYERS,
    pins: [
      buildDotLayer(colors),
      ...buildClusterLayers(colors),
      ...buildReportLayers('pin', 12, colors),
    ],
    highlightedPin: [
      { id: 'highlight-outline', type: 'circle', style: outlineStyle },
      ...buildReportLayers('highlight', 19, colors),
    ],
  };
}

export const MAP_LAYERS: Record<ColorScheme, MapLayers> = {
  light: buildMapLayers(THEME_COLORS.light),
  dark: buildMapLayers(THEME_COLORS.dark),
};
