import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { type GatedAction, invitationCodeAtom, pendingActionAtom } from '@/lib/stores/auth';
import { useUid } from './useUid';

/**
 * Closes the sign-in screen once the user is signed in and runs the gated action, which it returns.
 * The action moves from its atom into the screen's state, so leaving the screen drops it.
 */
export function useResumeAfterSignIn(): GatedAction | null {
  const navigation = useNavigation();
  const store = useStore();
  const uid = useUid();
  const [gatedAction] = useState(() => store.get(pendingActionAtom));

  useEffect(() => store.set(pendingActionAtom, null), [store]);

  useEffect(() => {
    if (!uid) return;
    playSuccessHaptic();
    store.set(invitationCodeAtom, null);
    navigation.goBack();
    gatedAction?.run(uid);
  }, [uid, gatedAction, navigation, store]);

  return gatedAction;
}
