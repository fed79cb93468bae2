import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatCount, formatNumber } from '@fresh-sheet/domain/text/countFormat';
import type { ImportedRink } from './merging/buildImportedRink';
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

function formatRink(rink: ImportedRink): string {
  return `${rink.name} (${rink.address ?? 'no address'}, ${formatTownName(rink)})`;
}

export function formatSaveResult({ counts, omittedRinks, duplicateGroups }: SaveResult): string {
  const totals = Object.entries(counts).map(
    ([outcome, count]) => `${formatNumber(count)} ${outcome}`,
  );
  return [
    ...omittedRinks.map((rink) => `Left out ${formatRink(rink)}: a user has already added it`),
    ...duplicateGroups.map(
      (group) => `Likely duplicates, for a moderator: ${group.map(formatRink).join(' and ')}`,
    ),
    `Rinks: ${totals.join(', ')}.`,
  ].join('\n');
}
