import { Fragment, type ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { type RinkDetail, useRinkDetail } from '@/hooks/rinks/useRinkDetail';
import { RinkNotListed } from './RinkNotListed';

interface ActiveRinkLoaderProps {
  rinkId: string;
  children: (rink: RinkDetail) => ReactElement;
}

/** Renders a screen's content for an active rink, or its loading, error or unlisted state. */
export function ActiveRinkLoader({ rinkId, children }: ActiveRinkLoaderProps): ReactElement {
  const { data: rink, error, refetch } = useRinkDetail(rinkId);

  // A link to another rink reuses the screen, so the key resets its state.
  if (rink?.status === 'active') return <Fragment key={rinkId}>{children(rink)}</Fragment>;
  if (rink !== undefined) return <RinkNotListed />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <ListSkeleton />;
}
