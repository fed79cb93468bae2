import {
  type DateOrder,
  dateOrderSchema,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { getWeekday, type LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { TableRow } from '../../tables/readTable';
import { DateOrderError } from '../dateOrderError';
import { createDateParser, type DateParser, isOrderDependent } from './parseDate';
import { parseWeekdays } from './parseWeekdays';
import type { SessionField } from './sessionColumns';

interface DateCell {
  rowNumber: number;
  text: string;
  /** The weekday that the row gives for this date, in its own column or before the numbers. */
  weekdayText?: string;
}

function hasOrderDependentDate({ cells }: TableRow<SessionField>): boolean {
  return [cells.date, cells.startDate, cells.endDate].some(
    (text) => text && isOrderDependent(text),
  );
}

function listOrderDependentCells({ rowNumber, cells }: TableRow<SessionField>): DateCell[] {
  const weekdayText = cells.endDate ? undefined : (cells.weekdays ?? cells.date?.split(/\d/)[0]);
  return [
    { text: cells.date, weekdayText },
    { text: cells.startDate },
    { text: cells.endDate },
  ].flatMap(({ text, ...cell }) =>
    text && isOrderDependent(text) ? [{ rowNumber, text, ...cell }] : [],
  );
}

/** Returns null when the date does not exist in this order, or contradicts its weekday. */
function readDateCell({ text, weekdayText }: DateCell, parseDate: DateParser): LocalDate | null {
  const date = parseDate(text);
  const weekdays = weekdayText ? parseWeekdays(weekdayText) : null;
  return date && (weekdays?.length !== 1 || weekdays[0] === getWeekday(date)) ? date : null;
}

/** Returns the order of day and month in `rows`. Throws `DateOrderError` rather than guess. */
export function detectDateOrder(rows: TableRow<SessionField>[], today: LocalDate): DateOrder {
  const parsers = dateOrderSchema.options.map((dateOrder) =>
    createDateParser({ dateOrder, today }),
  );
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: DateCell | undefined;

  for (const cell of rows.filter(hasOrderDependentDate).flatMap(listOrderDependentCells)) {
    const [monthFirstDate, dayFirstDate] = parsers.map((parser) => readDateCell(cell, parser));
    if (monthFirstDate === dayFirstDate) continue;
    if (monthFirstDate && dayFirstDate) ambiguousCell ??= cell;
    else provenOrders.add(monthFirstDate ? 'month-first' : 'day-first');
  }

  const [dateOrder = 'month-first'] = provenOrders;
  if (!ambiguousCell || provenOrders.size === 1) return dateOrder;
  throw new DateOrderError(
    `The day and month of "${ambiguousCell.text}" in row ${ambiguousCell.rowNumber} could be swapped. Choose which comes first.`,
  );
}
