import { useMutation } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { isConnectionError } from '@/lib/api/requestErrors';
import { syncDeviceRegistration } from '@/lib/offline/syncDeviceRegistration';
import { useServices } from '@/lib/providers/ServicesProvider';
import { uidAtom } from '@/lib/stores/auth';
import { isConnectedAtom, isForegroundAtom } from '@/lib/stores/device';
import { usePushPermission } from './usePushPermission';

/** Syncs the device's push registration whenever the account, permission or connection changes. */
export function useDeviceRegistrationSync(): void {
  const services = useServices();
  const store = useStore();
  const isConnected = useAtomValue(isConnectedAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const { permission } = usePushPermission();
  const { mutate: syncRegistration, error } = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: 'deviceRegistration' },
    mutationFn: () => syncDeviceRegistration(services, store),
  });

  useEffect(
    () =>
      store.sub(uidAtom, () => {
        // The sync also does this, but it can be queued behind one that waits for a response.
        if (!store.get(uidAtom)) services.push.unregister();
        syncRegistration();
      }),
    [services, store, syncRegistration],
  );

  useEffect(() => {
    if (permission && isConnected && isForeground) syncRegistration();
  }, [permission, isConnected, isForeground, syncRegistration]);

  // A dead connection can recover without any event, so each clock tick retries.
  useEffect(() => {
    if (!isConnectionError(error)) return;
    return services.clock.subscribe(syncRegistration);
  }, [error, services, syncRegistration]);
}
