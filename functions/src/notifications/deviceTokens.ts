import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { epochMsSchema } from '@fresh-sheet/domain/fields/timestamps';
import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import type { unregisterDeviceContract } from '@fresh-sheet/domain/notifications/notificationContracts';
import {
  type PushRegistration,
  pushRegistrationSchema,
} from '@fresh-sheet/domain/notifications/push';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { PublicCaller } from '../core/callables';
import { parseValidDocuments } from '../core/documents';
import { createKeyedHash } from '../core/keyedHash';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';

const MAX_DEVICES_PER_USER = 10;
const MAX_IN_FILTER_VALUE_COUNT = 30;

/** `deviceTokens/{hash of token}`, so a token belongs to one user at a time. */
const deviceTokenSchema = pushRegistrationSchema.extend({
  id: documentIdSchema,
  userId: documentIdSchema,
  registeredAt: epochMsSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

function getDeviceReference(context: ServerContext, token: string): DocumentReference {
  const deviceId = createKeyedHash(context, 'deviceToken', token);
  return context.db.collection(COLLECTIONS.deviceTokens).doc(deviceId);
}

export async function readDeviceTokens(db: Firestore, userIds: string[]): Promise<DeviceToken[]> {
  const results = await Promise.all(
    splitIntoChunks([...new Set(userIds)], MAX_IN_FILTER_VALUE_COUNT).map((chunk) =>
      db.collection(COLLECTIONS.deviceTokens).where('userId', 'in', chunk).get(),
    ),
  );
  return results.flatMap(({ docs }) => parseValidDocuments(docs, deviceTokenSchema));
}

/** Assigns the token to `user`, and drops their oldest devices beyond `MAX_DEVICES_PER_USER`. */
export async function registerDevice(
  context: ServerContext,
  user: User,
  registration: PushRegistration,
): Promise<null> {
  const { db, clock } = context;
  const reference = getDeviceReference(context, registration.token);
  const device: DeviceToken = {
    ...registration,
    id: reference.id,
    userId: user.id,
    registeredAt: clock.now(),
  };

  await runUserTransaction(db, user.id, async (transaction) => {
    const storedDevices = await transaction.get(reference.parent.where('userId', '==', user.id));
    const excessDevices = storedDevices.docs
      .filter(({ id }) => id !== device.id)
      .sort((first, second) => second.get('registeredAt') - first.get('registeredAt'))
      .slice(MAX_DEVICES_PER_USER - 1);
    for (const excessDevice of excessDevices) transaction.delete(excessDevice.ref);
    transaction.set(reference, device);
  });
  return null;
}

/** Compares `userId`, so that a late request cannot remove the next user's registration. */
export async function unregisterDevice(
  context: ServerContext,
  _caller: PublicCaller,
  { token, userId }: CallableRequest<typeof unregisterDeviceContract>,
): Promise<null> {
  const reference = getDeviceReference(context, token);
  await context.db.runTransaction(async (transaction) => {
    const device = await transaction.get(reference);
    if (device.get('userId') === userId) transaction.delete(reference);
  });
  return null;
}
