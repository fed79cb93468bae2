import { Fragment, type ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { type RinkDetail, useRinkDetail } from '@/hooks/rinks/useRinkDetail';
import { RinkNotListed } from './RinkNotListed';

interface ActiveRinkLoaderProps {
  rinkId: string;
  children: (rink: RinkDetail) => ReactElement;
}

/** Renders a screen's content for an active rink, or its loading, error or unlisted state. */
export function ActiveRinkLoader({ rinkId, children }: ActiveRinkLoaderProps): ReactElement {
  const query = useRinkDetail(rinkId);
  const rink = query.data;

  // A link to another rink reuses the screen, so the key resets its state.
  if (rink?.status === 'active') return <Fragment key={rinkId}>{children(rink)}</Fragment>;
  if (rink !== undefined) return <RinkNotListed />;
  return <QueryFallback query={query} />;
}
