import type { Offer } from './offer';
import { getOpeningStatus } from './opening';

export type OfferOutcome = Offer['status'] | 'filled' | 'expired' | 'cancelled';

/** Combines the status of an offer with that of its game into the one that the player sees. */
export function getOfferOutcome({ status, game }: Offer, now: number): OfferOutcome {
  const gameStatus = getOpeningStatus(game, now);
  if (gameStatus === 'cancelled') return 'cancelled';
  return status === 'pending' && gameStatus !== 'open' ? gameStatus : status;
}
