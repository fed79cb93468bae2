import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { createUnansweredOffersSource } from '@/lib/api/offers';
import { createMyOpeningsSource } from '@/lib/api/openings';
import { type GameHistory, useGameHistory } from './useGameHistory';

interface MyOpenings {
  history: GameHistory<Opening>;
  countUnansweredOffers(openingId: string): number;
}

export function useMyOpenings(): MyOpenings {
  const history = useGameHistory(createMyOpeningsSource, (opening) => opening);
  const { data: offers = [] } = useAccountQuery(createUnansweredOffersSource);
  const blockedUserIds = useBlockedUserIds();
  const unblockedOffers = offers.filter(({ playerId }) => !blockedUserIds.has(playerId));

  function countUnansweredOffers(openingId: string): number {
    return unblockedOffers.filter((offer) => offer.openingId === openingId).length;
  }

  return { history, countUnansweredOffers };
}
