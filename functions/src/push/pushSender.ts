import type { PushMessage, PushRegistration } from '@fresh-sheet/domain/notifications/push';

/**
 * 'unregistered' means that the token will never work again and must be deleted. 'rejected' means
 * that a retry cannot succeed, but the token may be valid: the fault can be in our configuration.
 */
export type PushResult = 'sent' | 'unregistered' | 'rejected';

export interface PushSender {
  /** Rejects when the failure may pass, so that the caller can retry. */
  send(registration: PushRegistration, message: PushMessage): Promise<PushResult>;
}
