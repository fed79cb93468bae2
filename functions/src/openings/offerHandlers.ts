import { isDeepStrictEqual } from 'node:util';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import {
  applyConfirmation,
  applyOffer,
  applyOfferEnd,
} from '@fresh-sheet/domain/openings/offerTransitions';
import type {
  answerOfferContract,
  submitOfferContract,
  withdrawOfferContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { readListing } from '../free-agency/readListing';
import { readReachableUser } from '../free-agency/readReachableUser';
import { isBlockedBetween } from '../moderation/blocks';
import { writeGameContactMethods } from './openingContacts';
import { requireOpeningState, requirePoster, writeTransition } from './openingStore';

const OFFER_LIMIT: RateLimit = { name: 'openingOffers', maxCount: 30, windowMs: DAY_MS };

export async function submitOffer(
  context: ServerContext,
  user: User,
  {
    openingId,
    position,
    skill,
    contactMethods = null,
  }: CallableRequest<typeof submitOfferContract>,
): Promise<null> {
  const { db, clock } = context;
  const now = clock.now();
  const listing = await readListing(db, user.id);
  if (!listing && !contactMethods) {
    throw new RefusalError(
      'offer_contact_required',
      `uid "${user.id}" has no listing and sent no contactMethods`,
    );
  }
  const hasListing = listing !== null && isListed(listing, now);

  await runUserTransaction(db, user.id, async (transaction, { displayName }) => {
    const state = await requireOpeningState(db, transaction, openingId);
    if (await isBlockedBetween(db, user.id, state.opening.userId, transaction)) {
      throw new RefusalError('opening_unavailable', `openingId "${openingId}" is unavailable`);
    }
    const player = { playerId: user.id, playerName: displayName, position, skill, hasListing };
    const result = applyOffer(state, player, now);
    const isResend = isDeepStrictEqual(result, state);
    const recordUse = isResend
      ? null
      : await checkRateLimit(context, transaction, OFFER_LIMIT, user.id);

    writeTransition(db, transaction, state, result);
    writeGameContactMethods(db, transaction, { openingId, userId: user.id }, contactMethods);
    recordUse?.();
  });
  return null;
}

export async function answerOffer(
  { db, clock }: ServerContext,
  user: User,
  { openingId, playerId, status }: CallableRequest<typeof answerOfferContract>,
): Promise<null> {
  const now = clock.now();
  await db.runTransaction(async (transaction) => {
    const state = await requireOpeningState(db, transaction, openingId);
    requirePoster(state, user.id);

    if (status === 'declined') {
      writeTransition(db, transaction, state, applyOfferEnd(state, playerId, status, now));
      writeGameContactMethods(db, transaction, { openingId, userId: playerId }, null);
      return;
    }
    if (!(await readReachableUser(db, user.id, playerId, transaction))) {
      throw new RefusalError('offer_unavailable', `playerId "${playerId}" is unavailable`);
    }
    writeTransition(db, transaction, state, applyConfirmation(state, playerId, now));
  });
  return null;
}

export async function withdrawOffer(
  { db, clock }: ServerContext,
  user: User,
  { openingId }: CallableRequest<typeof withdrawOfferContract>,
): Promise<null> {
  const now = clock.now();
  await db.runTransaction(async (transaction) => {
    const state = await requireOpeningState(db, transaction, openingId);
    writeTransition(db, transaction, state, applyOfferEnd(state, user.id, 'withdrawn', now));
    writeGameContactMethods(db, transaction, { openingId, userId: user.id }, null);
  });
  return null;
}
