import { GAME_DURATION_MS, type Game } from '@fresh-sheet/domain/openings/opening';
import { useEffect } from 'react';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import { useNow } from '@/hooks/core/useNow';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type { LiveSource } from '@/lib/api/liveSource';

export interface GameHistory<Item> extends PagedQuery<Item> {
  /** Soonest first. A game in progress counts as upcoming. */
  upcomingItems: Item[];
  /** Latest first. */
  pastItems: Item[];
}

/** Pages the user's openings or offers. `createSource` must order them by start, latest first. */
export function useGameHistory<Item>(
  createSource: (firebase: FirebaseClient, uid: string, maxCount: number) => LiveSource<Item[]>,
  getGame: (item: Item) => Game,
  isShown: (item: Item) => boolean = (): boolean => true,
): GameHistory<Item> {
  const now = useNow();
  const { query, loadNextPage } = usePagedAccountQuery(createSource);

  function isPast(item: Item): boolean {
    return getGame(item).startsAt + GAME_DURATION_MS <= now;
  }

  const items = query.data ?? [];
  const hasLoadedPastItem = items.some(isPast);
  // The soonest game is shown first but loaded last of the upcoming ones.
  useEffect(() => {
    if (!hasLoadedPastItem) loadNextPage();
  }, [hasLoadedPastItem, loadNextPage]);

  const shownItems = items.filter(isShown);
  return {
    query,
    loadNextPage,
    upcomingItems: shownItems.filter((item) => !isPast(item)).reverse(),
    pastItems: shownItems.filter(isPast),
  };
}
