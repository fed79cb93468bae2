import type { ImportReport } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import type { Firestore } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { pruneSessions } from '../schedules/pruneSessions';
import { type EditTarget, editSchedule, readCurrentSessions } from '../schedules/scheduleStore';
import type { ScheduleFile } from './fileSession';
import { type ImportOptions, planImport } from './planImport';

/** Reports what `commitImport` would do, and writes nothing. */
export async function previewImport(
  db: Firestore,
  { rinkId, now }: EditTarget,
  file: ScheduleFile,
  options: ImportOptions,
): Promise<ImportReport> {
  const rink = await requireActiveRink(db, rinkId);
  const storedSessions = rink.hasSchedule ? await readCurrentSessions(db, rinkId) : [];
  const sessions = pruneSessions(storedSessions, rink.timeZone, now);
  return planImport({ rink, sessions, now }, file, options).report;
}

/** Applies all of `file` to one rink or none of it. */
export async function commitImport(
  db: Firestore,
  target: EditTarget,
  file: ScheduleFile,
  options: ImportOptions,
): Promise<ImportReport> {
  const plan = await editSchedule(db, target, (state) => planImport(state, file, options));
  return plan.report;
}
