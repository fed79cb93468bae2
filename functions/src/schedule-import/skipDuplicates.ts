import { foldText } from '@fresh-sheet/domain/text/foldText';
import { memoize } from '../core/memoize';
import { type FileSession, type ScheduleFile, serializeSession, skipSessions } from './fileSession';

function describeOriginal({ rowNumber, tabName }: FileSession): string {
  return `It repeats row ${rowNumber}${tabName ? ` of "${tabName}"` : ''}.`;
}

/** Moves each session that repeats an earlier one into the skipped rows. */
export function skipDuplicates(file: ScheduleFile): ScheduleFile {
  const foldRinkName = memoize(foldText);
  const firstSessionsByStart = new Map<string, FileSession>();
  const originalsByContent = new Map<string, FileSession>();
  const serializeOnce = memoize(serializeSession);

  return skipSessions(file, (session) => {
    const { rinkName, hasOwnDate, details } = session;
    const startKey = `${foldRinkName(rinkName ?? '')}/${hasOwnDate && details.date}/${details.startMinute}`;
    // Most sessions are the only one of their rink and start, and need no full comparison.
    const firstSession = firstSessionsByStart.get(startKey);
    if (!firstSession) {
      firstSessionsByStart.set(startKey, session);
      return null;
    }

    const content = serializeSession(session);
    if (content === serializeOnce(firstSession)) return describeOriginal(firstSession);
    const original = originalsByContent.get(startKey + content);
    if (original) return describeOriginal(original);
    originalsByContent.set(startKey + content, session);
    return null;
  });
}
