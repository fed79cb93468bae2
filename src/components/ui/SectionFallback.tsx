import type { ReactElement } from 'react';
import { useLoadFailure } from '@/hooks/core/useLoadFailure';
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
  const { icon, message } = useLoadFailure(error);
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
      icon={icon}
      title={`We couldn't load ${subject}`}
      message={message}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
