import type { RinkManager } from '@fresh-sheet/domain/managers/rinkManager';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createManagerRolesSource } from '@/lib/api/managers';

/** Follows the signed-in user's roles, one for each rink that they manage. */
export function useManagerRoles(): UseQueryResult<RinkManager[]> {
  return useAccountQuery(createManagerRolesSource);
}
