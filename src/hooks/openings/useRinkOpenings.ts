import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createRinkOpeningsSource } from '@/lib/api/openings';

export function useRinkOpenings(rinkId: string, maxCount: number): UseQueryResult<Opening[]> {
  return useAccountQuery(
    useCallback(
      (firebase, uid) => createRinkOpeningsSource(firebase, uid, rinkId, maxCount),
      [rinkId, maxCount],
    ),
  );
}
