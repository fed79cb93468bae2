import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { pushRegistrationSchema } from './push';

export const registerDeviceContract = {
  name: 'registerDevice',
  request: pushRegistrationSchema,
  response: z.null(),
} satisfies CallableContract;

/** Needs no sign-in, because it is called after sign-out. Knowing `token` is the authorization. */
export const unregisterDeviceContract = {
  name: 'unregisterDevice',
  request: z.object({ token: pushRegistrationSchema.shape.token, userId: documentIdSchema }),
  response: z.null(),
} satisfies CallableContract;
