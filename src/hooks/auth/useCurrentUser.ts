import type { User } from '@fresh-sheet/domain/accounts/user';
import type { UseQueryResult } from '@tanstack/react-query';
import { createUserSource } from '@/lib/api/users';
import { useAccountQuery } from './useAccountQuery';

/** Follows the signed-in user's document. `data` is undefined for a guest. */
export function useCurrentUser(): UseQueryResult<User | null> {
  return useAccountQuery(createUserSource);
}
