import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/core/useOpenTab';

export function RinkNotListed(): ReactElement {
  const openTab = useOpenTab();

  return (
    <EmptyState
      title="This rink is no longer listed"
      message="It may have closed, or been merged with another listing."
      action={{
        label: 'Find another rink',
        onPress: () => openTab('Map'),
      }}
    />
  );
}
