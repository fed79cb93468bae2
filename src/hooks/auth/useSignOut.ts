import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { signOutUser } from '@/lib/api/authState';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns the app's one sign-out function. It also closes every screen above the tabs. */
export function useSignOut(): () => Promise<void> {
  const { firebase } = useServices();
  const navigation = useNavigation();

  return useCallback(async () => {
    await signOutUser(firebase);
    navigation.dispatch(StackActions.popTo('Tabs'));
  }, [firebase, navigation]);
}
