import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  deleteReportContract,
  submitReportContract,
} from '@fresh-sheet/domain/reports/reportContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createUpdateTrigger, createWriteTrigger } from '../core/triggers';
import { syncRinkCondition } from '../summaries/syncRinkCondition';
import { deleteReport } from './deleteReport';
import { syncRinkReportPhotos } from './reportPhotos';
import { submitReport } from './submitReport';
import { syncReportDependents } from './syncReportDependents';

export function createReportFunctions(context: ServerContext): FunctionGroup {
  return {
    submitReport: createUserCallable(context, submitReportContract, submitReport),
    deleteReport: createUserCallable(context, deleteReportContract, deleteReport),
    syncReportDependents: createWriteTrigger(COLLECTIONS.reports, (change) =>
      syncReportDependents(context, change),
    ),
    syncRinkReportPhotos: createUpdateTrigger(COLLECTIONS.rinks, (change) =>
      syncRinkReportPhotos(context.db, change),
    ),
    syncRinkCondition: createUpdateTrigger(COLLECTIONS.rinks, (change) =>
      syncRinkCondition(context, change),
    ),
  };
}
