import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import appConfig from '../../../../app.json';
import { createNativePushGateway } from '../nativePushGateway';

/** The importance of each Android channel, by channel id. */
const mockChannels = new Map();

// The package requires its native module on import under the Android preset.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 'none', HIGH: 'high' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, { importance }) => mockChannels.set(id, importance),
  getNotificationChannelAsync: async (id) => (mockChannels.has(id) ? { id } : null),
  deleteNotificationChannelAsync: async (id) => mockChannels.delete(id),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));

const notificationsMock =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

const PUSH_DATA = { notificationId: 'n1', kind: 'ice_report', path: 'rinks/r1/reports' };

function buildResponse(date: number, data: object = PUSH_DATA): object {
  return { notification: { date, request: { identifier: 'collapse-1', content: { data } } } };
}

function subscribeToPushes(): jest.Mock {
  const handler = jest.fn();
  createNativePushGateway().onReceive(handler);
  return handler;
}

function emitTap(response: object): void {
  const [listener] = notificationsMock.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

function getForegroundBehavior() {
  const [{ handleNotification }] = notificationsMock.setNotificationHandler.mock.lastCall;
  return handleNotification();
}

afterEach(() => {
  mockChannels.clear();
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('register', () => {
  it("returns the platform's own token", async () => {
    expect(await createNativePushGateway().register()).toEqual(
      Platform.select({
        ios: { platform: 'ios', token: 'device-token', isSandbox: true },
        android: { platform: 'android', token: 'device-token', isSandbox: false },
      }),
    );
  });

  it('creates the Android channels before the prompt', async () => {
    let channelCountAtPrompt: number | undefined;
    notificationsMock.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCountAtPrompt = mockChannels.size;
      return { granted: true };
    });

    await createNativePushGateway().register();

    expect(channelCountAtPrompt).toBe(Platform.select({ ios: 0, android: 5 }));
  });

  it('does not request a permission that is already granted', async () => {
    notificationsMock.getPermissionsAsync.mockResolvedValueOnce({ granted: true });

    await createNativePushGateway().register();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns null when permission is refused', async () => {
    notificationsMock.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await createNativePushGateway().register()).toBeNull();
  });

  it('rejects when the system never supplies a token', async () => {
    jest.useFakeTimers();
    notificationsMock.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(jest.fn()));

    const assertion = expect(createNativePushGateway().register()).rejects.toThrow('timed out');
    await jest.runAllTimersAsync();

    await assertion;
  });
});

describe('unregister without a connection', () => {
  let gateway: ReturnType<typeof createNativePushGateway>;

  beforeEach(async () => {
    gateway = createNativePushGateway();
    await gateway.register();
    notificationsMock.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));
    await gateway.unregister();
  });

  it('empties the tray', () => {
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it("leaves Android only the manifest's default channel, blocked", () => {
    const [, { defaultChannel }] = appConfig.expo.plugins.find(
      ([pluginName]) => pluginName === 'expo-notifications',
    );

    expect([...mockChannels]).toEqual(
      Platform.select({ ios: [], android: [[defaultChannel, 'none']] }),
    );
  });

  it('hides a push that still reaches Android in the foreground', async () => {
    const isShown = Platform.select({ ios: true, android: false });

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
    });
  });

  it('shows pushes again after the next registration', async () => {
    await gateway.register();

    expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: true });
  });
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a missing permission with canAskAgain %s as %s', async (canAskAgain, expected) => {
  notificationsMock.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await createNativePushGateway().permissionState()).toBe(expected);
});

it('shows a banner for a push in the foreground', async () => {
  createNativePushGateway();

  expect(await getForegroundBehavior()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: Platform.select({ ios: false, android: true }),
  });
});

describe('onReceive', () => {
  it('reports the launching tap once when the listener repeats it', () => {
    notificationsMock.getLastNotificationResponse.mockReturnValueOnce(buildResponse(1));
    const handler = subscribeToPushes();

    emitTap(buildResponse(1));

    expect(handler.mock.calls).toEqual([[{ type: 'opened', data: PUSH_DATA }]]);
  });

  it('clears the launching tap, so that a later subscriber does not get it', () => {
    notificationsMock.getLastNotificationResponse.mockReturnValueOnce(buildResponse(1));

    subscribeToPushes();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports taps on two notifications that share an identifier', () => {
    const handler = subscribeToPushes();

    emitTap(buildResponse(1));
    emitTap(buildResponse(2));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a notification with malformed data', () => {
    const handler = subscribeToPushes();

    emitTap(buildResponse(1, { path: 42 }));

    expect(handler).not.toHaveBeenCalled();
  });
});
