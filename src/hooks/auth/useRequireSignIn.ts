import type { User } from '@fresh-sheet/domain/accounts/user';
import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { buildUserKey } from '@/lib/api/users';
import { type GatedAction, pendingActionAtom, uidAtom } from '@/lib/stores/auth';

/**
 * Returns a function that runs `action` at once, or after sign-in when the user is a guest. A
 * suspended user is told why it cannot run.
 */
export function useRequireSignIn(): (action: GatedAction) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useStore();
  const { showToast } = useToast();

  return useCallback(
    (action) => {
      const uid = store.get(uidAtom);
      if (!uid) {
        store.set(pendingActionAtom, action);
        navigation.navigate('SignIn');
      } else if (queryClient.getQueryData<User>(buildUserKey(uid))?.status === 'suspended') {
        showToast(getRefusalMessage({ errorCode: 'account_suspended' }), 'error');
      } else {
        action.run(uid);
      }
    },
    [navigation, queryClient, store, showToast],
  );
}
