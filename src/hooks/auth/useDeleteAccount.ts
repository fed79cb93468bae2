import { deleteAccountContract } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { type CallableMutation, useCallable } from '@/hooks/core/useCallable';
import { buildUserKey } from '@/lib/api/users';
import { deleteStoredSubmissions } from '@/lib/offline/submissionStorage';
import { ignoreStorageError } from '@/lib/offline/versionedStorage';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUid } from './useUid';

/** `useDeletedAccountSignOut` ends the session, as soon as the listener or this reply tells it. */
export function useDeleteAccount(): CallableMutation<typeof deleteAccountContract> {
  const { fileStore } = useServices();
  const queryClient = useQueryClient();
  // Kept from the first render, because the sign-out usually comes before the reply.
  const [uid] = useState(useUid());

  return useCallable(deleteAccountContract, {
    onSuccess: () => {
      if (!uid) return;
      const queryKey = buildUserKey(uid);
      queryClient.setQueryData<User>(queryKey, (user) => user && { ...user, status: 'deleting' });
      deleteStoredSubmissions(fileStore, uid).catch(ignoreStorageError);
    },
  });
}
