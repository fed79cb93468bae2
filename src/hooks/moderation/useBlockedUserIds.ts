import { useMemo } from 'react';
import { useCachedAccountData } from '@/hooks/auth/useCachedAccountData';
import { createBlocksSource } from '@/lib/api/blocks';

/** Returns the uids that the user has blocked, from the cache that `useBlocks` fills. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const blockedUserIds = useCachedAccountData(createBlocksSource, (blocks) =>
    blocks.map((block) => block.blockedUserId),
  );
  return useMemo(() => new Set(blockedUserIds), [blockedUserIds]);
}
