import { isActiveOffer, type Offer } from '@fresh-sheet/domain/openings/offer';
import { isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { useNow } from '@/hooks/core/useNow';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { createSentOffersSource } from '@/lib/api/offers';
import { type GameHistory, useGameHistory } from './useGameHistory';

/** The game of a blocked poster stays listed for as long as the user can withdraw from it. */
export function useMyGames(): GameHistory<Offer> {
  const now = useNow();
  const blockedUserIds = useBlockedUserIds();

  function isShown(offer: Offer): boolean {
    const canWithdraw = isActiveOffer(offer) && isUpcoming(offer.game, now);
    return !offer.game.isHidden && (canWithdraw || !blockedUserIds.has(offer.posterId));
  }

  return useGameHistory(createSentOffersSource, (offer) => offer.game, isShown);
}
