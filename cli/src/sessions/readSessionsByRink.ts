import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { SkippedRow } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { requireActiveRink } from '@fresh-sheet/functions/core/authorization';
import { groupBy } from '@fresh-sheet/functions/core/groupBy';
import {
  type ReadOptions,
  type ScheduleFile,
  skipSessions,
} from '@fresh-sheet/functions/schedule-import/fileSession';
import { getImportRange } from '@fresh-sheet/functions/schedule-import/readScheduleFile';
import { selectRinkSessions } from '@fresh-sheet/functions/schedule-import/selectRinkSessions';
import type { Firestore } from 'firebase-admin/firestore';
import { readSessionFile } from './readSessionFile';
import { createRinkFinder, type RinkFinder } from './rinkFinder';
import type { SessionOptions } from './sessionOptions';

interface SessionsByRink {
  rinkFiles: { rinkId: string; file: ScheduleFile }[];
  skippedRows: SkippedRow[];
}

type FileOptions = Omit<ReadOptions, 'getTimeZone'>;

async function readOneRink(rink: Rink, options: FileOptions): Promise<SessionsByRink> {
  const file = await readSessionFile({ ...options, getTimeZone: () => rink.timeZone });
  const rinkFile = selectRinkSessions(file, rink);
  return { rinkFiles: [{ rinkId: rink.id, file: rinkFile }], skippedRows: rinkFile.skippedRows };
}

async function readNamedRinks(findRink: RinkFinder, options: FileOptions): Promise<SessionsByRink> {
  const file = await readSessionFile({
    ...options,
    // A row without a known rink is skipped below, so its zone does not matter.
    getTimeZone: (rinkName) => findRink(rinkName)?.timeZone ?? 'UTC',
  });
  if (file.sessions.every((session) => session.rinkName === null)) {
    throw new Error(`${options.fileName} has no Rink column. Pass --rink ID.`);
  }

  function groupByRinkId<Row extends { rinkName: string | null }>(rows: Row[]): Map<string, Row[]> {
    return groupBy(rows, ({ rinkName }) => {
      const rink = findRink(rinkName);
      return rink ? [rink.id] : [];
    });
  }

  const unreadableRowsByRinkId = groupByRinkId(file.unreadableRows);
  const rinkFiles = [...groupByRinkId(file.sessions)].map(([rinkId, sessions]) => ({
    rinkId,
    file: { sessions, skippedRows: [], unreadableRows: unreadableRowsByRinkId.get(rinkId) ?? [] },
  }));
  const { skippedRows } = skipSessions(file, ({ rinkName }) => {
    if (!rinkName) return 'The rink is missing.';
    return findRink(rinkName) ? null : `No listed rink is named "${rinkName}".`;
  });
  return { rinkFiles, skippedRows };
}

/** Reads a file for `options.rink`, or else for the rinks that its Rink column names. */
export async function readSessionsByRink(
  db: Firestore,
  fileName: string,
  { rink: rinkId, near, dateOrder }: SessionOptions,
  now: number,
): Promise<SessionsByRink> {
  const fileOptions = { fileName, dateOrder, range: getImportRange(now) };
  if (rinkId) return readOneRink(await requireActiveRink(db, rinkId), fileOptions);
  return readNamedRinks(await createRinkFinder(db, near), fileOptions);
}
