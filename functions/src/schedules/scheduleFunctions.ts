import {
  cancelSessionContract,
  closeDayContract,
  deleteSessionContract,
  reopenDayContract,
  rescheduleOccurrenceContract,
  restoreSessionContract,
  saveSessionContract,
} from '@fresh-sheet/domain/schedules/scheduleContracts';
import {
  commitScheduleImportContract,
  previewScheduleImportContract,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { createManagerCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createImportHandler } from '../schedule-import/importHandler';
import { commitImport, previewImport } from '../schedule-import/importSchedule';
import { createCalendarFunction } from './calendarFunction';
import { cancelSession, closeDay, reopenDay, restoreSession } from './cancellationEdits';
import { createEditHandler } from './editHandler';
import { deleteSession, rescheduleOccurrence, saveSession } from './sessionEdits';

export function createScheduleFunctions(context: ServerContext): FunctionGroup {
  return {
    saveSession: createManagerCallable(
      context,
      saveSessionContract,
      createEditHandler(saveSession),
    ),
    deleteSession: createManagerCallable(
      context,
      deleteSessionContract,
      createEditHandler(deleteSession),
    ),
    rescheduleOccurrence: createManagerCallable(
      context,
      rescheduleOccurrenceContract,
      createEditHandler(rescheduleOccurrence),
    ),
    cancelSession: createManagerCallable(
      context,
      cancelSessionContract,
      createEditHandler(cancelSession),
    ),
    restoreSession: createManagerCallable(
      context,
      restoreSessionContract,
      createEditHandler(restoreSession),
    ),
    closeDay: createManagerCallable(context, closeDayContract, createEditHandler(closeDay)),
    reopenDay: createManagerCallable(context, reopenDayContract, createEditHandler(reopenDay)),
    previewScheduleImport: createManagerCallable(
      context,
      previewScheduleImportContract,
      createImportHandler(previewImport),
    ),
    commitScheduleImport: createManagerCallable(
      context,
      commitScheduleImportContract,
      createImportHandler(commitImport),
    ),
    calendar: createCalendarFunction(context),
  };
}
