import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { createRinkSource } from '@/lib/api/rinks';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows one rink. `data` is null when the rink does not exist or is hidden. */
export function useRink(rinkId: string): UseQueryResult<Rink | null> {
  const { firebase } = useServices();
  return useLiveQuery(useMemo(() => createRinkSource(firebase, rinkId), [firebase, rinkId]));
}
