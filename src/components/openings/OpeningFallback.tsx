import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/spacing';

interface OpeningFallbackProps {
  query: { error: Error | null; refetch(): void };
}

/** Stands in for an opening while one of its queries is loading or has failed. */
export function OpeningFallback({ query: { error, refetch } }: OpeningFallbackProps): ReactElement {
  return (
    <ScrollScreen>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton>
          <CardSkeleton leadingShape="control" />
          <SkeletonBlock height={4 * SIZES.row} radius="card" />
          <CardSkeleton />
        </Skeleton>
      )}
    </ScrollScreen>
  );
}
