import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOffline } from '@/hooks/core/useIsOffline';

interface UnloadedCardProps {
  subject: 'reports' | 'reviews';
  query: UseQueryResult<unknown>;
}

/** Stands in for one part of a screen whose query has no data: a skeleton, or the failure. */
export function UnloadedCard({ subject, query }: UnloadedCardProps): ReactElement {
  const isOffline = useIsOffline(query.error);

  if (!query.isError) {
    return (
      <Skeleton>
        <CardSkeleton />
      </Skeleton>
    );
  }

  return (
    <Banner
      variant="neutral"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={`We couldn't load ${subject}`}
      message={isOffline ? "They'll show up when you're back online." : undefined}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
