import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { coordinatesSchema } from '../geo/coordinates';
import { townNameSchema } from '../geo/town';
import { notificationKindSchema } from '../notifications/notification';

export const DISPLAY_NAME_MAX_LENGTH = 60;

/** `users/{uid}`. The owner writes the home fields and `disabledNotificationKinds`. */
export const userSchema = z.object({
  id: documentIdSchema,
  authSubject: documentIdSchema,
  displayName: z.string(),
  homeTown: townNameSchema.nullable(),
  homeLat: coordinatesSchema.shape.lat.nullable(),
  homeLng: coordinatesSchema.shape.lng.nullable(),
  disabledNotificationKinds: z.array(notificationKindSchema),
  referralCode: z.string(),
  referredBy: documentIdSchema.nullable(),
  points: z.number().int(),
  reportCount: z.number().int(),
  reviewCount: z.number().int(),
  rewardedReferralCount: z.number().int(),
  status: z.enum(['active', 'suspended', 'deleting']),
  termsAcceptedAt: epochMsSchema,
  createdAt: epochMsSchema,
});
export type User = z.infer<typeof userSchema>;

export function buildNewUser(
  fields: Pick<User, 'id' | 'displayName' | 'referralCode' | 'referredBy'>,
  now: number,
): User {
  return {
    ...fields,
    authSubject: fields.id,
    homeTown: null,
    homeLat: null,
    homeLng: null,
    disabledNotificationKinds: [],
    points: 0,
    reportCount: 0,
    reviewCount: 0,
    rewardedReferralCount: 0,
    status: 'active',
    termsAcceptedAt: now,
    createdAt: now,
  };
}
