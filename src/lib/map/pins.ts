import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { type Bounds, isWithinBounds } from '@fresh-sheet/domain/geo/bounds';
import {
  type Condition,
  type ConditionLevel,
  getConditionLevel,
} from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { buildFeatureCollection, buildPointFeature } from './geoJson';

interface PinProperties {
  rinkId: string;
  /** 'none' has no report under 24 h. 'unloaded' lies outside the loaded condition cells. */
  level: ConditionLevel | 'none' | 'unloaded';
  /** The rating's digit, or "×" for a closed rink. A pin without one is a small dot. */
  label?: string;
  /** A fresh report is drawn solid and an aging one as a ring. */
  isFresh?: boolean;
}

export type Pin = Feature<Point, PinProperties>;
export type PinCollection = FeatureCollection<Point, PinProperties>;

/** Returns the pin properties of the rinks that have a report under 24 h old, by rink id. */
export function getReportedPinProperties(
  conditionsByRinkId: Map<string, Condition>,
  now: number,
): Record<string, PinProperties> {
  const propertiesByRinkId: Record<string, PinProperties> = {};
  for (const [rinkId, condition] of conditionsByRinkId) {
    const freshness = getReportFreshness(condition.observedAt, now);
    if (freshness === 'stale') continue;
    propertiesByRinkId[rinkId] = {
      rinkId,
      level: getConditionLevel(condition),
      label: condition.isClosed ? '×' : String(condition.rating),
      isFresh: freshness === 'fresh',
    };
  }
  return propertiesByRinkId;
}

/** `loadedBounds` is the area whose reports are followed, or null when the map is zoomed far out. */
export function buildPins(
  rinks: DirectoryRink[],
  reportedProperties: Record<string, PinProperties>,
  loadedBounds: Bounds | null,
): PinCollection {
  return buildFeatureCollection(
    rinks.map((rink): Pin => {
      const level = loadedBounds && isWithinBounds(rink, loadedBounds) ? 'none' : 'unloaded';
      return buildPointFeature(rink, reportedProperties[rink.id] ?? { rinkId: rink.id, level });
    }),
  );
}
