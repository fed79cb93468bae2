import { geohashForLocation } from 'geofire-common';
import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import type { Coordinates } from '../geo/coordinates';
import { conditionSchema } from './condition';

const CONDITION_CELL_PRECISION = 3;

/** `conditionCells/{geohash}`: the latest condition of each rink in the cell, keyed by rink id. */
export const conditionCellSchema = z.object({
  id: z.string(),
  conditions: z.record(documentIdSchema, conditionSchema).default({}),
});
export type ConditionCell = z.infer<typeof conditionCellSchema>;

export function getConditionCellId({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], CONDITION_CELL_PRECISION);
}
