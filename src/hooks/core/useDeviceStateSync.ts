import { focusManager, onlineManager } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/providers/ServicesProvider';
import { deviceTimeAtom, isConnectedAtom, isForegroundAtom } from '@/lib/stores/device';

/** Copies the time, connectivity and foreground state into their atoms and the query client. */
export function useDeviceStateSync(): void {
  const { clock, network } = useServices();
  const store = useStore();

  useEffect(() => clock.subscribe(() => store.set(deviceTimeAtom, clock.now())), [clock, store]);

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        store.set(isConnectedAtom, isConnected);
        onlineManager.setOnline(isConnected);
      }),
    [network, store],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isForeground = appState !== 'background';
      store.set(isForegroundAtom, isForeground);
      focusManager.setFocused(isForeground);
    });
    return (): void => subscription.remove();
  }, [store]);
}
