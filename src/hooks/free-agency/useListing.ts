import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createListingSource } from '@/lib/api/listings';

/** Follows the listing of `ownerId`, by default the signed-in user. Disabled for a guest. */
export function useListing(ownerId?: string): UseQueryResult<Listing | null> {
  return useAccountQuery(
    useCallback((firebase, uid) => createListingSource(firebase, uid, ownerId), [ownerId]),
  );
}
