import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { photoUrlSchema } from '@fresh-sheet/domain/photos/photoUrl';
import {
  deleteReportContract,
  submitReportContract,
} from '@fresh-sheet/domain/reports/reportContracts';
import {
  type Change,
  type DocumentSnapshot,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReportSummary } from '../summaries/reportSummary';
import { syncRinkCondition } from '../summaries/syncRinkCondition';
import { deleteReport } from './deleteReport';
import { submitReport } from './submitReport';
import { syncReportPhoto } from './syncReportPhoto';

async function syncReportDependents(
  { db, clock }: ServerContext,
  change: Change<DocumentSnapshot>,
): Promise<void> {
  const { before, after } = change;
  const photoUrl = photoUrlSchema.safeParse(before.get('photoUrl')).data;
  if (photoUrl && before.get('status') !== after.get('status')) {
    await syncReportPhoto(db, before.id, photoUrl);
  }

  const rinkId = getChangedRinkId(change);
  if (rinkId) await refreshReportSummary(db, rinkId, clock.now());
}

export function createReportFunctions(context: ServerContext): FunctionGroup {
  return {
    submitReport: createUserCallable(context, submitReportContract, submitReport),
    deleteReport: createUserCallable(context, deleteReportContract, deleteReport),
    syncReportDependents: onDocumentWritten(
      { document: `${COLLECTIONS.reports}/{reportId}`, retry: true },
      ({ data: change }) => change && syncReportDependents(context, change),
    ),
    syncRinkCondition: onDocumentUpdated(
      { document: `${COLLECTIONS.rinks}/{rinkId}`, retry: true },
      ({ data: change }) => change && syncRinkCondition(context, change),
    ),
  };
}
