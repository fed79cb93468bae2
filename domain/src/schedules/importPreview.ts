import type { ImportReport, SkippedRow, TitleType } from './scheduleImportContracts';
import type { Session } from './session';
import { listSessionDifferences } from './sessionDifferences';

export const IMPORT_CATEGORIES = ['added', 'changed', 'removed', 'skipped'] as const;
export type ImportCategory = (typeof IMPORT_CATEGORIES)[number];

export interface PreviewSession {
  session: Session;
  /** What the import changes in it. Empty for a session that is added or removed. */
  differences: string[];
}

export type PreviewItem = PreviewSession | SkippedRow;

function buildChangedItem({ before, after }: ImportReport['changed'][number]): PreviewSession {
  const differences = listSessionDifferences(before, after);
  return {
    session: after,
    differences: differences.length > 0 ? differences : ['Some single dates differ'],
  };
}

export function groupPreviewItems(report: ImportReport): Record<ImportCategory, PreviewItem[]> {
  return {
    added: report.added.map((session) => ({ session, differences: [] })),
    changed: report.changed.map(buildChangedItem),
    removed: report.removed.map((session) => ({ session, differences: [] })),
    skipped: report.skippedRows,
  };
}

/** Returns the titles whose type the importer could not infer and the manager has not chosen. */
export function listUntypedTitles(report: ImportReport, corrections: TitleType[]): TitleType[] {
  const correctedTitles = new Set(corrections.map(({ title }) => title));
  return report.titleTypes.filter(
    ({ title, type }) => type === 'other' && !correctedTitles.has(title),
  );
}
