import { isDeepStrictEqual } from 'node:util';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { buildNewRink } from '@fresh-sheet/domain/rinks/rink';
import type { addRinkContract } from '@fresh-sheet/domain/rinks/rinkContracts';
import { type RinkRequest, rinkRequestSchema } from '@fresh-sheet/domain/rinks/rinkRequest';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { readRink } from '../core/documentReaders';
import { readDocument } from '../core/documents';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { requirePlace } from '../places/resolvePlace';

const RINK_REQUEST_LIMIT: RateLimit = {
  name: 'addRink',
  maxCount: 10,
  windowMs: DAY_MS,
  errorCode: 'rink_request_limit',
};

type AddRinkRequest = CallableRequest<typeof addRinkContract>;

async function buildPendingRink(
  { rinkId, ...fields }: AddRinkRequest,
  uid: string,
  now: number,
): Promise<Rink> {
  const place = await requirePlace(fields);

  return buildNewRink(
    {
      id: rinkId,
      ...fields,
      ...place,
      alternateNames: [],
      amenities: [],
      hours: null,
      hoursNote: null,
      phone: null,
      website: null,
      source: null,
      status: 'pending',
      createdBy: uid,
    },
    now,
  );
}

function buildRinkRequest(rink: Rink, userId: string): RinkRequest {
  return {
    rinkId: rink.id,
    rinkName: rink.name,
    userId,
    status: 'pending',
    decidedAt: null,
    rejectionReason: null,
    createdAt: rink.createdAt,
  };
}

/** A user whose first attempt seemed to fail can edit the form, until a moderator takes over. */
function isCorrection(storedRink: Rink, rink: Rink): boolean {
  const { status, editedFields, createdAt, updatedAt } = storedRink;
  if (status !== 'pending' || editedFields.length > 0) return false;
  return !isDeepStrictEqual(storedRink, { ...rink, createdAt, updatedAt });
}

/** Stores a pending rink and the request that a moderator will decide. */
export async function addRink(
  context: ServerContext,
  user: User,
  request: AddRinkRequest,
): Promise<null> {
  const { db, clock } = context;
  const rink = await buildPendingRink(request, user.id, clock.now());
  const rinkReference = db.collection(COLLECTIONS.rinks).doc(rink.id);
  const requestReference = db.collection(COLLECTIONS.rinkRequests).doc(rink.id);

  await runUserTransaction(db, user.id, async (transaction) => {
    const storedRequest = await readDocument(requestReference, rinkRequestSchema, transaction);
    const storedRink = await readRink(db, rink.id, transaction);
    if (storedRequest?.userId === user.id) {
      if (!storedRink || !isCorrection(storedRink, rink)) return;
    } else if (storedRequest || storedRink) {
      throw new RefusalError('invalid_request', `rinkId "${rink.id}" is already in use`);
    }

    const recordUse = await checkRateLimit(context, transaction, RINK_REQUEST_LIMIT, user.id);
    transaction.set(rinkReference, rink);
    transaction.set(requestReference, buildRinkRequest(rink, user.id));
    recordUse();
  });
  return null;
}
