import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type { Notification, Provider, ProviderOptions, ResponseFailure } from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';
import type { PushResult, PushSender } from './pushSender';

const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken'];

/** These include BadDeviceToken, which a wrong environment or bundle id also causes. */
const REJECTED_STATUS_CODES = [400, 413];

interface ApnsConfig {
  bundleId: string;
  providerOptions: ProviderOptions;
}

async function buildApnsNotification(
  bundleId: string,
  message: PushMessage,
): Promise<Notification> {
  const { default: apn } = await import('@parse/node-apn');
  const notification = new apn.Notification();
  notification.topic = bundleId;
  notification.pushType = 'alert';
  notification.collapseId = message.collapseKey;
  notification.expiry = Math.floor(message.expiresAt / SECOND_MS);
  notification.alert = { title: message.title, body: message.body };
  notification.sound = 'default';
  // expo-notifications exposes only this top-level key as `content.data`.
  notification.payload = { body: message.data };
  return notification;
}

function classifyFailure({ status = 0, response, error }: ResponseFailure): PushResult {
  const reason = response?.reason ?? String(error);
  if (UNREGISTERED_REASONS.includes(reason)) return 'unregistered';

  const description = `APNs request failed with status ${status} and reason "${reason}"`;
  if (!REJECTED_STATUS_CODES.includes(status)) throw new Error(description);
  logger.error(description);
  return 'rejected';
}

/** Calls `getConfig` only when sending, because secrets are unreadable while the module loads. */
export function createApnsSender(getConfig: () => ApnsConfig): PushSender {
  // Apple requires that connections and their signed token are reused between pushes.
  const providers: { sandbox?: Provider; production?: Provider } = {};

  async function getProvider(isSandbox: boolean): Promise<Provider> {
    const { default: apn } = await import('@parse/node-apn');
    const environment = isSandbox ? 'sandbox' : 'production';
    providers[environment] ??= new apn.Provider({
      ...getConfig().providerOptions,
      production: !isSandbox,
    });
    return providers[environment];
  }

  return {
    async send({ token, isSandbox }, message): Promise<PushResult> {
      const provider = await getProvider(isSandbox);
      const notification = await buildApnsNotification(getConfig().bundleId, message);
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? classifyFailure(failure) : 'sent';
    },
  };
}
