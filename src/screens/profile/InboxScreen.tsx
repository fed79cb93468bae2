import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SignInGate } from '@/components/auth/SignInGate';
import { InboxList } from '@/components/notifications/InboxList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useUnblockedEntries } from '@/hooks/notifications/useUnblockedEntries';

function Inbox(): ReactElement {
  const openTab = useOpenTab();
  const { query, loadNextPage } = useInbox();
  const entries = useUnblockedEntries(query.data);

  if (!entries) {
    return <QueryFallback query={query} skeleton={<ListSkeleton leadingShape="control" />} />;
  }

  if (entries.length === 0) {
    return (
      <ScrollScreen onRefresh={query.refetch}>
        <OfflineBanner subject="updates" query={query} />
        <EmptyState
          icon="notifications-outline"
          title="No updates yet"
          message="Tap the heart on a rink, and its ice reports and schedule changes will land here."
          action={{ label: 'Find a rink', onPress: () => openTab('Map') }}
        />
      </ScrollScreen>
    );
  }

  return (
    <InboxList
      entries={entries}
      header={<OfflineBanner subject="updates" query={query} style={styles.banner} />}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}

export function InboxScreen(): ReactElement {
  return (
    <SignInGate
      title="Hear from your rinks"
      message="Sign in to get ice reports, cancellations and game updates in one place."
    >
      <Inbox />
    </SignInGate>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
