import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { sessionTypeSchema } from '@fresh-sheet/domain/schedules/sessionType';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { readSchedule } from './scheduleStore';

const FEED_PATH_PATTERN = /\/([^/]+)\.ics$/;
const CACHE_MAX_AGE_SECONDS = 900;

const typesParameterSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(sessionTypeSchema))
  .default([]);

/** Serves `GET /{rinkId}.ics?types=a,b` to calendar apps, which cannot sign in. */
export function createCalendarFunction({ db, clock }: ServerContext): HttpsFunction {
  return onRequest(async (request, response) => {
    const sessionTypes = typesParameterSchema.safeParse(request.query.types).data;
    if (!sessionTypes) {
      const message = `types must be a comma-separated list of ${sessionTypeSchema.options.join(', ')}`;
      response.status(400).type('text').send(message);
      return;
    }

    const rinkId = documentIdSchema.safeParse(FEED_PATH_PATTERN.exec(request.path)?.[1]).data;
    const rink = rinkId ? await readActiveRink(db, rinkId) : null;
    if (!rink) {
      response.status(404).type('text').send('This rink is not listed.');
      return;
    }

    const schedule = await readSchedule(db, rink.id);
    const { buildCalendarFeed } = await import('./buildCalendarFeed');
    response
      .type('text/calendar')
      .set('Cache-Control', `public, max-age=${CACHE_MAX_AGE_SECONDS}`)
      .set('X-Content-Type-Options', 'nosniff')
      .send(buildCalendarFeed({ rink, schedule, sessionTypes, now: clock.now() }));
  });
}
