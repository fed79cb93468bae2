import type { Conversation } from '@fresh-sheet/domain/free-agency/note';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { createConversationsSource } from '@/lib/api/notes';

/** Follows the signed-in user's threads, most recently active first. */
export function useConversations(): PagedQuery<Conversation> {
  return usePagedAccountQuery(createConversationsSource);
}
