import type { Refusal } from '../refusals/refusal';
import { getParticipantId, isActiveOffer, type Offer } from './offer';
import type { Opening } from './opening';
import {
  buildOpeningState,
  countConfirmedOffers,
  findOffer,
  getClosedRefusal,
  type OpeningState,
  setFilledCount,
  type TransitionResult,
} from './openingState';

export type OfferingPlayer = Pick<
  Offer,
  'playerId' | 'playerName' | 'position' | 'skill' | 'hasListing'
>;

/** Returns why `opening` cannot take another player, or null when it can. */
function getNoSpotRefusal(opening: Opening, now: number): Refusal | null {
  if (opening.isHidden) return { errorCode: 'opening_unavailable' };
  if (opening.status === 'filled') return { errorCode: 'opening_filled' };
  return getClosedRefusal(opening, now);
}

/** An offer takes a spot when it becomes confirmed and frees it when it stops being so. */
function setOfferStatus(
  { opening, offers }: OpeningState,
  playerId: string,
  status: Offer['status'],
): OpeningState {
  const nextOffers = offers.map((offer) =>
    offer.playerId === playerId ? { ...offer, status } : offer,
  );
  const confirmedDelta = countConfirmedOffers(nextOffers) - countConfirmedOffers(offers);
  const nextOpening = setFilledCount(opening, opening.filledCount + confirmedDelta);
  return buildOpeningState(nextOpening, nextOffers);
}

/** A player may offer again after withdrawing, but not after being declined. */
export function applyOffer(
  state: OpeningState,
  player: OfferingPlayer,
  now: number,
): TransitionResult {
  const { opening, offers } = state;
  if (player.playerId === opening.userId) return { errorCode: 'own_opening' };
  const earlierOffer = findOffer(state, player.playerId);
  if (earlierOffer?.status === 'declined') return { errorCode: 'offer_declined' };
  if (earlierOffer && earlierOffer.status !== 'withdrawn') return state;
  const refusal = getNoSpotRefusal(opening, now);
  if (refusal) return refusal;

  return buildOpeningState(opening, [
    ...offers.filter((offer) => offer !== earlierOffer),
    {
      ...player,
      id: getParticipantId(opening.id, player.playerId),
      openingId: opening.id,
      posterId: opening.userId,
      status: 'pending',
      createdAt: now,
    },
  ]);
}

export function applyConfirmation(
  state: OpeningState,
  playerId: string,
  now: number,
): TransitionResult {
  const status = findOffer(state, playerId)?.status;
  if (status === 'confirmed') return state;
  if (status !== 'pending') return { errorCode: 'offer_unavailable' };
  return getNoSpotRefusal(state.opening, now) ?? setOfferStatus(state, playerId, 'confirmed');
}

/** Ends a pending or confirmed offer: the poster declines it or the player withdraws it. */
export function applyOfferEnd(
  state: OpeningState,
  playerId: string,
  endStatus: 'declined' | 'withdrawn',
  now: number,
): TransitionResult {
  const offer = findOffer(state, playerId);
  if (!offer || !isActiveOffer(offer)) return state;
  return getClosedRefusal(state.opening, now) ?? setOfferStatus(state, playerId, endStatus);
}

/** Removes the offer of a deleted account. Its spot reopens unless the game is over. */
export function applyPlayerDeletion(
  state: OpeningState,
  playerId: string,
  now: number,
): OpeningState {
  const result = applyOfferEnd(state, playerId, 'withdrawn', now);
  const { opening, offers } = 'errorCode' in result ? state : result;
  return { opening, offers: offers.filter((offer) => offer.playerId !== playerId) };
}
