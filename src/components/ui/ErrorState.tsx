import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { EmptyState } from './EmptyState';

const OFFLINE_CONTENT = {
  icon: 'cloud-offline-outline',
  title: "You're offline",
  message: 'This will load when you reconnect.',
} as const;

const FAILURE_CONTENT = {
  icon: 'alert-circle-outline',
  title: "That didn't load",
  message: 'Something went wrong on our side. Give it another try.',
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** For a request that failed with nothing cached to show instead. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const content = useIsOffline(error) ? OFFLINE_CONTENT : FAILURE_CONTENT;
  useAnnouncement(content.title);

  return <EmptyState {...content} action={{ label: 'Retry', onPress: onRetry }} />;
}
