import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { deleteStoredSubmissions } from '@/lib/offline/submissionStorage';
import { ignoreStorageError } from '@/lib/offline/versionedStorage';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useCurrentUser } from './useCurrentUser';
import { useSignOut } from './useSignOut';
import { useUid } from './useUid';

/** Signs out when the account is deleted, whether on this phone, another one or the web page. */
export function useDeletedAccountSignOut(): void {
  const { fileStore } = useServices();
  const uid = useUid();
  const { data: user } = useCurrentUser();
  const signOut = useSignOut();
  const { showToast } = useToast();
  const isDeleted = user === null || user?.status === 'deleting';

  const handleDeletion = useEffectEvent(async () => {
    await signOut();
    showToast('Your account has been deleted');
    if (uid) deleteStoredSubmissions(fileStore, uid).catch(ignoreStorageError);
  });

  useEffect(() => {
    if (isDeleted) handleDeletion();
  }, [isDeleted]);
}
