import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { InputFileError } from '../tables/inputFileError';
import { type FileSession, type ScheduleFile, skipSessions } from './fileSession';
import { isSheetName } from './sheetNames';

/** A facility's own export often calls its sheets "Rink 1" and "Rink 2", in a Rink column. */
function moveSheetName(session: FileSession): FileSession {
  const { rinkName, details } = session;
  if (!rinkName || !isSheetName(rinkName)) return session;
  return {
    ...session,
    rinkName: null,
    details: { ...details, sheetName: details.sheetName ?? rinkName },
  };
}

/**
 * Returns the part of `file` that is for `rink`. A file that names at most one rink is taken
 * whole, however it spells the name. Throws `InputFileError` when it names only other rinks.
 */
export function selectRinkSessions(
  file: ScheduleFile,
  rink: Pick<Rink, 'name' | 'alternateNames'>,
): ScheduleFile {
  const sessions = file.sessions.map(moveSheetName);
  const fileRinkNames = new Set(
    sessions.flatMap(({ rinkName }) => (rinkName ? foldText(rinkName) : [])),
  );
  if (fileRinkNames.size <= 1) return { ...file, sessions };

  const ownNames = [rink.name, ...rink.alternateNames].map(foldText);
  if (!ownNames.some((name) => fileRinkNames.has(name))) {
    throw new InputFileError(
      `This file names ${fileRinkNames.size} rinks, but not ${rink.name}. If those are its sheets, call that column "Sheet".`,
    );
  }
  return skipSessions({ ...file, sessions }, ({ rinkName }) =>
    rinkName && !ownNames.includes(foldText(rinkName)) ? `It is for ${rinkName}.` : null,
  );
}
