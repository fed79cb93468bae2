import { type PushRegistration, pushDataSchema } from '@fresh-sheet/domain/notifications/push';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { PermissionState, Unsubscribe } from '@/lib/services/deviceServices';
import type { PushEvent, PushGateway } from '@/lib/services/pushGateway';
import { arePushChannelsMuted, createPushChannels, mutePushChannels } from './androidPushChannels';
import { resolvePermissionState } from './permissionState';

/** Without a connection, iOS leaves the request for a token unanswered. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

/** On Android each request pauses the app, even when the permission is already granted. */
async function ensurePermission(): Promise<boolean> {
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function registerDevice(): Promise<PushRegistration | null> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') await createPushChannels();
  if (!(await ensurePermission())) return null;

  const { data: token } = await rejectAfterTimeout(
    Notifications.getDevicePushTokenAsync(),
    TOKEN_TIMEOUT_MS,
  );
  if (Platform.OS === 'android') return { platform: 'android', token, isSandbox: false };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { platform: 'ios', token, isSandbox: environment === 'development' };
}

/** iOS stops pushes at once. Android needs a connection to delete its token, so it also mutes. */
async function unregisterDevice(): Promise<void> {
  await Promise.allSettled([
    Platform.OS === 'android' && mutePushChannels(),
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

/** In the foreground, a push without a channel goes to expo-notifications' own audible fallback. */
async function getForegroundBehavior(): Promise<Notifications.NotificationBehavior> {
  const isMuted = Platform.OS === 'android' && (await arePushChannelsMuted());
  return {
    shouldShowBanner: !isMuted,
    shouldShowList: !isMuted,
    // Android shows no banner for a notification that may not make a sound.
    shouldPlaySound: Platform.OS === 'android' && !isMuted,
    shouldSetBadge: false,
  };
}

/** Call it while the entry module loads: without a handler, a foreground push is not shown. */
export function createNativePushGateway(): PushGateway {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    register: registerDevice,
    unregister: unregisterDevice,
    onReceive: subscribeToPushes,
    permissionState: getPermissionState,
  };
}
