import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function RinkNotListed(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      title="This rink is no longer listed"
      message="It may have closed, or been merged with another listing."
      action={{
        label: 'Find another rink',
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' })),
      }}
    />
  );
}
