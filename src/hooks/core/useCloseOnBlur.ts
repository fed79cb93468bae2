import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Closes a sheet or modal when its screen loses focus. It is drawn above the navigator, so it
 * would cover the screen that a link or a tapped push opens. Does nothing outside a screen.
 */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isOpen) return;
    return navigation?.addListener('blur', () => onClose());
  }, [navigation, isOpen, onClose]);
}
