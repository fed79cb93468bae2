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

export interface PinArea {
  /** The area whose reports are followed, or null when the map is zoomed far out. */
  loadedBounds: Bounds | null;
  /** True when the view is so much smaller than `loadedBounds` that it needs no pin beyond them. */
  isZoomedIn: boolean;
}

/** Mapbox serializes, parses and clusters the whole collection on each change, so it is kept small. */
export function buildPins(
  rinks: DirectoryRink[],
  reportedProperties: Record<string, PinProperties>,
  { loadedBounds, isZoomedIn }: PinArea,
): PinCollection {
  const pinnedRinks =
    loadedBounds && isZoomedIn ? rinks.filter((rink) => isWithinBounds(rink, loadedBounds)) : rinks;
  return buildFeatureCollection(
    pinnedRinks.map((rink): Pin => {
      const level = loadedBounds && isWithinBounds(rink, loadedBounds) ? 'none' : 'unloaded';
      return buildPointFeature(rink, reportedProperties[rink.id] ?? { rinkId: rink.id, level });
    }),
  );
}
