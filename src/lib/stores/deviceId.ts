import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { type AtomStore, createStoredAtom } from './storedAtom';

const deviceIdAtom = createStoredAtom('deviceId', z.uuid().nullable(), null);

/** Returns this installation's random id, creating it on first use. No account is tied to it. */
export function getDeviceId(store: AtomStore): string {
  const storedId = store.get(deviceIdAtom);
  if (storedId) return storedId;

  const deviceId = randomUUID();
  store.set(deviceIdAtom, deviceId);
  return deviceId;
}
