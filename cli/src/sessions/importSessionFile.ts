import type {
  ImportReport,
  SkippedRow,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { commitImport, previewImport } from '@fresh-sheet/functions/schedule-import/importSchedule';
import type { Firestore } from 'firebase-admin/firestore';
import { mapConcurrently } from '../core/mapConcurrently';
import { readSessionsByRink } from './readSessionsByRink';
import type { SessionOptions } from './sessionOptions';

const CONCURRENT_RINK_COUNT = 10;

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
  const { rinkFiles, skippedRows } = await readSessionsByRink(db, fileName, options, now);
  if (rinkFiles.length === 0) {
    throw new Error(`${fileName} names no listed rink. Import the rinks first, or pass --rink ID.`);
  }

  function runForEachRink(runImport: typeof commitImport): Promise<ImportReport[]> {
    return mapConcurrently(rinkFiles, CONCURRENT_RINK_COUNT, ({ rinkId, file }) =>
      runImport(db, { rinkId, actorId: null, now }, file, { shouldKeepAbsent: options.keepAbsent }),
    );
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
