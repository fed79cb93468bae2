import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/durations';
import { localDateSchema, minuteOfDaySchema, weekdaySchema } from '../time/localDate';
import { sessionTypeSchema } from './sessionType';

/** Unique within one rink. It has no underscore, so `{rinkId}_{sessionId}` is unambiguous. */
export const sessionIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

const sessionTimeSchema = z.object({
  startMinute: minuteOfDaySchema,
  durationMinutes: z.number().int().min(1).max(MINUTES_PER_DAY),
});
export type SessionTime = z.infer<typeof sessionTimeSchema>;

/** How one date differs from the rest of its session. */
const sessionExceptionSchema = z.object({
  /** 'replaced' hides the date, because a calendar file overrode it with another session. */
  status: z.enum(['rescheduled', 'cancelled', 'replaced']),
  /** Null follows the session's own time. */
  time: sessionTimeSchema.nullable(),
  reason: z.string().nullable(),
  /** A later import replaces imported exceptions and keeps those that the manager made. */
  isImported: z.boolean(),
});
export type SessionException = z.infer<typeof sessionExceptionSchema>;

/** Dates and times are rink-local, so that a weekly repeat survives a clock change. */
export const sessionSchema = z.object({
  id: sessionIdSchema,
  type: sessionTypeSchema,
  title: z.string(),
  sheetName: z.string().nullable(),
  minAge: z.number().nullable(),
  maxAge: z.number().nullable(),
  priceNote: z.string().nullable(),
  /** The only date, or the date from which a weekly session repeats. */
  date: localDateSchema,
  ...sessionTimeSchema.shape,
  repeatWeekly: z.boolean(),
  weekdays: z.array(weekdaySchema),
  /** The last date of a weekly session, inclusive. Null repeats without end. */
  endDate: localDateSchema.nullable(),
  exceptions: z.record(localDateSchema, sessionExceptionSchema),
  /** Cancels every date. `exceptions` cancels single dates. */
  cancelled: z.boolean(),
  cancellationReason: z.string().nullable(),
  /** The hash of the file row that it was last imported from. Null when a manager added it. */
  importHash: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The fields that a manager or a file supplies. */
export type SessionDetails = Omit<
  Session,
  'id' | 'exceptions' | 'cancelled' | 'cancellationReason' | 'importHash'
>;

export function createSession(id: string, details: SessionDetails): Session {
  return {
    id,
    ...details,
    exceptions: {},
    cancelled: false,
    cancellationReason: null,
    importHash: null,
  };
}
