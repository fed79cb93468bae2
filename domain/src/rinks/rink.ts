import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { coordinatesSchema } from '../geo/coordinates';
import { countrySchema, townNameSchema } from '../geo/town';
import { photoUrlSchema } from '../photos/photoUrl';
import { timeZoneSchema } from '../time/zonedTime';
import { weeklyHoursSchema } from './hours';
import { createHttpUrlSchema } from './website';

export const surfaceSchema = z.enum(['ice', 'roller']);
export type Surface = z.infer<typeof surfaceSchema>;

export const settingSchema = z.enum(['indoor', 'outdoor']);
export type Setting = z.infer<typeof settingSchema>;

export const accessSchema = z.enum(['public', 'private']);
export type Access = z.infer<typeof accessSchema>;

export const amenitySchema = z.enum([
  'lights',
  'boards',
  'nets',
  'skate_rental',
  'sharpening',
  'locker_rooms',
  'pro_shop',
  'parking',
  'food',
  'wheelchair_access',
]);
export type Amenity = z.infer<typeof amenitySchema>;

/** Where an imported rink came from. */
const rinkSourceSchema = z.object({
  /** Keys of the merged source records, such as "osm:way/42". A later import matches on them. */
  recordKeys: z.array(z.string()),
  credits: z.array(z.object({ text: z.string(), url: createHttpUrlSchema().nullable() })),
});

/** `rinks/{id}`. Null means unknown, never "none" or "closed". */
export const rinkSchema = z.object({
  id: documentIdSchema,
  name: z.string().min(1),
  alternateNames: z.array(z.string()),
  /** The street address without city and region. */
  address: z.string().nullable(),
  ...townNameSchema.shape,
  country: countrySchema,
  ...coordinatesSchema.shape,
  timeZone: timeZoneSchema,
  surface: surfaceSchema,
  setting: settingSchema.nullable(),
  access: accessSchema,
  amenities: z.array(amenitySchema),
  hours: weeklyHoursSchema.nullable(),
  /** What `hours` cannot express, such as a season. */
  hoursNote: z.string().nullable(),
  phone: z.e164().nullable(),
  website: createHttpUrlSchema().nullable(),
  photoUrls: z.array(photoUrlSchema),
  status: z.enum(['pending', 'active', 'hidden']),
  hasManager: z.boolean(),
  hasSchedule: z.boolean(),
  source: rinkSourceSchema.nullable(),
  /** Names of the fields that a manager or moderator set. An import never overwrites them. */
  editedFields: z.array(z.string()),
  /** The user who added it, for as long as it is pending. */
  createdBy: documentIdSchema.nullable(),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});
export type Rink = z.infer<typeof rinkSchema>;

/** The fields that describe a rink, as a user or an import supplies them. */
export type RinkDetails = Omit<
  Rink,
  | 'id'
  | 'photoUrls'
  | 'status'
  | 'hasManager'
  | 'hasSchedule'
  | 'editedFields'
  | 'createdBy'
  | 'createdAt'
  | 'updatedAt'
>;

export function buildNewRink(
  fields: RinkDetails & Pick<Rink, 'id' | 'status' | 'createdBy'>,
  now: number,
): Rink {
  return {
    ...fields,
    photoUrls: [],
    hasManager: false,
    hasSchedule: false,
    editedFields: [],
    createdAt: now,
    updatedAt: now,
  };
}
