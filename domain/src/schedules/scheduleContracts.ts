import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { minuteOfDaySchema } from '../time/localDate';
import { sessionIdSchema } from './session';
import {
  changeReasonSchema,
  durationMinutesSchema,
  sessionDateSchema,
  sessionDetailsSchema,
} from './sessionFields';

const sessionTargetSchema = z.object({ rinkId: documentIdSchema, sessionId: sessionIdSchema });
const dayTargetSchema = z.object({ rinkId: documentIdSchema, date: sessionDateSchema });

/** Adds a session or changes all its dates. The client makes a new `sessionId`, so a retry is safe. */
export const saveSessionContract = {
  name: 'saveSession',
  request: sessionTargetSchema.extend({
    details: sessionDetailsSchema,
    reason: changeReasonSchema,
  }),
  response: z.null(),
} satisfies CallableContract;

export const deleteSessionContract = {
  name: 'deleteSession',
  request: sessionTargetSchema,
  response: z.null(),
} satisfies CallableContract;

/** Changes the time of one date. Passing the session's own time undoes an earlier change. */
export const rescheduleOccurrenceContract = {
  name: 'rescheduleOccurrence',
  request: sessionTargetSchema.extend({
    date: sessionDateSchema,
    time: z.object({ startMinute: minuteOfDaySchema, durationMinutes: durationMinutesSchema }),
    reason: changeReasonSchema,
  }),
  response: z.null(),
} satisfies CallableContract;

/** Cancels one `date`, or without it the whole session. */
export const cancelSessionContract = {
  name: 'cancelSession',
  request: sessionTargetSchema.extend({
    date: sessionDateSchema.nullish(),
    reason: changeReasonSchema,
  }),
  response: z.null(),
} satisfies CallableContract;

/** Undoes the cancellation of one `date`, or without it that of the whole session. */
export const restoreSessionContract = {
  name: 'restoreSession',
  request: sessionTargetSchema.extend({ date: sessionDateSchema.nullish() }),
  response: z.null(),
} satisfies CallableContract;

/** Cancels every session on `date`. */
export const closeDayContract = {
  name: 'closeDay',
  request: dayTargetSchema.extend({ reason: changeReasonSchema }),
  response: z.null(),
} satisfies CallableContract;

/** Undoes every cancellation of `date` alone. Sessions cancelled as a whole stay cancelled. */
export const reopenDayContract = {
  name: 'reopenDay',
  request: dayTargetSchema,
  response: z.null(),
} satisfies CallableContract;
