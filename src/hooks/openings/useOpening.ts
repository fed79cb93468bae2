import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createOpeningSource } from '@/lib/api/openings';

/** `data` is null for an opening that is deleted, or hidden and posted by someone else. */
export function useOpening(openingId: string): UseQueryResult<Opening | null> {
  return useAccountQuery(
    useCallback((firebase, uid) => createOpeningSource(firebase, uid, openingId), [openingId]),
  );
}
