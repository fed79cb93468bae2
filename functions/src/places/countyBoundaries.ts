import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'us-atlas/counties-10m.json';
import type { County } from './county';
import { parseRegion } from './regions';

/** A county's id is its state's FIPS code followed by its own. */
const STATE_ID_LENGTH = 2;

type Atlas = Topology<Record<'counties' | 'states', GeometryCollection<{ name: string }>>>;

/** US Census Bureau boundaries at 1:10,000,000. A JSON import has no literal types. */
const atlas = atlasJson as object as Atlas;

const REGIONS_BY_STATE_ID = new Map(
  feature(atlas, atlas.objects.states).features.map((state) => [
    state.id,
    parseRegion(state.properties.name),
  ]),
);

const COUNTY_BOUNDARIES = feature(atlas, atlas.objects.counties).features.flatMap(
  ({ id, geometry }) => {
    const region = REGIONS_BY_STATE_ID.get(String(id).slice(0, STATE_ID_LENGTH));
    if (!region || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')) return [];
    const [west, south, east, north] = bbox(geometry);
    const county = { region, code: String(id).slice(STATE_ID_LENGTH) };
    return { county, geometry, west, south, east, north };
  },
);

/** Returns null for a point outside every county, which includes some piers and small islands. */
export function findEnclosingUsCounty({ lat, lng }: Coordinates): County | null {
  const match = COUNTY_BOUNDARIES.find(
    ({ geometry, west, south, east, north }) =>
      lng >= west &&
      lng <= east &&
      lat >= south &&
      lat <= north &&
      booleanPointInPolygon([lng, lat], geometry),
  );
  return match?.county ?? null;
}
