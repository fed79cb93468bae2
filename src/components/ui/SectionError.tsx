import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { Banner } from './Banner';

interface SectionErrorProps {
  /** A plural noun, as in "We couldn't load sessions". */
  subject: string;
  error: unknown;
  onRetry: () => void;
}

/** The compact `ErrorState`, for one section of a screen whose other parts may have loaded. */
export function SectionError({ subject, error, onRetry }: SectionErrorProps): ReactElement {
  const isOffline = useIsOffline(error);

  return (
    <Banner
      variant="neutral"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={`We couldn't load ${subject}`}
      message={isOffline ? "They'll show up when you're back online." : undefined}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
