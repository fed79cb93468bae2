import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { type GatedAction, pendingActionAtom, uidAtom } from '@/lib/stores/auth';

/** Returns a function that runs `action` at once, or after sign-in when the user is a guest. */
export function useRequireSignIn(): (action: GatedAction) => void {
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    (action) => {
      const uid = store.get(uidAtom);
      if (uid) {
        action.run(uid);
        return;
      }
      store.set(pendingActionAtom, action);
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
