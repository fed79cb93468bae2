import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createManagerRolesSource } from '@/lib/api/managers';

/** Returns false for a guest, and until the user's roles have loaded. */
export function useIsRinkManager(rinkId: string): boolean {
  const { data: roles = [] } = useAccountQuery(createManagerRolesSource);
  return roles.some((role) => role.rinkId === rinkId);
}
