import type { NetworkMonitor, Unsubscribe } from '@/lib/services/deviceServices';
import { networkAtom, type PreviewSettings, previewStore } from './previewSettings';

function observeNetwork(onChange: (network: PreviewSettings['network']) => void): Unsubscribe {
  onChange(previewStore.get(networkAtom));
  return previewStore.sub(networkAtom, () => onChange(previewStore.get(networkAtom)));
}

export const networkMonitor: NetworkMonitor = {
  subscribe: (onChange) => observeNetwork((network) => onChange(network !== 'offline')),
};

/** Makes Firestore, Auth, callables (all of which use `fetch`) and images obey the switch. */
export function startNetworkSimulation(): void {
  const realFetch = window.fetch;
  let connection = new AbortController();

  window.fetch = async (input, init): Promise<Response> => {
    if (previewStore.get(networkAtom) === 'stalled') {
      await new Promise((resolve) => connection.signal.addEventListener('abort', resolve));
    }
    if (previewStore.get(networkAtom) !== 'online') throw new TypeError('Failed to fetch');
    const signals = init?.signal ? [connection.signal, init.signal] : [connection.signal];
    return realFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  observeNetwork((network) => {
    connection.abort(new TypeError('Failed to fetch'));
    connection = new AbortController();
    navigator.serviceWorker.register(`/imageBlocker.js?network=${network}`);
    // On this event Firestore reconnects at once, instead of after its backoff delay.
    window.dispatchEvent(new Event('online'));
  });
}
