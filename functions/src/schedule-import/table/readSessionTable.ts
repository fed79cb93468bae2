import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { readTable, type TableRow } from '../../tables/readTable';
import { parseCancelledTitle } from '../cancelledTitle';
import {
  cancelFileSession,
  convertRows,
  type FileSession,
  MAX_FILE_SESSION_COUNT,
  MAX_TEXT_LENGTH,
  type ReadOptions,
  type ScheduleFile,
} from '../fileSession';
import { isSheetName } from '../sheetNames';
import { detectDateOrder } from './detectDateOrder';
import { createDateParser } from './parseDate';
import { createDetailsReader } from './readDetails';
import { SESSION_COLUMNS, type SessionCells, type SessionField } from './sessionColumns';
import { splitDateTimes } from './splitDateTimes';

/** What people and spreadsheets write for "no value". */
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|nan|null|#[\w/]+[!?])$/i;

/** Drops placeholders and bounds the length. NFKC turns full-width digits into plain ones. */
function cleanCells(cells: SessionCells, fields: SessionField[]): SessionCells {
  const cleanedCells = { ...cells };
  for (const field of fields) {
    const text = cells[field];
    if (!text) continue;
    cleanedCells[field] = PLACEHOLDER_PATTERN.test(text)
      ? undefined
      : text.slice(0, MAX_TEXT_LENGTH).normalize(field === 'title' ? 'NFC' : 'NFKC');
  }
  return cleanedCells;
}

/** A facility often keeps a tab for each sheet of ice: "Rink A", "Rink B". */
function addTabSheet(cells: SessionCells, tabName?: string): SessionCells {
  return tabName && isSheetName(tabName) ? { sheet: tabName, ...cells } : cells;
}

function moveCancellationMark(cells: SessionCells): SessionCells {
  const { title, isCancelled } = parseCancelledTitle(cells.title ?? '');
  return isCancelled ? { ...cells, title, status: 'cancelled' } : cells;
}

function isCancelledRow({ status = '', cancelled = '' }: SessionCells): boolean {
  return /^(cancel|annul)/i.test(status) || /^(cancel|annul|y|oui|true|x|1)/i.test(cancelled);
}

function buildSession(
  { rowNumber, tabName, cells }: TableRow<SessionField>,
  details: SessionDetails,
): FileSession {
  const session: FileSession = {
    rowNumber,
    tabName,
    rinkName: cells.rink ?? null,
    hasOwnDate: Boolean(cells.date ?? cells.startDate),
    exceptions: {},
    details,
  };
  return isCancelledRow(cells) ? cancelFileSession(session) : session;
}

/** Reads a CSV or .xlsx schedule. Rejects with `InputFileError` when the whole file is faulty. */
export async function readSessionTable(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ScheduleFile> {
  const { fileName, getTimeZone, range } = options;
  const table = await readTable(bytes, {
    fileName,
    columns: SESSION_COLUMNS,
    maxRowCount: MAX_FILE_SESSION_COUNT,
  });
  const fields = [...new Set<SessionField>([...table.fields, 'sheet'])];
  const rows = table.rows.map(({ rowNumber, tabName, cells: rawCells }) => {
    const cells = moveCancellationMark(cleanCells(addTabSheet(rawCells, tabName), fields));
    return { rowNumber, tabName, cells: splitDateTimes(cells, getTimeZone(cells.rink ?? null)) };
  });

  const today = range.fromDate;
  const dateOrder = options.dateOrder ?? detectDateOrder(rows, today);
  const readDetails = createDetailsReader(fields, createDateParser({ dateOrder, today }), today);
  const { items, failedRows, skippedRows } = convertRows(rows, (row) => [
    buildSession(row, readDetails(row.cells)),
  ]);
  const unreadableRows = failedRows
    .filter(({ cells }) => !isCancelledRow(cells))
    .map(({ cells }) => ({ title: cells.title ?? '', rinkName: cells.rink ?? null }));
  return { sessions: items, skippedRows, unreadableRows };
}
