import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isActive`, Android's back button calls `onPress` instead of leaving the screen. Of
 * several active callers, the one that became active last receives the press.
 */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return (): void => subscription.remove();
  }, [isActive]);
}
