import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { Banner } from './Banner';
import { CardSkeleton } from './ListSkeleton';
import type { QueryFallbackProps } from './QueryFallback';
import { Skeleton } from './Skeleton';

interface SectionFallbackProps extends QueryFallbackProps {
  /** A plural noun, as in "We couldn't load sessions". */
  subject: string;
}

/** The compact `QueryFallback`, for one section of a screen whose other parts may have loaded. */
export function SectionFallback({
  subject,
  query: { error, refetch },
  skeleton,
}: SectionFallbackProps): ReactElement {
  const isOffline = useIsOffline(error);
  if (!error) {
    return (
      skeleton ?? (
        <Skeleton>
          <CardSkeleton />
        </Skeleton>
      )
    );
  }

  return (
    <Banner
      variant="neutral"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={`We couldn't load ${subject}`}
      message={isOffline ? "They'll load when you reconnect." : 'Something went wrong on our side.'}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
