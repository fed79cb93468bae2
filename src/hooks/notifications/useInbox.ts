import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { useCallback } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createInboxSource } from '@/lib/api/notifications';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the signed-in user's inbox, newest first. */
export function useInbox(): PagedQuery<InboxEntry> {
  const { firebase } = useServices();
  const uid = useUid();
  const createSource = useCallback(
    (maxCount: number) => (uid ? createInboxSource(firebase, uid, maxCount) : null),
    [firebase, uid],
  );
  return usePagedLiveQuery(createSource);
}
