import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return (): void => subscription.remove();
  }, [isActive, onPress]);
}
