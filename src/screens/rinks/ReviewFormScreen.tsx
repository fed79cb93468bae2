import type { ReactElement } from 'react';
import { ReviewForm } from '@/components/reviews/ReviewForm';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsRinkManager } from '@/hooks/manager/useIsRinkManager';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ReviewFormScreen({
  route,
  navigation,
}: RootScreenProps<'ReviewForm'>): ReactElement {
  const { rinkId, initialValues } = route.params;
  const isManager = useIsRinkManager(rinkId);

  if (isManager) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title="You manage this rink"
        message="Managers can't review their own rink, but you can reply to reviews from your dashboard."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <ActiveRinkLoader rinkId={rinkId}>
      {(rink) => <ReviewForm rink={rink} initialValues={initialValues} />}
    </ActiveRinkLoader>
  );
}
