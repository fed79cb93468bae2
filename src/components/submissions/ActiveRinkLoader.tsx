import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { type RinkDetail, useRinkDetail } from '@/hooks/rinks/useRinkDetail';

interface ActiveRinkLoaderProps {
  rinkId: string;
  children: (rink: RinkDetail) => ReactElement;
}

/** Renders a screen's content for an active rink, or its loading, error or unlisted state. */
export function ActiveRinkLoader({ rinkId, children }: ActiveRinkLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { data: rink, error, refetch } = useRinkDetail(rinkId);

  if (rink?.status === 'active') return children(rink);
  if (rink === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;

  return (
    <EmptyState
      title="This rink is no longer listed"
      message="It may have closed for good, or the link may be out of date."
      action={{
        label: 'Find another rink',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
