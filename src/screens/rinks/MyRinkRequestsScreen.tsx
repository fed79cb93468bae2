import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SignInGate } from '@/components/auth/SignInGate';
import { isClaim, RequestCard } from '@/components/rinks/RequestCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
import { useMyClaims } from '@/hooks/claims/useMyClaims';
import { useMyRinkRequests } from '@/hooks/rinks/useMyRinkRequests';

function MyRinkRequests(): ReactElement {
  const navigation = useNavigation();
  const claimsQuery = useMyClaims();
  const rinkRequestsQuery = useMyRinkRequests();
  const addRinkAction = {
    label: 'Add a rink',
    onPress: (): void => navigation.navigate('AddRink'),
  };

  function refreshQueries(): Promise<unknown> {
    return Promise.all([claimsQuery.refetch(), rinkRequestsQuery.refetch()]);
  }

  if (!claimsQuery.data || !rinkRequestsQuery.data) {
    const error = claimsQuery.error ?? rinkRequestsQuery.error;
    if (error) return <ErrorState error={error} onRetry={refreshQueries} />;
    return <ListSkeleton leadingShape="control" />;
  }

  const requests = [...claimsQuery.data, ...rinkRequestsQuery.data].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  if (requests.length === 0) {
    return (
      <ScrollScreen onRefresh={refreshQueries}>
        <EmptyState
          title="No claims or added rinks"
          message="Add a rink we missed, or claim one you run from its page."
          action={addRinkAction}
        />
      </ScrollScreen>
    );
  }

  return (
    <>
      <CardList
        data={requests}
        keyExtractor={(request) => (isClaim(request) ? request.id : request.rinkId)}
        renderItem={({ item }) => <RequestCard request={item} />}
        ListHeaderComponent={
          <OfflineBanner subject="requests" query={claimsQuery} style={styles.banner} />
        }
        onRefresh={refreshQueries}
      />
      <ActionBar>
        <Button {...addRinkAction} icon="add" />
      </ActionBar>
    </>
  );
}

export function MyRinkRequestsScreen(): ReactElement {
  return (
    <SignInGate
      title="Follow your requests"
      message="Sign in to see the rinks you've claimed or added."
    >
      <MyRinkRequests />
    </SignInGate>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
