import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { buildNewRink } from '@fresh-sheet/domain/rinks/rink';
import type { addRinkContract } from '@fresh-sheet/domain/rinks/rinkContracts';
import { type RinkRequest, rinkRequestSchema } from '@fresh-sheet/domain/rinks/rinkRequest';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { requireActiveUser } from '../core/authorization';
import { readDocument } from '../core/documents';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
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

  await db.runTransaction(async (transaction) => {
    // Read again, so that a concurrent account deletion leaves no rink behind.
    await requireActiveUser(db, user.id, transaction);
    const storedRequest = await readDocument(requestReference, rinkRequestSchema, transaction);
    if (storedRequest?.userId === user.id) return;
    if (storedRequest || (await transaction.get(rinkReference)).exists) {
      throw new RefusalError('invalid_request', `rinkId "${rink.id}" is already in use`);
    }

    const recordUse = await checkRateLimit(context, transaction, RINK_REQUEST_LIMIT, user.id);
    transaction.create(rinkReference, rink);
    transaction.create(requestReference, buildRinkRequest(rink, user.id));
    recordUse();
  });
  return null;
}
