import type { ReactElement } from 'react';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { QueryFallback, type QueryFallbackProps } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/spacing';

/** Stands in for an opening while one of its queries is loading or has failed. */
export function OpeningFallback({ query }: Pick<QueryFallbackProps, 'query'>): ReactElement {
  const skeleton = (
    <ScrollScreen>
      <Skeleton>
        <CardSkeleton leadingShape="control" />
        <SkeletonBlock height={4 * SIZES.row} radius="card" />
        <CardSkeleton />
      </Skeleton>
    </ScrollScreen>
  );

  return <QueryFallback query={query} skeleton={skeleton} />;
}
