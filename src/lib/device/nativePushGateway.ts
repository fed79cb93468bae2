import { type PushRegistration, pushDataSchema } from '@fresh-sheet/domain/notifications/push';
import { PUSH_CHANNEL_NAMES } from '@fresh-sheet/domain/notifications/pushChannels';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { PermissionState, Unsubscribe } from '@/lib/services/deviceServices';
import type { PushEvent, PushGateway } from '@/lib/services/pushGateway';
import { resolvePermissionState } from './permissionState';

/** Without a connection, iOS leaves the request for a token unanswered. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

async function createAndroidChannels(): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all(
    Object.entries(PUSH_CHANNEL_NAMES).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, { name, importance }),
    ),
  );
}

/** On Android each request pauses the app, even when the permission is already granted. */
async function ensurePermission(): Promise<boolean> {
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function registerDevice(): Promise<PushRegistration | null> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  if (!(await ensurePermission())) return null;

  const { data: token } = await rejectAfterTimeout(
    Notifications.getDevicePushTokenAsync(),
    TOKEN_TIMEOUT_MS,
  );
  if (Platform.OS === 'android') return { platform: 'android', token, isSandbox: false };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { platform: 'ios', token, isSandbox: environment === 'development' };
}

/** iOS stops pushes at once. Android needs a connection to delete its token, and may fail. */
async function unregisterDevice(): Promise<void> {
  await Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

function subscribeToPushes(handler: (event: PushEvent) => void): Unsubscribe {
  let lastOpenedKey: string | null = null;

  function emitEvent(type: PushEvent['type'], notification: Notifications.Notification): void {
    const { data } = pushDataSchema.safeParse(notification.request.content.data);
    if (data) handler({ type, data });
  }

  // The tap that launches the app can arrive both as the last response and through the listener.
  // The key includes the date, because notifications that replace each other share an identifier.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const key = `${notification.request.identifier}:${notification.date}`;
    if (key === lastOpenedKey) return;
    lastOpenedKey = key;
    Notifications.clearLastNotificationResponse();
    emitEvent('opened', notification);
  }

  const receivedSubscription = Notifications.addNotificationReceivedListener((notification) =>
    emitEvent('received', notification),
  );
  const openedSubscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => {
    receivedSubscription.remove();
    openedSubscription.remove();
  };
}

async function getPermissionState(): Promise<PermissionState> {
  return resolvePermissionState(await Notifications.getPermissionsAsync());
}

/** Call it while the entry module loads: without a handler, a foreground push is not shown. */
export function createNativePushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    register: registerDevice,
    unregister: unregisterDevice,
    onReceive: subscribeToPushes,
    permissionState: getPermissionState,
  };
}
