import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';

/** Returns a function that opens Add rink with `name` filled in, after sign-in for a guest. */
export function useOpenAddRink(name?: string): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  return () => {
    Keyboard.dismiss();
    requireSignIn({
      description: 'help you add the rink',
      run: () => navigation.navigate('AddRink', { name }),
    });
  };
}
