import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';

/** Leaves out what a blocked user caused before the block. The server stops anything later. */
export function useUnblockedEntries(entries: InboxEntry[] | undefined): InboxEntry[] | undefined {
  const blockedUserIds = useBlockedUserIds();
  return entries?.filter(({ actorId }) => actorId === null || !blockedUserIds.has(actorId));
}
