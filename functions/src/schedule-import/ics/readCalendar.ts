import type { DateRange } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session, SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { VEvent } from 'node-ical';
import { groupBy } from '../../core/groupBy';
import { decodeText } from '../../tables/decodeText';
import { InputFileError } from '../../tables/inputFileError';
import { parseCancelledTitle } from '../cancelledTitle';
import {
  buildImportedException,
  cancelFileSession,
  convertRows,
  type FileSession,
  type ReadOptions,
  type ScheduleFile,
  validateDetails,
} from '../fileSession';
import { inferSessionType } from '../inferSessionType';
import { findAgeRange } from '../parseAgeRange';
import { isSheetName } from '../sheetNames';
import {
  findEventTitle,
  getPropertyText,
  type IcsEvent,
  parseEventBlock,
  splitEventBlocks,
} from './icsEvents';
import { getWeeklyRepeat, listRuleStarts } from './icsRepeat';
import { resolveInstant, resolveLocalDate } from './icsTime';

interface CalendarContext {
  timeZone: string;
  range: DateRange;
  /** The events with a RECURRENCE-ID, each of which replaces one date of its UID's series. */
  overridesByUid: Map<string, IcsEvent[]>;
}

function getLocalStart(
  instant: number,
  timeZone: string,
): Pick<SessionDetails, 'date' | 'startMinute'> {
  const { date, minuteOfDay } = getZonedTime(instant, timeZone);
  return { date, startMinute: minuteOfDay };
}

function readFirstOccurrence(event: VEvent, title: string, timeZone: string): SessionDetails {
  if (!title) throw new InputFileError('The title is missing.');
  const location = getPropertyText(event.location);
  const startsAt = resolveInstant(event.start);

  return validateDetails({
    type: inferSessionType(title),
    title,
    sheetName: isSheetName(location) ? location : null,
    priceNote: null,
    ...findAgeRange(title),
    ...getLocalStart(startsAt, timeZone),
    durationMinutes: (resolveInstant(event.end ?? event.start) - startsAt) / MINUTE_MS,
    repeatWeekly: false,
    weekdays: [],
    endDate: null,
  });
}

/** An EXDATE shows as cancelled, because deleting a date is how a calendar cancels it. */
function readExceptions(
  event: VEvent,
  { timeZone, overridesByUid }: CalendarContext,
): Session['exceptions'] {
  const exceptions: Session['exceptions'] = {};
  for (const value of Object.values(event.exdate ?? {})) {
    exceptions[resolveLocalDate(value, timeZone)] = buildImportedException('cancelled');
  }
  const overrides = overridesByUid.get(event.uid) ?? [];
  for (const value of overrides.flatMap((override) => override.event.recurrenceid ?? [])) {
    exceptions[resolveLocalDate(value, timeZone)] = buildImportedException('replaced');
  }
  return exceptions;
}

function convertEvent({ rowNumber, event }: IcsEvent, context: CalendarContext): FileSession[] {
  const { timeZone, range } = context;
  const { rrule, start, recurrenceid } = event;
  const summary = parseCancelledTitle(getPropertyText(event.summary));
  const isCancelled = summary.isCancelled || event.status === 'CANCELLED';
  const details = readFirstOccurrence(event, summary.title, timeZone);
  const session = { rowNumber, rinkName: null, hasOwnDate: true, details, exceptions: {} };
  if (!rrule || recurrenceid) {
    return [isCancelled ? cancelFileSession(session) : session];
  }
  if (isCancelled) return [];

  const exceptions = readExceptions(event, context);
  const repeat = getWeeklyRepeat(rrule, start, timeZone);
  if (repeat) {
    return [{ ...session, details: validateDetails({ ...details, ...repeat }), exceptions }];
  }

  return listRuleStarts(rrule, start, range).flatMap((startsAt) => {
    const datedSession = {
      ...session,
      details: { ...details, ...getLocalStart(startsAt, timeZone) },
    };
    const exception = exceptions[datedSession.details.date];
    if (exception?.status === 'replaced') return [];
    return exception ? cancelFileSession(datedSession) : datedSession;
  });
}

/** Reads an .ics schedule. Throws `InputFileError` when the whole file is faulty. */
export function readCalendar(bytes: Uint8Array, { getTimeZone, range }: ReadOptions): ScheduleFile {
  const timeZone = getTimeZone(null);
  const blocks = splitEventBlocks(decodeText(bytes));
  const events = convertRows(blocks, (block) => [parseEventBlock(block, timeZone)]);

  const overridesByUid = groupBy(events.items, ({ event }) =>
    event.recurrenceid ? [event.uid] : [],
  );
  const context = { timeZone, range, overridesByUid };
  const sessions = convertRows(events.items, (event) => convertEvent(event, context));
  const skippedRows = [...events.skippedRows, ...sessions.skippedRows];
  const unreadableRows = [
    ...events.failedRows.map(findEventTitle),
    ...sessions.failedRows.map(({ event }) => getPropertyText(event.summary)),
  ].map((title) => ({ title, rinkName: null }));
  return { sessions: sessions.items, skippedRows, unreadableRows };
}
