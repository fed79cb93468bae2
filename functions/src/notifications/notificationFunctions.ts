import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  registerDeviceContract,
  unregisterDeviceContract,
} from '@fresh-sheet/domain/notifications/notificationContracts';
import { createPublicCallable, createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createCreationTrigger } from '../core/triggers';
import { registerDevice, unregisterDevice } from './deviceTokens';
import { notifyFavorite, notifyReview } from './notifyManager';
import { notifyReport } from './notifyReport';
import { notifyScheduleChange } from './notifyScheduleChange';

export function createNotificationFunctions(context: ServerContext): FunctionGroup {
  return {
    registerDevice: createUserCallable(context, registerDeviceContract, registerDevice),
    unregisterDevice: createPublicCallable(context, unregisterDeviceContract, unregisterDevice),
    notifyReport: createCreationTrigger(COLLECTIONS.reports, ({ id }) => notifyReport(context, id)),
    notifyReview: createCreationTrigger(COLLECTIONS.reviews, ({ id }) => notifyReview(context, id)),
    notifyFavorite: createCreationTrigger(COLLECTIONS.favorites, ({ id }) =>
      notifyFavorite(context, id),
    ),
    notifyScheduleChange: createCreationTrigger(COLLECTIONS.scheduleChanges, ({ id }) =>
      notifyScheduleChange(context, id),
    ),
  };
}
