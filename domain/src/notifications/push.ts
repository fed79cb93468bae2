import { z } from 'zod';
import { notificationKindSchema } from './notification';

/** A device's address on its platform's own push channel: APNs or FCM. */
export const pushRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:.-]{1,4096}$/),
  /** True for an iOS build that is signed for the APNs sandbox. */
  isSandbox: z.boolean(),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushDataSchema = z.object({
  notificationId: z.string(),
  kind: notificationKindSchema,
  path: z.string(),
});

export interface PushMessage {
  title: string;
  body: string;
  /** Messages with the same key replace each other in the notification tray. */
  collapseKey: string;
  /** The push service discards the message if the device is still unreachable at this instant. */
  expiresAt: number;
  data: z.infer<typeof pushDataSchema>;
}
