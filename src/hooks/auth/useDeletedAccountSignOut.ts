import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { useCurrentUser } from './useCurrentUser';
import { useSignOut } from './useSignOut';

/** Signs out when the account is deleted, whether on this phone, another one or the web page. */
export function useDeletedAccountSignOut(): void {
  const { data: user } = useCurrentUser();
  const signOut = useSignOut();
  const { showToast } = useToast();
  const isDeleted = user === null || user?.status === 'deleting';

  const handleDeletion = useEffectEvent(async () => {
    await signOut();
    showToast('Your account has been deleted');
  });

  useEffect(() => {
    if (isDeleted) handleDeletion();
  }, [isDeleted]);
}
