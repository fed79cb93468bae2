import type { SkippedRow } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { formatCount, formatNumber } from '@fresh-sheet/domain/text/countFormat';
import type { ImportTotals } from './importSessionFile';
import type { OccurrenceListing } from './listOccurrences';

const MAX_LISTED_ROW_COUNT = 20;

function formatSkippedRows(skippedRows: SkippedRow[]): string[] {
  if (skippedRows.length === 0) return [];
  const note = skippedRows.length > MAX_LISTED_ROW_COUNT ? ' (--json lists them all)' : '';
  return [
    `Skipped ${formatCount(skippedRows.length, 'row')}${note}:`,
    ...skippedRows
      .slice(0, MAX_LISTED_ROW_COUNT)
      .map(({ rowNumber, reason }) => `  Row ${rowNumber}: ${reason}`),
  ];
}

export function formatListing({ occurrences, skippedRows }: OccurrenceListing): string {
  return [
    ...occurrences.map(({ startsAt, endsAt, type, title }) =>
      [startsAt, endsAt, type, title].join('\t'),
    ),
    formatCount(occurrences.length, 'occurrence'),
    ...formatSkippedRows(skippedRows),
  ].join('\n');
}

export function formatTotals(totals: ImportTotals, isDryRun: boolean): string {
  const counts = [
    `${formatNumber(totals.addedCount)} added`,
    `${formatNumber(totals.changedCount)} changed`,
    `${formatNumber(totals.removedCount)} removed`,
    `${formatNumber(totals.unchangedCount)} unchanged`,
    `${formatNumber(totals.endedCount)} already ended`,
  ];
  return [
    `Sessions at ${formatCount(totals.rinkCount, 'rink')}: ${counts.join(', ')}`,
    ...formatSkippedRows(totals.skippedRows),
    ...(isDryRun ? ['Dry run: nothing was written.'] : []),
  ].join('\n');
}
