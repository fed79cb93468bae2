import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { SkippedRow } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { requireActiveRink } from '@fresh-sheet/functions/core/authorization';
import { readActiveRinks } from '@fresh-sheet/functions/rinks/activeRinks';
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
  filesByRink: Map<Rink, ScheduleFile>;
  skippedRows: SkippedRow[];
}

type FileOptions = Omit<ReadOptions, 'getTimeZone'>;

async function readOneRink(rink: Rink, options: FileOptions): Promise<SessionsByRink> {
  const file = await readSessionFile({ ...options, getTimeZone: () => rink.timeZone });
  const rinkFile = selectRinkSessions(file, rink);
  return { filesByRink: new Map([[rink, rinkFile]]), skippedRows: rinkFile.skippedRows };
}

async function readNamedRinks(findRink: RinkFinder, options: FileOptions): Promise<SessionsByRink> {
  const file = await readSessionFile({
    ...options,
    // A row without a known rink is skipped below, so its zone does not matter.
    getTimeZone: (rinkName) => findRink(rinkName ?? '')?.timeZone ?? 'UTC',
  });
  if (file.sessions.every((session) => session.rinkName === null)) {
    throw new Error(`${options.fileName} has no Rink column. Pass --rink ID.`);
  }

  const filesByRink = new Map<Rink, ScheduleFile>();
  for (const session of file.sessions) {
    const rink = findRink(session.rinkName ?? '');
    if (!rink) continue;
    const rinkFile = filesByRink.get(rink) ?? {
      sessions: [],
      skippedRows: [],
      unreadableRows: file.unreadableRows.filter((row) => findRink(row.rinkName ?? '') === rink),
    };
    rinkFile.sessions.push(session);
    filesByRink.set(rink, rinkFile);
  }
  const { skippedRows } = skipSessions(file, ({ rinkName }) => {
    if (!rinkName) return 'The rink is missing.';
    return findRink(rinkName) ? null : `No listed rink is named "${rinkName}".`;
  });
  return { filesByRink, skippedRows };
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
  return readNamedRinks(createRinkFinder(await readActiveRinks(db), near), fileOptions);
}
