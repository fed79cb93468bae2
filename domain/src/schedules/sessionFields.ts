import { z } from 'zod';
import { createPublicTextSchema } from '../fields/text';
import { MINUTES_PER_DAY } from '../time/durations';
import {
  listLocalDates,
  localDateSchema,
  minuteOfDaySchema,
  WEEKDAYS,
  weekdaySchema,
} from '../time/localDate';
import { isSessionDate } from './expandSessions';
import type { SessionDetails } from './session';
import { sessionTypeSchema } from './sessionType';

const SESSION_TEXT_MAX_LENGTHS = { title: 100, sheetName: 40, priceNote: 60, reason: 120 };

const MIN_DURATION_MINUTES = 5;
const MAX_AGE = 120;
const AGE_MESSAGE = `Enter an age from 0 to ${MAX_AGE}.`;

type OptionalTextSchema = z.ZodType<string | null, string | null | undefined>;

function createOptionalTextSchema(maxLength: number): z.ZodDefault<OptionalTextSchema> {
  const schema: OptionalTextSchema = createPublicTextSchema({ maxLength })
    .nullish()
    .transform((text) => text || null);
  return schema.default(null);
}

export const changeReasonSchema = createOptionalTextSchema(SESSION_TEXT_MAX_LENGTHS.reason);

export const sessionDateSchema = localDateSchema.refine((date) => date.startsWith('20'), {
  error: 'Choose a date from 2000 to 2099.',
  abort: true,
});

export const durationMinutesSchema = z
  .number()
  .int()
  .min(MIN_DURATION_MINUTES, `A session lasts at least ${MIN_DURATION_MINUTES} minutes.`)
  .max(MINUTES_PER_DAY, 'A session lasts at most 24 hours.');

const ageSchema = z
  .number(AGE_MESSAGE)
  .int(AGE_MESSAGE)
  .min(0, AGE_MESSAGE)
  .max(MAX_AGE, AGE_MESSAGE)
  .nullable()
  .default(null);

/** Gives equal sessions equal fields, so that saving one unchanged is seen as no change. */
function normalizeRepeat(details: SessionDetails): SessionDetails {
  if (!details.repeatWeekly) return { ...details, weekdays: [], endDate: null };
  return { ...details, weekdays: WEEKDAYS.filter((weekday) => details.weekdays.includes(weekday)) };
}

function hasAnyDate(details: SessionDetails): boolean {
  if (!details.repeatWeekly) return true;
  return listLocalDates(details.date, WEEKDAYS.length).some((date) => isSessionDate(details, date));
}

/** The rules for a session's fields, shared by the editor, its callable and the importer. */
export const sessionDetailsSchema = z
  .object({
    type: sessionTypeSchema,
    title: createPublicTextSchema({ minLength: 1, maxLength: SESSION_TEXT_MAX_LENGTHS.title }),
    sheetName: createOptionalTextSchema(SESSION_TEXT_MAX_LENGTHS.sheetName),
    minAge: ageSchema,
    maxAge: ageSchema,
    priceNote: createOptionalTextSchema(SESSION_TEXT_MAX_LENGTHS.priceNote),
    date: sessionDateSchema,
    startMinute: minuteOfDaySchema,
    durationMinutes: durationMinutesSchema,
    repeatWeekly: z.boolean(),
    weekdays: z.array(weekdaySchema).max(WEEKDAYS.length),
    endDate: sessionDateSchema.nullable().default(null),
  })
  .transform(normalizeRepeat)
  .refine(({ minAge, maxAge }) => minAge === null || maxAge === null || minAge <= maxAge, {
    path: ['maxAge'],
    error: "The oldest age can't be below the youngest.",
  })
  .refine(({ repeatWeekly, weekdays }) => !repeatWeekly || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
    abort: true,
  })
  .refine(hasAnyDate, { path: ['endDate'], error: 'The end date is before the first session.' });
