import { expandSessions } from '@fresh-sheet/domain/schedules/expandSessions';
import type { SkippedRow } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { createSession } from '@fresh-sheet/domain/schedules/session';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { addLocalDays } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { readSessionFile } from './readSessionFile';
import type { SessionOptions } from './sessionOptions';

const DEFAULT_DAY_COUNT = 28;

export interface OccurrenceListing {
  occurrences: { title: string; type: SessionType; startsAt: string; endsAt: string }[];
  skippedRows: SkippedRow[];
}

/** Lists what a file schedules from `options.from` to `options.to`, without cancelled dates. */
export async function listOccurrences(
  fileName: string,
  timeZone: string,
  options: SessionOptions,
  now: number,
): Promise<OccurrenceListing> {
  const fromDate = options.from ?? getZonedTime(now, timeZone).date;
  const toDate = options.to ?? addLocalDays(fromDate, DEFAULT_DAY_COUNT - 1);
  if (toDate < fromDate) throw new Error(`--to ${toDate} is before --from ${fromDate}`);

  const range = { fromDate, toDate };
  const { dateOrder } = options;
  const file = await readSessionFile({ fileName, dateOrder, range, getTimeZone: () => timeZone });
  const sessions = file.sessions.map(({ details, exceptions }, index) => ({
    ...createSession(String(index), details),
    exceptions,
  }));

  const occurrences = expandSessions(sessions, timeZone, range)
    .filter((occurrence) => !occurrence.isCancelled)
    .map(({ session, startsAt, endsAt }) => ({
      title: session.title,
      type: session.type,
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(endsAt).toISOString(),
    }));
  return { occurrences, skippedRows: file.skippedRows };
}
