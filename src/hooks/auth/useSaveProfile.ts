import {
  type ProfileFields,
  updateDisplayNameContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRequireConnection } from '@/hooks/core/useRequireConnection';
import { callFunction } from '@/lib/api/callFunction';
import { buildUserKey, updateHome } from '@/lib/api/users';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Saves the fields that differ from `user`. The name goes through the server, which copies it. */
export function useSaveProfile(user: User): UseMutationResult<void, Error, ProfileFields> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();

  async function saveHome(home: ProfileFields['home']): Promise<void> {
    requireConnection();
    await updateHome(firebase, user.id, home);
    queryClient.setQueryData<User>(
      buildUserKey(user.id),
      (cachedUser) => cachedUser && { ...cachedUser, ...home },
    );
  }

  return useMutation({
    mutationFn: async ({ displayName, home }) => {
      if (displayName !== user.displayName) {
        await callFunction(firebase, updateDisplayNameContract, { displayName });
      }
      const hasHomeChanged = home.homeLat !== user.homeLat || home.homeLng !== user.homeLng;
      if (hasHomeChanged) await saveHome(home);
    },
  });
}
