import { isOfferAwaitingStart, type Offer } from '@fresh-sheet/domain/openings/offer';
import { useNow } from '@/hooks/core/useNow';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { createSentOffersSource } from '@/lib/api/offers';
import { type GameHistory, useGameHistory } from './useGameHistory';

/** The game of a blocked poster stays listed until it starts or the user is out of it. */
export function useMyGames(): GameHistory<Offer> {
  const now = useNow();
  const blockedUserIds = useBlockedUserIds();

  function isShown(offer: Offer): boolean {
    if (offer.game.isHidden) return false;
    return isOfferAwaitingStart(offer, now) || !blockedUserIds.has(offer.posterId);
  }

  return useGameHistory(createSentOffersSource, (offer) => offer.game, isShown);
}
