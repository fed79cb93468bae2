import { atom } from 'jotai';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

const pushReasonSchema = z.enum(['favorite', 'listing', 'opening', 'offer', 'claim', 'new_rink']);

/** What the user just created, which makes push notifications useful to them. */
export type PushReason = z.infer<typeof pushReasonSchema>;

/** The reasons that were already explained on this device, oldest first. */
export const explainedPushReasonsAtom = createStoredAtom(
  'explainedPushReasons',
  z.array(pushReasonSchema),
  [],
);

export const isPushExplanationOpenAtom = atom(false);

const deviceRegistrationSchema = z.object({
  userId: z.string(),
  token: z.string(),
  confirmedAt: z.number().nullable(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

/** What the server may hold for this device. It outlives a sign-out until the server removes it. */
export const deviceRegistrationAtom = createStoredAtom(
  'deviceRegistration',
  deviceRegistrationSchema.nullable(),
  null,
);
