import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { PUSH_CHANNEL_IDS } from '@fresh-sheet/domain/notifications/pushChannels';
import {
  FirebaseMessagingError,
  type Messaging,
  type TokenMessage,
} from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/serverContext';
import type { PushResult, PushSender } from './pushSender';

const UNREGISTERED_ERROR_CODE = 'messaging/registration-token-not-registered';

/** A bad payload or project gives these too, so they do not prove that the token is dead. */
const REJECTED_ERROR_CODES = ['messaging/invalid-argument', 'messaging/mismatched-credential'];

function buildFcmMessage(token: string, message: PushMessage, now: number): TokenMessage {
  const { title, body, collapseKey: tag, expiresAt, data } = message;
  return {
    token,
    notification: { title, body },
    // expo-notifications parses `body` into `content.data`, and reads `tag` in the foreground.
    data: { body: JSON.stringify(data), tag },
    android: {
      priority: 'high',
      ttl: Math.max(0, expiresAt - now),
      notification: { channelId: PUSH_CHANNEL_IDS[data.kind], tag },
    },
  };
}

export function createFcmSender(messaging: Messaging, clock: ServerContext['clock']): PushSender {
  return {
    async send({ token }, message): Promise<PushResult> {
      try {
        await messaging.send(buildFcmMessage(token, message, clock.now()));
        return 'sent';
      } catch (error) {
        if (!(error instanceof FirebaseMessagingError)) throw error;
        if (error.code === UNREGISTERED_ERROR_CODE) return 'unregistered';
        if (!REJECTED_ERROR_CODES.includes(error.code)) throw error;
        logger.error(`FCM rejected a push with code "${error.code}": ${error.message}`);
        return 'rejected';
      }
    },
  };
}
