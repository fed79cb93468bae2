import { useMemo } from 'react';
import { useBlockedUserIds } from './useBlockedUserIds';

/** Returns `items` without those whose author the user has blocked. */
export function useUnblockedContent<Item extends { userId: string | null }>(
  items: Item[] | undefined,
): Item[] {
  const blockedUserIds = useBlockedUserIds();

  return useMemo(
    () => (items ?? []).filter(({ userId }) => userId === null || !blockedUserIds.has(userId)),
    [items, blockedUserIds],
  );
}
