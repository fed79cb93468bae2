import type { Conversation } from '@fresh-sheet/domain/free-agency/note';
import { useCallback } from 'react';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createConversationsSource } from '@/lib/api/notes';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the threads of `uid`, most recently active first. */
export function useConversations(uid: string): PagedQuery<Conversation> {
  const { firebase } = useServices();
  return usePagedLiveQuery(
    useCallback((maxCount) => createConversationsSource(firebase, uid, maxCount), [firebase, uid]),
  );
}
