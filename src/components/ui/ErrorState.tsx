import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useLoadFailure } from '@/hooks/core/useLoadFailure';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** For a request that failed with nothing cached to show instead. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const content = useLoadFailure(error);
  useAnnouncement(content.title);

  return <EmptyState {...content} action={{ label: 'Retry', onPress: onRetry }} />;
}
