import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { sessionSchema } from './session';

export const MAX_SESSIONS_PER_RINK = 1000;
export const MAX_SCHEDULE_BYTES = 400 * 1024;

const sessionsJsonSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue('sessionsJson is not valid JSON');
      return z.NEVER;
    }
  })
  .pipe(z.array(sessionSchema));

/**
 * `schedules/{rinkId}`: a rink's current sessions. It exists only while there is one. They are
 * stored as JSON text, which Firestore neither indexes by field nor inflates on the wire.
 */
export const scheduleSchema = z
  .object({ rinkId: documentIdSchema, sessionsJson: sessionsJsonSchema, updatedAt: epochMsSchema })
  .transform(({ sessionsJson: sessions, ...fields }) => ({ ...fields, sessions }));
export type Schedule = z.output<typeof scheduleSchema>;
export type ScheduleDocument = z.input<typeof scheduleSchema>;
