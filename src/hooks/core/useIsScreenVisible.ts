import { NavigationContext } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { isForegroundAtom } from '@/lib/stores/device';

/**
 * Returns true while the app is in the foreground and the enclosing screen is focused. Unlike
 * `useIsFocused`, it also works outside a screen, such as in a sheet, which counts as focused.
 */
export function useIsScreenVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const isForeground = useAtomValue(isForegroundAtom);

  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return (): void => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);

  return isForeground && isFocused;
}
