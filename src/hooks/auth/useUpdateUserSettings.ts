import type { User } from '@fresh-sheet/domain/accounts/user';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { useToast } from '@/hooks/core/useToast';
import { buildUserKey, type UserSettings, updateUserSettings } from '@/lib/api/users';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUid } from './useUid';

/** Saves settings of the signed-in user. They show at once, and roll back with a toast on failure. */
export function useUpdateUserSettings(): UseMutationResult<void, Error, Partial<UserSettings>> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  const isOffline = useIsOffline();
  const { showRequestError } = useToast();

  async function saveSettings(settings: Partial<UserSettings>): Promise<void> {
    if (!uid || isOffline) throw new Error('saving settings requires a uid and a connection');

    const queryKey = buildUserKey(uid);
    const previousUser = queryClient.getQueryData<User>(queryKey);
    queryClient.setQueryData<User>(queryKey, (user) => user && { ...user, ...settings });
    try {
      await updateUserSettings(firebase, uid, settings);
    } catch (error) {
      // The user is no longer cached after a sign-out, and must not be put back.
      queryClient.setQueryData<User>(queryKey, (user) => user && previousUser);
      throw error;
    }
  }

  return useMutation({ mutationFn: saveSettings, onError: (error) => showRequestError(error) });
}
