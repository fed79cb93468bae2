import {
  type ProfileFields,
  updateDisplayNameContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUpdateUserSettings } from './useUpdateUserSettings';

/** Saves the fields that differ from `user`. The name goes through the server, which copies it. */
export function useSaveProfile(user: User): UseMutationResult<void, Error, ProfileFields> {
  const { firebase } = useServices();
  const { mutateAsync: updateSettings } = useUpdateUserSettings();

  return useMutation({
    mutationFn: async ({ displayName, home }) => {
      if (displayName !== user.displayName) {
        await callFunction(firebase, updateDisplayNameContract, { displayName });
      }
      const hasHomeChanged = home.homeLat !== user.homeLat || home.homeLng !== user.homeLng;
      if (hasHomeChanged) await updateSettings(home);
    },
  });
}
