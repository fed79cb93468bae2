import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { useConversations } from '@/hooks/notes/useConversations';
import { ConversationCard } from './ConversationCard';

export function ConversationList(): ReactElement {
  const openTab = useOpenTab();
  const { query, loadNextPage } = useConversations();
  const blockedUserIds = useBlockedUserIds();
  const { data: conversations = [] } = query;

  return (
    <QueryList
      subject="notes"
      query={query}
      data={conversations.filter(({ otherUserId }) => !blockedUserIds.has(otherUserId))}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationCard conversation={item} />}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          icon="paper-plane-outline"
          title="No notes yet"
          message="Write to a player or a captain without sharing your number."
          action={{ label: 'Open Free Agency', onPress: () => openTab('FreeAgency') }}
        />
      }
    />
  );
}
