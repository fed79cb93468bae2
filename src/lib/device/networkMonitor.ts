import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/lib/services/deviceServices';

// Only `isConnected` is used, so the reachability probe to a third party's server is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected ?? true)),
};
