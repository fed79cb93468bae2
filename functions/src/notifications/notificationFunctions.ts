import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  registerDeviceContract,
  unregisterDeviceContract,
} from '@fresh-sheet/domain/notifications/notificationContracts';
import { createPublicCallable, createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createCreationTrigger, createUpdateTrigger, createWriteTrigger } from '../core/triggers';
import { registerDevice, unregisterDevice } from './deviceTokens';
import { notifyFavorite, notifyReview } from './notifyManager';
import { notifyReport } from './notifyReport';
import { notifyScheduleChange } from './notifyScheduleChange';
import { requestRescanOnRinkChange } from './reminderRescans';
import { resetFollowerDueTime } from './reminderStates';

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
    resetFollowerDueTime: createWriteTrigger(COLLECTIONS.favorites, ({ after }) =>
      resetFollowerDueTime(context, after),
    ),
    requestReminderRescan: createUpdateTrigger(COLLECTIONS.rinks, (change) =>
      requestRescanOnRinkChange(context.db, change),
    ),
  };
}
