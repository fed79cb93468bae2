import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SPACING } from '@/constants/spacing';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { useConversations } from '@/hooks/notes/useConversations';
import { ConversationCard } from './ConversationCard';

interface ConversationListProps {
  uid: string;
}

export function ConversationList({ uid }: ConversationListProps): ReactElement {
  const navigation = useNavigation();
  const { query, loadNextPage } = useConversations(uid);
  const blockedUserIds = useBlockedUserIds();
  const conversations = query.data?.filter(({ otherUserId }) => !blockedUserIds.has(otherUserId));

  function openBoard(): void {
    navigation.navigate('Tabs', { screen: 'FreeAgency' }, { pop: true });
  }

  if (!conversations && query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!conversations) return <ListSkeleton />;
  if (conversations.length === 0) {
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="No notes yet"
        message="Write to a player or a captain without sharing your number."
        action={{ label: 'Open Free Agency', onPress: openBoard }}
      />
    );
  }
  return (
    <CardList
      data={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationCard conversation={item} />}
      ListHeaderComponent={<OfflineBanner subject="notes" query={query} style={styles.banner} />}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
