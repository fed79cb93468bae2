import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type {
  ImportReport,
  TitleType,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { createSession, type Session } from '@fresh-sheet/domain/schedules/session';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { pruneExceptions, pruneSessions } from '../schedules/pruneSessions';
import type { EditResult, ScheduleState } from '../schedules/scheduleEdit';
import { checkScheduleLimits } from '../schedules/scheduleLimits';
import { upsertSessions } from '../schedules/sessionUpdates';
import { announceImport } from './announceImport';
import { type FileSession, getImportHash, type ScheduleFile } from './fileSession';
import { matchSessions } from './matchSessions';

const SESSION_ID_BYTE_COUNT = 6;

export interface ImportOptions {
  typeCorrections?: TitleType[] | null;
  shouldKeepAbsent?: boolean | null;
}

interface ImportPlan extends EditResult {
  report: ImportReport;
}

function createImportedSession(
  fileSession: FileSession,
  storedTypes: Map<string, SessionType>,
): Session {
  const { title, type } = fileSession.details;
  return {
    ...createSession(randomBytes(SESSION_ID_BYTE_COUNT).toString('hex'), fileSession.details),
    // A title that names no type keeps the one that the manager gave it before.
    type: type === 'other' ? (storedTypes.get(title) ?? type) : type,
    exceptions: fileSession.exceptions,
    importHash: getImportHash(fileSession),
  };
}

/**
 * A row that is as it was at the last import leaves the manager's edits alone. A changed row
 * replaces the details, and keeps what the manager cancelled or rescheduled.
 */
function mergeSession(stored: Session, imported: Session): Session {
  if (stored.importHash === imported.importHash) return stored;
  const { id, cancelled, cancellationReason } = stored;
  const managerEntries = Object.entries(stored.exceptions).filter(
    ([, { isImported }]) => !isImported,
  );
  const exceptions = { ...Object.fromEntries(managerEntries), ...imported.exceptions };
  return { ...imported, id, cancelled, cancellationReason, exceptions };
}

function mapTypesByTitle(items: TitleType[]): Map<string, SessionType> {
  return new Map(items.map(({ title, type }) => [title, type]));
}

function compareStarts(first: Session, second: Session): number {
  return first.date.localeCompare(second.date) || first.startMinute - second.startMinute;
}

/** Works out the schedule that importing `file` gives. Throws a refusal when it is over a limit. */
export function planImport(
  { rink, sessions: storedSessions, now }: ScheduleState,
  file: ScheduleFile,
  { typeCorrections, shouldKeepAbsent }: ImportOptions = {},
): ImportPlan {
  const storedTypes = mapTypesByTitle(storedSessions);
  const importedSessions = file.sessions.map((session) =>
    createImportedSession(session, storedTypes),
  );
  const fileSessions = pruneSessions(importedSessions, rink.timeZone, now);
  const matches = matchSessions(fileSessions, storedSessions);
  const correctedTypes = mapTypesByTitle(typeCorrections ?? []);

  const updates = fileSessions.map((imported) => {
    const before = matches.get(imported);
    const merged = before ? mergeSession(before, imported) : imported;
    const type = correctedTypes.get(merged.title) ?? merged.type;
    return { before, after: pruneExceptions({ ...merged, type }, rink.timeZone, now) };
  });
  const updatedSessions = updates.map(({ after }) => after);
  const added = updates.flatMap(({ before, after }) => (before ? [] : after));
  const changed = updates.flatMap(({ before, after }) =>
    before && !isDeepStrictEqual(before, after) ? { before, after } : [],
  );

  const matchedSessions = new Set(matches.values());
  // A file that is wholly in the past says nothing about the current sessions.
  const shouldRemoveAbsent = !shouldKeepAbsent && fileSessions.length > 0;
  const unreadableTitles = new Set(file.unreadableRows.map(({ title }) => foldText(title)));

  function isRemoved(session: Session): boolean {
    // Its row may still be in the file, with a typing error.
    if (unreadableTitles.has(foldText(session.title))) return false;
    return shouldRemoveAbsent && session.importHash !== null && !matchedSessions.has(session);
  }

  const keptSessions = storedSessions.filter((session) => !isRemoved(session));
  const sessions = upsertSessions(keptSessions, updatedSessions);
  checkScheduleLimits(rink.id, sessions);

  const report: ImportReport = {
    added,
    changed,
    removed: storedSessions.filter(isRemoved).sort(compareStarts),
    unchangedCount: matches.size - changed.length,
    endedCount: file.sessions.length - fileSessions.length,
    titleTypes: [...mapTypesByTitle(updatedSessions)].map(([title, type]) => ({ title, type })),
    skippedRows: file.skippedRows,
  };
  return { sessions, announcement: announceImport(report), report };
}
