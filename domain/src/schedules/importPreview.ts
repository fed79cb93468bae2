import { formatNumber } from '../text/countFormat';
import type { ImportReport, SkippedRow, TitleType } from './scheduleImportContracts';
import type { Session } from './session';
import { listSessionDifferences } from './sessionDifferences';

const MAX_LISTED_ROW_COUNT = 20;

export const IMPORT_CATEGORIES = ['added', 'changed', 'removed', 'skipped'] as const;
export type ImportCategory = (typeof IMPORT_CATEGORIES)[number];

export interface PreviewSession {
  session: Session;
  /** What the import changes in it. Empty for a session that is added or removed. */
  differences: string[];
}

export interface SkippedRowGroup {
  reason: string;
  rowNumbers: number[];
}

export type PreviewItem = PreviewSession | SkippedRowGroup;

function buildChangedItem({ before, after }: ImportReport['changed'][number]): PreviewSession {
  const differences = listSessionDifferences(before, after);
  return {
    session: after,
    differences: differences.length > 0 ? differences : ['Some single dates differ'],
  };
}

/** The rarest reason comes first, so that other rinks' rows in a city's file bury no mistake. */
export function groupSkippedRows(rows: SkippedRow[]): SkippedRowGroup[] {
  const groupsByReason = new Map<string, SkippedRowGroup>();
  for (const { reason, rowNumber } of rows) {
    const group = groupsByReason.get(reason) ?? { reason, rowNumbers: [] };
    group.rowNumbers.push(rowNumber);
    groupsByReason.set(reason, group);
  }
  return [...groupsByReason.values()].sort(
    (first, second) => first.rowNumbers.length - second.rowNumbers.length,
  );
}

/** Returns "Row 7" or "Rows 7, 9". A long list ends like "and 120 more". */
export function formatRowNumbers(rowNumbers: number[]): string {
  const label = rowNumbers.length === 1 ? 'Row' : 'Rows';
  const listedText = `${label} ${rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ')}`;
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  return unlistedCount > 0 ? `${listedText} and ${formatNumber(unlistedCount)} more` : listedText;
}

export function groupPreviewItems(report: ImportReport): Record<ImportCategory, PreviewItem[]> {
  return {
    added: report.added.map((session) => ({ session, differences: [] })),
    changed: report.changed.map(buildChangedItem),
    removed: report.removed.map((session) => ({ session, differences: [] })),
    skipped: groupSkippedRows(report.skippedRows),
  };
}

/** Returns the titles whose type the importer could not infer and the manager has not chosen. */
export function listUntypedTitles(report: ImportReport, corrections: TitleType[]): TitleType[] {
  const correctedTitles = new Set(corrections.map(({ title }) => title));
  return report.titleTypes.filter(
    ({ title, type }) => type === 'other' && !correctedTitles.has(title),
  );
}
