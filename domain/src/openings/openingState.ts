import type { Refusal } from '../refusals/refusal';
import type { Offer } from './offer';
import { gameSchema, isUpcoming, type Opening } from './opening';

/** An opening with all of its offers. They are read and written in one transaction. */
export interface OpeningState {
  opening: Opening;
  offers: Offer[];
}

/** Repeating a transition that has already been applied returns an equal state. */
export type TransitionResult = OpeningState | Refusal;

/** Builds the state in which every offer holds the current game of `opening`. */
export function buildOpeningState(opening: Opening, offers: Omit<Offer, 'game'>[]): OpeningState {
  const game = gameSchema.parse(opening);
  return { opening, offers: offers.map((offer) => ({ ...offer, game })) };
}

export function setFilledCount(opening: Opening, filledCount: number): Opening {
  return { ...opening, filledCount, status: filledCount < opening.spots ? 'open' : 'filled' };
}

export function countConfirmedOffers(offers: Offer[]): number {
  return offers.filter(({ status }) => status === 'confirmed').length;
}

export function findOffer({ offers }: OpeningState, playerId: string): Offer | undefined {
  return offers.find((offer) => offer.playerId === playerId);
}

/** Returns the refusal for any change to a game that has started or is cancelled. */
export function getClosedRefusal(opening: Opening, now: number): Refusal | null {
  if (isUpcoming(opening, now)) return null;
  return { errorCode: opening.status === 'cancelled' ? 'opening_cancelled' : 'opening_expired' };
}
