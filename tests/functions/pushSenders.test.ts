import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { readDeviceTokens } from '@fresh-sheet/functions/notifications/deviceTokens';
import { retryPushes } from '@fresh-sheet/functions/notifications/retryPushes';
import { sendNotifications } from '@fresh-sheet/functions/notifications/sendNotifications';
import {
  createLocalApnsSender,
  createLocalFcmSender,
  type LocalPushService,
  type PushResponse,
  startLocalPushService,
} from '../support/localPushServices';
import { buildNotification, NotificationScenario } from '../support/notificationScenario';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { readInbox } from '../support/testNotifications';

const NOW = 1_800_000_000_000;

const MESSAGE: PushMessage = {
  title: 'Maple Arena',
  body: 'New ice report: Poor',
  collapseKey: 'collapse-1',
  expiresAt: NOW + 6 * HOUR_MS,
  data: { notificationId: 'n1', kind: 'ice_report', path: 'rinks/r1/reports' },
};

let service: LocalPushService;

beforeEach(async () => {
  silenceFunctionLogs();
  service = await startLocalPushService();
});

afterEach(() => service.stop());

function buildFcmError(status: number, errorCode: string): PushResponse {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

it('sends FCM the payload that expo-notifications reads on Android', async () => {
  const sender = createLocalFcmSender(service, { now: () => NOW });

  await sender.send({ platform: 'android', token: 'fcm-token', isSandbox: false }, MESSAGE);

  expect(service.requests[0]?.path).toBe('/v1/projects/demo-push/messages:send');
  expect(service.requests[0]?.body).toEqual({
    message: {
      token: 'fcm-token',
      notification: { title: 'Maple Arena', body: 'New ice report: Poor' },
      data: {
        body: '{"notificationId":"n1","kind":"ice_report","path":"rinks/r1/reports"}',
        tag: 'collapse-1',
      },
      android: {
        priority: 'high',
        ttl: '21600s',
        notification: { channel_id: 'ice-reports', tag: 'collapse-1' },
      },
    },
  });
});

it('sends APNs the payload that expo-notifications reads on iOS', async () => {
  const sender = createLocalApnsSender(service);

  await sender.send({ platform: 'ios', token: 'a1b2', isSandbox: false }, MESSAGE);

  expect(service.requests[0]?.path).toBe('/3/device/a1b2');
  expect(service.requests[0]?.headers).toMatchObject({
    authorization: expect.stringMatching(/^bearer [\w-]+\.[\w-]+\.[\w-]+$/),
    'apns-topic': 'app.freshsheet.mobile',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'collapse-1',
    'apns-expiration': '1800021600',
  });
  expect(service.requests[0]?.body).toEqual({
    aps: { alert: { title: 'Maple Arena', body: 'New ice report: Poor' }, sound: 'default' },
    body: { notificationId: 'n1', kind: 'ice_report', path: 'rinks/r1/reports' },
  });
});

describe.each([
  {
    name: 'FCM',
    createSender: createLocalFcmSender,
    deadTokenResponse: buildFcmError(404, 'UNREGISTERED'),
    badRequestResponse: buildFcmError(400, 'INVALID_ARGUMENT'),
    outageResponse: buildFcmError(500, 'INTERNAL'),
  },
  {
    name: 'APNs',
    createSender: createLocalApnsSender,
    deadTokenResponse: { status: 410, body: { reason: 'Unregistered' } },
    badRequestResponse: { status: 400, body: { reason: 'BadDeviceToken' } },
    outageResponse: { status: 503, body: { reason: 'ServiceUnavailable' } },
  },
])('$name', ({ createSender, deadTokenResponse, badRequestResponse, outageResponse }) => {
  /** Notifies a user with one device while the service gives `response`, then restores the service. */
  async function notifyWithResponse(response: PushResponse | null) {
    const scenario = await NotificationScenario.create();
    const { db, clock } = scenario.context;
    const context = { ...scenario.context, pushSender: createSender(service, clock) };
    const user = await scenario.createUser();
    // The libraries repeat some requests themselves, up to four times.
    service.nextResponses.push(...Array.from({ length: 5 }, () => response));
    await sendNotifications(context, [user.id], buildNotification());
    service.nextResponses.length = 0;

    return {
      countDevices: async () => (await readDeviceTokens(db, [user.id])).length,
      readPushedAt: async () => (await readInbox(user.id, db))[0]?.pushedAt,
      runRetryJob: () => retryPushes(context, clock.now() + 2 * MINUTE_MS),
    };
  }

  it('deletes a dead token', async () => {
    const { countDevices } = await notifyWithResponse(deadTokenResponse);

    expect(await countDevices()).toBe(0);
  });

  it('keeps the token after a bad request', async () => {
    const { countDevices } = await notifyWithResponse(badRequestResponse);

    expect(await countDevices()).toBe(1);
  });

  it('does not retry a bad request', async () => {
    const { runRetryJob } = await notifyWithResponse(badRequestResponse);

    await runRetryJob();

    expect(service.requests).toHaveLength(1);
  });

  it.each([
    ['is down', outageResponse],
    ['hangs', null],
  ])('leaves the push to the retry job when the service %s', async (_, response) => {
    const { readPushedAt, runRetryJob } = await notifyWithResponse(response);
    expect(await readPushedAt()).toBeNull();

    await runRetryJob();

    expect(await readPushedAt()).toEqual(expect.any(Number));
  });
});
