import type { Offer } from '@fresh-sheet/domain/openings/offer';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createOpeningOffersSource } from '@/lib/api/offers';

/** Follows the offers that the user may read: all for the poster, at most one for a player. */
export function useOpeningOffers({ id, userId }: Opening): UseQueryResult<Offer[]> {
  return useAccountQuery(
    useCallback(
      (firebase, uid) => createOpeningOffersSource(firebase, uid, id, userId),
      [id, userId],
    ),
  );
}
