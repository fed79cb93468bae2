import {
  registerDeviceContract,
  unregisterDeviceContract,
} from '@fresh-sheet/domain/notifications/notificationContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { callFunction } from '@/lib/api/callFunction';
import type { AppServices } from '@/lib/services/appServices';
import { uidAtom } from '@/lib/stores/auth';
import { type DeviceRegistration, deviceRegistrationAtom } from '@/lib/stores/notifications';
import type { AtomStore } from '@/lib/stores/storedAtom';

/** Restores a registration that the server dropped, such as a user's eleventh device. */
const REGISTRATION_MAX_AGE_MS = 7 * DAY_MS;

async function removeRegistration(
  { firebase }: AppServices,
  store: AtomStore,
  { token, userId }: DeviceRegistration,
): Promise<void> {
  await callFunction(firebase, unregisterDeviceContract, { token, userId });
  store.set(deviceRegistrationAtom, null);
}

async function ensureRegistration(
  services: AppServices,
  store: AtomStore,
  userId: string,
): Promise<void> {
  const { push, firebase, clock } = services;
  // `register` would show the system prompt, which must follow the app's explanation.
  if ((await push.permissionState()) !== 'granted') return;
  const registration = await push.register();
  if (!registration) return;

  const { token } = registration;
  const stored = store.get(deviceRegistrationAtom);
  const isRecent = clock.now() - (stored?.confirmedAt ?? 0) < REGISTRATION_MAX_AGE_MS;
  if (stored?.token === token && isRecent) return;
  if (stored && stored.token !== token) await removeRegistration(services, store, stored);

  // Stored before the call, which can commit although its reply is lost.
  store.set(deviceRegistrationAtom, { userId, token, confirmedAt: null });
  await callFunction(firebase, registerDeviceContract, registration);
  store.set(deviceRegistrationAtom, { userId, token, confirmedAt: clock.now() });
}

/**
 * Makes this device receive the pushes of the signed-in user and of nobody else. It is safe to
 * call again after a rejection, but calls must not overlap.
 */
export async function syncDeviceRegistration(
  services: AppServices,
  store: AtomStore,
): Promise<void> {
  const uid = store.get(uidAtom);
  const stored = store.get(deviceRegistrationAtom);

  if (stored && stored.userId !== uid) {
    store.set(deviceRegistrationAtom, { ...stored, confirmedAt: null });
    await services.push.unregister();
    await removeRegistration(services, store, stored);
  }
  if (uid) await ensureRegistration(services, store, uid);
}
