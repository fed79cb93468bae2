import { useManagerRoles } from './useManagerRoles';

/** Returns false for a guest, and until the user's roles have loaded. */
export function useIsRinkManager(rinkId: string): boolean {
  const { data: roles = [] } = useManagerRoles();
  return roles.some((role) => role.rinkId === rinkId);
}
