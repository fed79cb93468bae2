import { z } from 'zod';
import { parseDegrees } from '../fields/degrees';
import { getCenter, type Position, parseOutline } from '../outline';
import type { MapFeature } from './mapFeature';

/** The id that Overpass Turbo and osmtogeojson give to a feature. */
const OSM_ID = /^(node|way|relation)\/\d+$/;

export const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

/** Converters from spreadsheets write coordinates as text. */
const degreesSchema = z.union([z.number(), z.string().transform(parseDegrees).pipe(z.number())]);

const positionSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);

/** Parses the `coordinates` of any geometry type into lines. A polygon's first is its boundary. */
const linesSchema = z.union([
  positionSchema.transform((position) => [[position]]),
  positionSchema.array().transform((positions) => [positions]),
  positionSchema.array().array(),
  positionSchema
    .array()
    .array()
    .array()
    .transform((polygons) => polygons.flat()),
]);

/** A list of strings becomes "a;b". Any other nested value has no use here and becomes blank. */
const propertySchema = z
  .union([
    z.union([z.string(), z.number(), z.boolean()]).transform(String),
    z.array(z.string()).transform((items) => items.join(';')),
  ])
  .catch('');

const featureSchema = z.object({
  id: z.string().regex(OSM_ID).nullable().catch(null),
  geometry: z.object({ type: z.string(), coordinates: linesSchema }).nullish(),
  properties: z.record(z.string(), propertySchema).nullish(),
});

/** Returns null for a malformed feature. */
export function parseGeoJsonFeature(json: unknown): MapFeature | null {
  const { data: feature } = featureSchema.safeParse(json);
  if (!feature) return null;
  const lines = feature.geometry?.coordinates ?? [];
  const isArea = feature.geometry?.type.endsWith('Polygon');
  return {
    osmId: feature.id,
    center: getCenter(lines.flat()),
    outline: isArea ? parseOutline(lines[0] ?? []) : null,
    properties: feature.properties ?? {},
  };
}
