import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  flagContentContract,
  flagRinkContract,
} from '@fresh-sheet/domain/moderation/flagContracts';
import {
  approveClaimContract,
  approveRinkContract,
  closeFlagsContract,
  correctRinkContract,
  findUsersContract,
  getHiddenPhotoContract,
  hideContentContract,
  hideRinkContract,
  reinstateUserContract,
  rejectClaimContract,
  rejectRinkContract,
  removeManagerContract,
  restoreContentContract,
  restoreRinkContract,
  suspendUserContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import { createModeratorCallable, createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createCreationTrigger } from '../core/triggers';
import { applyAuditEntry } from './applyAuditEntry';
import { approveClaim, rejectClaim, removeManager } from './claimDecisions';
import { hideContent, restoreContent } from './contentVisibility';
import { correctRink } from './correctRink';
import { findUsers } from './findUsers';
import { closeFlags } from './flagResolution';
import { flagContent, flagRink } from './flagSubmission';
import { getHiddenPhoto } from './getHiddenPhoto';
import { approveRink, rejectRink } from './rinkDecisions';
import { hideRink, restoreRink } from './rinkVisibility';
import { reinstateUser, suspendUser } from './userSuspension';

export function createModerationFunctions(context: ServerContext): FunctionGroup {
  return {
    flagContent: createUserCallable(context, flagContentContract, flagContent),
    flagRink: createUserCallable(context, flagRinkContract, flagRink),
    closeFlags: createModeratorCallable(context, closeFlagsContract, closeFlags),
    approveClaim: createModeratorCallable(context, approveClaimContract, approveClaim),
    rejectClaim: createModeratorCallable(context, rejectClaimContract, rejectClaim),
    removeManager: createModeratorCallable(context, removeManagerContract, removeManager),
    approveRink: createModeratorCallable(context, approveRinkContract, approveRink),
    rejectRink: createModeratorCallable(context, rejectRinkContract, rejectRink),
    correctRink: createModeratorCallable(context, correctRinkContract, correctRink),
    hideRink: createModeratorCallable(context, hideRinkContract, hideRink),
    restoreRink: createModeratorCallable(context, restoreRinkContract, restoreRink),
    hideContent: createModeratorCallable(context, hideContentContract, hideContent),
    restoreContent: createModeratorCallable(context, restoreContentContract, restoreContent),
    getHiddenPhoto: createModeratorCallable(context, getHiddenPhotoContract, getHiddenPhoto),
    findUsers: createModeratorCallable(context, findUsersContract, findUsers),
    suspendUser: createModeratorCallable(context, suspendUserContract, suspendUser),
    reinstateUser: createModeratorCallable(context, reinstateUserContract, reinstateUser),
    applyAuditEntry: createCreationTrigger(COLLECTIONS.auditLog, ({ id }) =>
      applyAuditEntry(context, id),
    ),
  };
}
