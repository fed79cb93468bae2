import type { PushMessage, PushRegistration } from '@fresh-sheet/domain/notifications/push';

/** 'unregistered' means that the token will never work again and must be deleted. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  /** Rejects when the failure may pass, so that the caller can retry. */
  send(registration: PushRegistration, message: PushMessage): Promise<PushResult>;
}
