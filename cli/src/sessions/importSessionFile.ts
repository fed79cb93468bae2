import type {
  ImportReport,
  SkippedRow,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { commitImport, previewImport } from '@fresh-sheet/functions/schedule-import/importSchedule';
import type { Firestore } from 'firebase-admin/firestore';
import { readSessionsByRink } from './readSessionsByRink';
import type { SessionOptions } from './sessionOptions';

export interface ImportTotals {
  rinkCount: number;
  addedCount: number;
  changedCount: number;
  removedCount: number;
  unchangedCount: number;
  endedCount: number;
  skippedRows: SkippedRow[];
}

/** Imports a file with one transaction for each rink. */
export async function importSessionFile(
  db: Firestore,
  fileName: string,
  options: SessionOptions,
  now: number,
): Promise<ImportTotals> {
  const { filesByRink, skippedRows } = await readSessionsByRink(db, fileName, options, now);
  if (filesByRink.size === 0) {
    throw new Error(`${fileName} names no listed rink. Import the rinks first, or pass --rink ID.`);
  }

  async function runForEachRink(runImport: typeof commitImport): Promise<ImportReport[]> {
    const reports: ImportReport[] = [];
    for (const [rink, file] of filesByRink) {
      const target = { rinkId: rink.id, actorId: null, now };
      reports.push(await runImport(db, target, file, { shouldKeepAbsent: options.keepAbsent }));
    }
    return reports;
  }

  // A rink that is over a limit is refused here, before any rink is written.
  const previews = await runForEachRink(previewImport);
  const reports = options.dryRun ? previews : await runForEachRink(commitImport);

  function sumReports(getCount: (report: ImportReport) => number): number {
    return reports.reduce((sum, report) => sum + getCount(report), 0);
  }

  return {
    rinkCount: reports.length,
    addedCount: sumReports((report) => report.added.length),
    changedCount: sumReports((report) => report.changed.length),
    removedCount: sumReports((report) => report.removed.length),
    unchangedCount: sumReports((report) => report.unchangedCount),
    endedCount: sumReports((report) => report.endedCount),
    skippedRows,
  };
}
