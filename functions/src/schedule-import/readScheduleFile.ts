import type { DateRange } from '@fresh-sheet/domain/schedules/expandSessions';
import {
  IMPORT_FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { addLocalDays, getUtcDate } from '@fresh-sheet/domain/time/localDate';
import { InputFileError } from '../tables/inputFileError';
import type { ReadOptions, ScheduleFile } from './fileSession';
import { skipDuplicates } from './skipDuplicates';

const IMPORT_DAY_COUNT = 183;

/** Returns the dates that an import at `now` lists. It starts no later than today in any zone. */
export function getImportRange(now: number): DateRange {
  const fromDate = addLocalDays(getUtcDate(now), -1);
  return { fromDate, toDate: addLocalDays(fromDate, IMPORT_DAY_COUNT) };
}

/** Loads each parser on first use, to keep it out of every other function's cold start. */
async function readByFormat(bytes: Uint8Array, options: ReadOptions): Promise<ScheduleFile> {
  if (/\.(ics|ical)$/i.test(options.fileName)) {
    const { readCalendar } = await import('./ics/readCalendar');
    return readCalendar(bytes, options);
  }
  const { readSessionTable } = await import('./table/readSessionTable');
  return readSessionTable(bytes, options);
}

/**
 * Reads an .ics, CSV or .xlsx schedule. Rejects with `InputFileError` when it has no readable
 * session, as importing it would remove everything that was imported before.
 */
export async function readScheduleFile(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ScheduleFile> {
  if (bytes.length > MAX_IMPORT_FILE_BYTES) throw new InputFileError(IMPORT_FILE_TOO_LARGE_MESSAGE);

  const file = skipDuplicates(await readByFormat(bytes, options));
  if (file.sessions.length > 0) return file;

  const [skippedRow] = file.skippedRows;
  const cause = skippedRow ? ` Row ${skippedRow.rowNumber}: ${skippedRow.reason}` : '';
  throw new InputFileError(`This file has no sessions that we can read.${cause}`);
}
