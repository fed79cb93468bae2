import { isDeepStrictEqual } from 'node:util';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { buildOpening } from '@fresh-sheet/domain/openings/buildOpening';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { saveOpeningContract } from '@fresh-sheet/domain/openings/openingContracts';
import type { OpeningState } from '@fresh-sheet/domain/openings/openingState';
import { applyEdit } from '@fresh-sheet/domain/openings/openingTransitions';
import { getStartTimeErrorCode } from '@fresh-sheet/domain/openings/startTime';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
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

async function postOpening(
  context: ServerContext,
  transaction: Transaction,
  draft: Opening,
): Promise<void> {
  const recordUse = await checkRateLimit(context, transaction, POST_LIMIT, draft.userId);
  transaction.create(getOpeningReference(context.db, draft.id), draft);
  recordUse();
}

/** A resend changes nothing, and does not count as an edit. */
async function editOpening(
  context: ServerContext,
  transaction: Transaction,
  state: OpeningState,
  draft: Opening,
): Promise<void> {
  requirePoster(state, draft.userId);
  const result = applyEdit(state, draft, context.clock.now());
  if (isDeepStrictEqual(result, state)) return;

  const recordUse = await checkRateLimit(context, transaction, EDIT_LIMIT, draft.userId);
  writeTransition(context.db, transaction, state, result);
  recordUse();
}

export async function saveOpening(
  context: ServerContext,
  user: User,
  request: SaveOpeningRequest,
): Promise<null> {
  const { db, clock } = context;
  const { openingId, contactMethods } = request;
  const now = clock.now();

  await runUserTransaction(db, user.id, async (transaction, poster) => {
    const rink = await requireActiveRink(db, request.rinkId, transaction);
    checkStartTime(request, rink.timeZone, now);
    const draft = buildOpening(poster, rink, request, now);
    const state = await readOpeningState(db, transaction, openingId);

    if (state) await editOpening(context, transaction, state, draft);
    else await postOpening(context, transaction, draft);
    writeGameContactMethods(db, transaction, { openingId, userId: user.id }, contactMethods);
  });
  return null;
}
