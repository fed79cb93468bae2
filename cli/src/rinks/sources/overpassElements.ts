import { z } from 'zod';
import { getCenter, type Position, parseOutline } from '../outline';
import type { MapFeature } from './mapFeature';

export const overpassReplySchema = z.object({
  elements: z.array(z.unknown()),
  remark: z.string().optional(),
});
export type OverpassReply = z.infer<typeof overpassReplySchema>;

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.number(),
  ...pointSchema.partial().shape,
  center: pointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: z.array(pointSchema).optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

/** Which of these an element has depends on its type and on the query's output mode. */
function listPositions(element: z.infer<typeof elementSchema>): Position[] {
  if (element.geometry) return element.geometry.map(({ lat, lon }) => [lon, lat]);
  if (element.bounds) {
    const { minlat, minlon, maxlat, maxlon } = element.bounds;
    return [
      [minlon, minlat],
      [maxlon, minlat],
      [maxlon, maxlat],
      [minlon, maxlat],
      [minlon, minlat],
    ];
  }
  const { lat, lon } = element.center ?? element;
  return lat === undefined || lon === undefined ? [] : [[lon, lat]];
}

/** Overpass reports a timeout or lack of memory with HTTP 200, partial results and this remark. */
export function isIncompleteReply({ remark = '' }: OverpassReply): boolean {
  return remark.includes('runtime error');
}

/** Returns null for a malformed element. */
export function parseOverpassElement(json: unknown): MapFeature | null {
  const { data: element } = elementSchema.safeParse(json);
  if (!element) return null;
  const positions = listPositions(element);
  return {
    osmId: `${element.type}/${element.id}`,
    center: getCenter(positions),
    outline: parseOutline(positions),
    properties: element.tags,
  };
}
