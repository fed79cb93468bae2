import { createHash } from 'node:crypto';
import type { DateRange } from '@fresh-sheet/domain/schedules/expandSessions';
import type { DateOrder, SkippedRow } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import type {
  Session,
  SessionDetails,
  SessionException,
} from '@fresh-sheet/domain/schedules/session';
import { sessionDetailsSchema } from '@fresh-sheet/domain/schedules/sessionFields';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import { InputFileError } from '../tables/inputFileError';
import { describeSkippedRow, type RowPosition } from '../tables/rowPosition';

export const MAX_FILE_SESSION_COUNT = 100_000;
/** No field accepts text this long. Cutting it first bounds the time that patterns take. */
export const MAX_TEXT_LENGTH = 300;
const IMPORT_HASH_LENGTH = 12;

const FIELD_LABELS: Partial<Record<PropertyKey, string>> = {
  title: 'Title',
  sheetName: 'Sheet',
  priceNote: 'Price',
};

/** A session as one row or event of a file describes it. */
export interface FileSession extends RowPosition, Pick<Session, 'exceptions'> {
  rinkName: string | null;
  details: SessionDetails;
  /** False for a weekly row that has no first date, and so starts with `ReadOptions.range`. */
  hasOwnDate: boolean;
}

/** What is known of a skipped row that may stand for a session of an earlier import. */
interface UnreadableRow {
  title: string;
  rinkName: string | null;
}

export interface ScheduleFile {
  sessions: FileSession[];
  skippedRows: SkippedRow[];
  unreadableRows: UnreadableRow[];
}

export interface ReadOptions {
  fileName: string;
  dateOrder?: DateOrder | null;
  /** The dates to list for a repeat that no weekly session can express. */
  range: DateRange;
  /** Returns the zone of a row's rink, into which times of other zones are converted. */
  getTimeZone(rinkName: string | null): string;
}

export function buildImportedException(status: 'cancelled' | 'replaced'): SessionException {
  return { status, time: null, reason: null, isImported: true };
}

/** Applies the editor's rules to a row. Throws `InputFileError` for the first one that it breaks. */
export function validateDetails(details: SessionDetails): SessionDetails {
  const { data, error } = sessionDetailsSchema.safeParse(details);
  if (data) return data;
  const [issue] = error.issues;
  const label = FIELD_LABELS[issue?.path[0] ?? ''];
  throw new InputFileError(label ? `${label}: ${issue?.message}` : issue?.message);
}

/** Marks a single date as cancelled. A series that the file cancels as a whole is skipped. */
export function cancelFileSession(session: FileSession): FileSession {
  if (session.details.repeatWeekly) throw new InputFileError('The whole series is cancelled.');
  return {
    ...session,
    exceptions: { [session.details.date]: buildImportedException('cancelled') },
  };
}

function buildSkippedRow(row: RowPosition, reason: string): SkippedRow {
  return { rowNumber: row.rowNumber, reason: describeSkippedRow(row, reason) };
}

/** Converts each of `rows`. One whose conversion throws `InputFileError` becomes a skipped row. */
export function convertRows<Row extends RowPosition, Item>(
  rows: Row[],
  convertRow: (row: Row) => Item[],
): { items: Item[]; failedRows: Row[]; skippedRows: SkippedRow[] } {
  const failedRows: Row[] = [];
  const skippedRows: SkippedRow[] = [];
  const items: Item[] = [];
  for (const row of rows) {
    try {
      items.push(...convertRow(row));
    } catch (error) {
      if (!(error instanceof InputFileError)) throw error;
      failedRows.push(row);
      skippedRows.push(buildSkippedRow(row, error.message));
    }
    // A few bytes of repeat rule can stand for hundreds of sessions.
    if (items.length > MAX_FILE_SESSION_COUNT) {
      throw new InputFileError(
        `This file has more than ${formatNumber(MAX_FILE_SESSION_COUNT)} sessions. Split it into smaller files.`,
      );
    }
  }
  return { items, failedRows, skippedRows };
}

/** Returns text that is equal for rows that say the same, on whichever day they are read. */
export function serializeSession({ details, exceptions, hasOwnDate }: FileSession): string {
  return JSON.stringify({ ...details, date: hasOwnDate && details.date, exceptions });
}

export function getImportHash(session: FileSession): string {
  const hash = createHash('sha256').update(serializeSession(session));
  return hash.digest('base64url').slice(0, IMPORT_HASH_LENGTH);
}

/** Moves each session for which `getReason` returns a sentence into the skipped rows. */
export function skipSessions(
  file: ScheduleFile,
  getReason: (session: FileSession) => string | null,
): ScheduleFile {
  const sessions: FileSession[] = [];
  const skippedRows = [...file.skippedRows];
  for (const session of file.sessions) {
    const reason = getReason(session);
    if (reason) skippedRows.push(buildSkippedRow(session, reason));
    else sessions.push(session);
  }
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { ...file, sessions, skippedRows };
}
