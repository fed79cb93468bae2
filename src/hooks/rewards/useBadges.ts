import type { UserBadge } from '@fresh-sheet/domain/rewards/badge';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createBadgesSource } from '@/lib/api/rewards';

/** Follows the badges of `holderId`, by default the signed-in user. Disabled for a guest. */
export function useBadges(holderId?: string): UseQueryResult<UserBadge[]> {
  return useAccountQuery(
    useCallback((firebase, uid) => createBadgesSource(firebase, uid, holderId), [holderId]),
  );
}
