import { deleteAccountContract } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { useQueryClient } from '@tanstack/react-query';
import { type CallableMutation, useCallable } from '@/hooks/core/useCallable';
import { buildUserKey } from '@/lib/api/users';
import { useUid } from './useUid';

/** `useDeletedAccountSignOut` ends the session, as soon as the listener or this reply tells it. */
export function useDeleteAccount(): CallableMutation<typeof deleteAccountContract> {
  const queryClient = useQueryClient();
  const uid = useUid();

  return useCallable(deleteAccountContract, {
    onSuccess: () => {
      if (!uid) return;
      const queryKey = buildUserKey(uid);
      queryClient.setQueryData<User>(queryKey, (user) => user && { ...user, status: 'deleting' });
    },
  });
}
