import { PUSH_CHANNEL_NAMES } from '@fresh-sheet/domain/notifications/pushChannels';
import {
  AndroidImportance,
  deleteNotificationChannelAsync,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

/** The `defaultChannel` of app.json, to which FCM posts a push whose own channel does not exist. */
const MUTED_CHANNEL_ID = 'signed-out';

/** Android restores a deleted channel with the settings that the user gave it. */
export async function createPushChannels(): Promise<void> {
  await Promise.all(
    Object.entries(PUSH_CHANNEL_NAMES).map(([channelId, name]) =>
      setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH }),
    ),
  );
  await deleteNotificationChannelAsync(MUTED_CHANNEL_ID);
}

/**
 * Hides every push, without a connection, by leaving only a blocked channel. The other channels are
 * deleted rather than blocked, because an app cannot raise a channel's importance again.
 */
export async function mutePushChannels(): Promise<void> {
  await setNotificationChannelAsync(MUTED_CHANNEL_ID, {
    name: 'Signed-out accounts',
    importance: AndroidImportance.NONE,
  });
  await Promise.all(
    Object.keys(PUSH_CHANNEL_NAMES).map((channelId) => deleteNotificationChannelAsync(channelId)),
  );
}

export async function arePushChannelsMuted(): Promise<boolean> {
  return (await getNotificationChannelAsync(MUTED_CHANNEL_ID)) !== null;
}
