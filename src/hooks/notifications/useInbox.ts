import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { createInboxSource } from '@/lib/api/notifications';

/** Follows the signed-in user's inbox, newest first. */
export function useInbox(): PagedQuery<InboxEntry> {
  return usePagedAccountQuery(createInboxSource);
}
