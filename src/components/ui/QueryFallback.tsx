import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

export interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
  skeleton?: ReactElement;
}

/** Stands in for a screen whose query has no data: the failure, or else a skeleton. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
