import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** For a request that failed with nothing cached to show instead. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOffline = useIsOffline(error);
  const action = { label: 'Retry', onPress: onRetry };

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This will load when you reconnect."
        action={action}
      />
    );
  }

  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      message="Something went wrong on our side. Give it another try."
      action={action}
    />
  );
}
