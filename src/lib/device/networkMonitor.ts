import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor, Unsubscribe } from '@/lib/services/deviceServices';

// Only `isConnected` is used, so the reachability probe to a third party's server is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe(onChange): Unsubscribe {
    const unsubscribe = NetInfo.addEventListener((state) => onChange(state.isConnected ?? true));
    // iOS reports no change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
