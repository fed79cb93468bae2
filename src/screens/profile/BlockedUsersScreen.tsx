import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInGate } from '@/components/auth/SignInGate';
import { BlockedUserCard } from '@/components/moderation/BlockedUserCard';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
import { useBlocks } from '@/hooks/moderation/useBlocks';

function BlockedUsers(): ReactElement {
  const blocksQuery = useBlocks();
  const { data: blocks, refetch } = blocksQuery;

  if (!blocks) return <QueryFallback query={blocksQuery} />;

  if (blocks.length === 0) {
    return (
      <ScrollScreen onRefresh={refetch}>
        <EmptyState
          icon="ban-outline"
          title="You haven't blocked anyone"
          message="To block someone, tap ••• on anything they posted."
        />
      </ScrollScreen>
    );
  }

  return (
    <CardList
      data={blocks}
      keyExtractor={(block) => block.blockedUserId}
      renderItem={({ item }) => <BlockedUserCard block={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner subject="blocked users" query={blocksQuery} />
          <AppText color="foregroundMuted">
            You don't see what these people post, and you can't contact each other.
          </AppText>
        </View>
      }
      onRefresh={refetch}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  return (
    <SignInGate title="Your block list" message="Sign in to see who you've blocked.">
      <BlockedUsers />
    </SignInGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.lg },
});
