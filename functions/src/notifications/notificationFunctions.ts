import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  registerDeviceContract,
  unregisterDeviceContract,
} from '@fresh-sheet/domain/notifications/notificationContracts';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createPublicCallable, createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { registerDevice, unregisterDevice } from './deviceTokens';
import { notifyFavorite, notifyReview } from './notifyManager';
import { notifyReport } from './notifyReport';
import { notifyScheduleChange } from './notifyScheduleChange';

/** The maximum for a trigger. The default of 60 is too short for a rink with many followers. */
const TRIGGER_TIMEOUT_SECONDS = 540;

function createTrigger(
  context: ServerContext,
  collectionId: string,
  handler: (context: ServerContext, documentId: string) => Promise<void>,
): FunctionGroup[string] {
  return onDocumentCreated(
    { document: `${collectionId}/{id}`, retry: true, timeoutSeconds: TRIGGER_TIMEOUT_SECONDS },
    ({ data: snapshot }) => snapshot && handler(context, snapshot.id),
  );
}

export function createNotificationFunctions(context: ServerContext): FunctionGroup {
  return {
    registerDevice: createUserCallable(context, registerDeviceContract, registerDevice),
    unregisterDevice: createPublicCallable(context, unregisterDeviceContract, unregisterDevice),
    notifyReport: createTrigger(context, COLLECTIONS.reports, notifyReport),
    notifyReview: createTrigger(context, COLLECTIONS.reviews, notifyReview),
    notifyFavorite: createTrigger(context, COLLECTIONS.favorites, notifyFavorite),
    notifyScheduleChange: createTrigger(context, COLLECTIONS.scheduleChanges, notifyScheduleChange),
  };
}
