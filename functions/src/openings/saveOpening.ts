import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { buildOpening } from '@fresh-sheet/domain/openings/buildOpening';
import type { saveOpeningContract } from '@fresh-sheet/domain/openings/openingContracts';
import { applyEdit } from '@fresh-sheet/domain/openings/openingTransitions';
import { getStartTimeErrorCode } from '@fresh-sheet/domain/openings/startTime';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { requireActiveRink, requireActiveUser } from '../core/authorization';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { writeGameContactMethods } from './openingContacts';
import {
  getOpeningReference,
  readOpeningState,
  requirePoster,
  writeTransition,
} from './openingStore';

const POST_LIMIT: RateLimit = {
  name: 'openingPosts',
  maxCount: 10,
  windowMs: DAY_MS,
  errorCode: 'opening_limit_reached',
};

/** An edit can notify other players, so unlimited edits would defeat `POST_LIMIT`. */
const EDIT_LIMIT: RateLimit = { name: 'openingEdits', maxCount: 20, windowMs: DAY_MS };

type SaveOpeningRequest = CallableRequest<typeof saveOpeningContract>;

function checkStartTime(request: SaveOpeningRequest, timeZone: string, now: number): void {
  const errorCode = getStartTimeErrorCode(request, timeZone, now);
  if (!errorCode) return;
  const message = `date "${request.date}" with startMinute ${request.startMinute} is out of range`;
  throw new RefusalError(errorCode, message);
}

export async function saveOpening(
  context: ServerContext,
  user: User,
  request: SaveOpeningRequest,
): Promise<null> {
  const { db, clock } = context;
  const { openingId, contactMethods } = request;
  const now = clock.now();

  await db.runTransaction(async (transaction) => {
    // Read again, so that a concurrent account deletion leaves no opening behind.
    const poster = await requireActiveUser(db, user.id, transaction);
    const rink = await requireActiveRink(db, request.rinkId, transaction);
    checkStartTime(request, rink.timeZone, now);
    const draft = buildOpening(poster, rink, request, now);
    const state = await readOpeningState(db, transaction, openingId);
    const limit = state ? EDIT_LIMIT : POST_LIMIT;
    const recordUse = await checkRateLimit(context, transaction, limit, user.id);

    if (state) {
      requirePoster(state, user.id);
      writeTransition(db, transaction, state, applyEdit(state, draft, now));
    } else {
      transaction.create(getOpeningReference(db, openingId), draft);
    }
    writeGameContactMethods(db, transaction, { openingId, userId: user.id }, contactMethods);
    recordUse();
  });
  return null;
}
