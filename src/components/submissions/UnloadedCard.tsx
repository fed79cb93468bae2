import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { SectionError } from '@/components/ui/SectionError';
import { Skeleton } from '@/components/ui/Skeleton';

interface UnloadedCardProps {
  subject: 'reports' | 'reviews';
  query: UseQueryResult<unknown>;
}

/** Stands in for one part of a screen whose query has no data: a skeleton, or the failure. */
export function UnloadedCard({ subject, query }: UnloadedCardProps): ReactElement {
  if (query.isError) {
    return <SectionError subject={subject} error={query.error} onRetry={query.refetch} />;
  }

  return (
    <Skeleton>
      <CardSkeleton />
    </Skeleton>
  );
}
