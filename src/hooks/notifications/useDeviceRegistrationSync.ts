import { useMutation } from '@tanstack/react-query';
import { useStore } from 'jotai';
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
  const { permission } = usePushPermission();
  const { mutate: syncRegistration, error } = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: 'deviceRegistration' },
    mutationFn: () => syncDeviceRegistration(services, store),
  });

  useEffect(() => {
    if (permission) syncRegistration();
  }, [permission, syncRegistration]);

  useEffect(() => {
    const unsubscribers = [uidAtom, isConnectedAtom, isForegroundAtom].map((stateAtom) =>
      store.sub(stateAtom, syncRegistration),
    );
    return (): void => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [store, syncRegistration]);

  // A dead connection can recover without any event, so each clock tick retries.
  useEffect(() => {
    if (!isConnectionError(error)) return;
    return services.clock.subscribe(syncRegistration);
  }, [error, services, syncRegistration]);
}
