import type { Conversation } from '@fresh-sheet/domain/free-agency/note';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { createConversationSource, markConversationRead } from '@/lib/api/notes';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the conversation with `otherUserId` and keeps it marked read while it is on screen. */
export function useOpenedConversation(otherUserId: string): Conversation | undefined {
  const { firebase } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const conversation = useAccountQuery<Conversation[]>(
    useCallback((client, uid) => createConversationSource(client, uid, otherUserId), [otherUserId]),
  ).data?.[0];
  // A failure only leaves the thread unread, so it is not shown.
  const { mutate: markRead } = useMutation({
    mutationFn: (conversationId: string) => markConversationRead(firebase, conversationId),
  });

  useEffect(() => {
    if (isScreenVisible && conversation && !conversation.isRead) markRead(conversation.id);
  }, [isScreenVisible, conversation, markRead]);

  return conversation;
}
