import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignInGate } from '@/components/auth/SignInGate';
import { InboxList } from '@/components/notifications/InboxList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useUnblockedEntries } from '@/hooks/notifications/useUnblockedEntries';

function Inbox(): ReactElement {
  const { dispatch } = useNavigation();
  const { query, loadNextPage } = useInbox();
  const { error, refetch } = query;
  const entries = useUnblockedEntries(query.data);
  const offlineBanner = <OfflineBanner subject="updates" query={query} />;

  if (!entries && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!entries) return <ListSkeleton leadingShape="control" />;

  if (entries.length === 0) {
    const openMap = (): void => dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    return (
      <ScrollScreen onRefresh={refetch}>
        {offlineBanner}
        <EmptyState
          icon="notifications-outline"
          title="No updates yet"
          message="Tap the heart on a rink, and its ice reports and schedule changes will land here."
          action={{ label: 'Find a rink', onPress: openMap }}
        />
      </ScrollScreen>
    );
  }

  return (
    <InboxList
      entries={entries}
      header={offlineBanner}
      onEndReached={loadNextPage}
      onRefresh={refetch}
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
