import type { DateRange } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session, SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { DateWithTimeZone, VEvent } from 'node-ical';
import { decodeText } from '../../tables/decodeText';
import { InputFileError } from '../../tables/inputFileError';
import {
  buildImportedException,
  cancelFileSession,
  convertRows,
  type FileSession,
  filterSkippedRows,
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
  /** The RECURRENCE-ID values of each UID: the dates that another event of the file replaces. */
  replacedDatesByUid: Map<string, DateWithTimeZone[]>;
}

function groupReplacedDates(events: IcsEvent[]): CalendarContext['replacedDatesByUid'] {
  const datesByUid = new Map<string, DateWithTimeZone[]>();
  for (const { uid, recurrenceid } of events.map(({ event }) => event)) {
    if (recurrenceid) datesByUid.set(uid, [...(datesByUid.get(uid) ?? []), recurrenceid]);
  }
  return datesByUid;
}

function getLocalStart(
  instant: number,
  timeZone: string,
): Pick<SessionDetails, 'date' | 'startMinute'> {
  const { date, minuteOfDay } = getZonedTime(instant, timeZone);
  return { date, startMinute: minuteOfDay };
}

function readFirstOccurrence(event: VEvent, timeZone: string): SessionDetails {
  const title = getPropertyText(event.summary);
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
  { timeZone, replacedDatesByUid }: CalendarContext,
): Session['exceptions'] {
  const exceptions: Session['exceptions'] = {};
  for (const value of Object.values(event.exdate ?? {})) {
    exceptions[resolveLocalDate(value, timeZone)] = buildImportedException('cancelled');
  }
  for (const value of replacedDatesByUid.get(event.uid) ?? []) {
    exceptions[resolveLocalDate(value, timeZone)] = buildImportedException('replaced');
  }
  return exceptions;
}

function convertEvent({ rowNumber, event }: IcsEvent, context: CalendarContext): FileSession[] {
  const { timeZone, range } = context;
  const { rrule, start, status, recurrenceid } = event;
  const details = readFirstOccurrence(event, timeZone);
  const session = { rowNumber, rinkName: null, hasOwnDate: true, details, exceptions: {} };
  if (!rrule || recurrenceid)
    return [status === 'CANCELLED' ? cancelFileSession(session) : session];
  if (status === 'CANCELLED') return [];

  const exceptions = readExceptions(event, context);
  const repeat = getWeeklyRepeat(rrule, start, timeZone);
  if (repeat)
    return [{ ...session, details: validateDetails({ ...details, ...repeat }), exceptions }];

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

  const context = { timeZone, range, replacedDatesByUid: groupReplacedDates(events.items) };
  const sessions = convertRows(events.items, (event) => convertEvent(event, context));
  const skippedRows = [...events.skippedRows, ...sessions.skippedRows];
  const unreadableRows = filterSkippedRows(blocks, skippedRows).map((block) => ({
    title: findEventTitle(block),
    rinkName: null,
  }));
  return { sessions: sessions.items, skippedRows, unreadableRows };
}
