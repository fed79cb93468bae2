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
  const { data, isError } = useAccountQuery<Conversation[]>(
    useCallback((client, uid) => createConversationSource(client, uid, otherUserId), [otherUserId]),
  );
  const conversation = data?.[0];
  // While the listener is cut off, the thread may hold a newer note than the screen shows.
  const isSeen = isScreenVisible && !isError;
  // A failure only leaves the thread unread, so it is not shown.
  const { mutate: markRead } = useMutation({
    mutationFn: (conversationId: string) => markConversationRead(firebase, conversationId),
  });

  useEffect(() => {
    if (isSeen && conversation && !conversation.isRead) markRead(conversation.id);
  }, [isSeen, conversation, markRead]);

  return conversation;
}
