import { z } from 'zod';
import { phoneNumberSchema } from '../fields/phoneNumber';
import { createPublicTextSchema, removeLoneSurrogates } from '../fields/text';
import { coordinatesSchema } from '../geo/coordinates';
import { WEEKDAYS } from '../time/localDate';
import { WEEKDAY_LABELS } from '../time/timeFormat';
import { timeZoneSchema } from '../time/zonedTime';
import { weeklyHoursSchema } from './hours';
import { hasOverlappingIntervals } from './hoursEditing';
import { accessSchema, amenitySchema, settingSchema, surfaceSchema } from './rink';
import { rinkAddressFormSchema } from './rinkContracts';
import { createHttpUrlSchema } from './website';

export const HOURS_NOTE_MAX_LENGTH = 200;
const CITY_MAX_LENGTH = 80;
const WEBSITE_MAX_LENGTH = 500;
const INVALID_WEBSITE_MESSAGE = 'Enter a web address, like lakeviewarena.ca.';

/** Returns a schema that reads null and blank text as unknown, and other text with `schema`. */
function createClearableSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

/** Accepts an address with or without its scheme. An "@" before the path would disguise the host. */
const websiteSchema = z
  .string()
  .max(WEBSITE_MAX_LENGTH, INVALID_WEBSITE_MESSAGE)
  .overwrite(removeLoneSurrogates)
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .refine((url) => /^https?:\/\/[^\s/@]+(\/\S*)?$/i.test(url), INVALID_WEBSITE_MESSAGE)
  .pipe(createHttpUrlSchema(INVALID_WEBSITE_MESSAGE));

const hoursSchema = weeklyHoursSchema.superRefine((hours, context) => {
  const weekday = WEEKDAYS.find((day) => hasOverlappingIntervals(hours[day]));
  if (weekday) context.addIssue(`Some of ${WEEKDAY_LABELS[weekday].long}'s hours overlap.`);
});

/** The fields of a rink that its manager or a moderator can set. Forms `pick` theirs from it. */
export const editableRinkSchema = z.object({
  name: rinkAddressFormSchema.shape.name,
  address: createClearableSchema(rinkAddressFormSchema.shape.address),
  city: createPublicTextSchema({ minLength: 1, maxLength: CITY_MAX_LENGTH }),
  location: coordinatesSchema,
  timeZone: timeZoneSchema,
  surface: surfaceSchema,
  setting: settingSchema.nullable(),
  access: accessSchema,
  amenities: z
    .array(amenitySchema)
    .max(amenitySchema.options.length)
    .transform((amenities) => amenitySchema.options.filter((option) => amenities.includes(option))),
  hours: hoursSchema.nullable(),
  hoursNote: createClearableSchema(createPublicTextSchema({ maxLength: HOURS_NOTE_MAX_LENGTH })),
  phone: createClearableSchema(phoneNumberSchema),
  website: createClearableSchema(websiteSchema),
});

/** An absent field keeps its value. Leave its key out, since a callable sends undefined as null. */
export const rinkEditSchema = editableRinkSchema.partial();
export type RinkEdit = z.output<typeof rinkEditSchema>;
