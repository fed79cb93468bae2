import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatCount, formatNumber } from '@fresh-sheet/domain/text/countFormat';
import type { SkippedRow } from './sources/collectRecords';
import type { SaveResult } from './storage/saveRecords';

export function formatSkippedRows(skippedRows: SkippedRow[]): string {
  return [
    ...skippedRows.map(
      ({ sourceFile, rowNumber, reason }) => `Skipped ${sourceFile} row ${rowNumber}: ${reason}`,
    ),
    `${formatCount(skippedRows.length, 'row')} skipped.`,
  ].join('\n');
}

export function formatSaveResult({ counts, duplicateRinks }: SaveResult): string {
  const totals = Object.entries(counts).map(
    ([outcome, count]) => `${formatNumber(count)} ${outcome}`,
  );
  return [
    ...duplicateRinks.map(
      (rink) => `Left out ${rink.name} (${formatTownName(rink)}): a user has already added it`,
    ),
    `Rinks: ${totals.join(', ')}.`,
  ].join('\n');
}
