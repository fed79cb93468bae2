import { coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import { rinkSchema, type Setting } from '@fresh-sheet/domain/rinks/rink';
import type { RowPosition } from '@fresh-sheet/functions/tables/rowPosition';
import { z } from 'zod';
import { creditSchema } from './credits';
import { outlineSchema } from './outline';

const { shape: rinkFields } = rinkSchema;

/** What one row, feature or element says about a rink or one of its sheets. Null is unknown. */
export const sourceRecordSchema = z.object({
  /** Identifies the record across imports. */
  key: z.string(),
  /** The file's name without its directory. */
  sourceName: z.string(),
  credit: creditSchema.nullable(),
  ...coordinatesSchema.shape,
  outline: outlineSchema.nullable(),
  /** Null also when the source has only a description, such as "Hockey Rink" or "Rink 1". */
  name: rinkFields.name.nullable(),
  alternateNames: rinkFields.alternateNames,
  enclosingPlace: z.object({ name: z.string(), isBuilding: z.boolean() }).nullable(),
  address: rinkFields.address,
  city: rinkFields.city.nullable(),
  region: rinkFields.region.nullable(),
  timeZone: rinkFields.timeZone.nullable(),
  surface: rinkFields.surface,
  setting: rinkFields.setting,
  access: rinkFields.access.nullable(),
  amenities: rinkFields.amenities,
  hours: rinkFields.hours,
  hoursNote: rinkFields.hoursNote,
  phone: rinkFields.phone,
  website: rinkFields.website,
});
export type SourceRecord = z.infer<typeof sourceRecordSchema>;

/** A record that states no setting is indoor when `--places` puts it inside a building. */
export function getRecordSetting({ setting, enclosingPlace }: SourceRecord): Setting | null {
  return setting ?? (enclosingPlace?.isBuilding ? 'indoor' : null);
}

/** The outcome of reading one row, feature or element. */
export type RowResult = { record: SourceRecord } | { skipReason: string };

/** In a JSON file, `rowNumber` is the position of the feature or element, from 1. */
export type SourceRow = RowResult & RowPosition;

export interface Source {
  /** The path as the operator gave it. */
  sourceFile: string;
  rows: SourceRow[];
}
