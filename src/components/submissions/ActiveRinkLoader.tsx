import type { ReactElement } from 'react';
import { RinkNotListed } from '@/components/rinks/RinkNotListed';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { type RinkDetail, useRinkDetail } from '@/hooks/rinks/useRinkDetail';

interface ActiveRinkLoaderProps {
  rinkId: string;
  children: (rink: RinkDetail) => ReactElement;
}

/** Renders a screen's content for an active rink, or its loading, error or unlisted state. */
export function ActiveRinkLoader({ rinkId, children }: ActiveRinkLoaderProps): ReactElement {
  const { data: rink, error, refetch } = useRinkDetail(rinkId);

  if (rink?.status === 'active') return children(rink);
  if (rink !== undefined) return <RinkNotListed />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <ListSkeleton />;
}
