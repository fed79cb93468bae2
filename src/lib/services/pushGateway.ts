import type { PushMessage, PushRegistration } from '@fresh-sheet/domain/notifications/push';
import type { PermissionState, Unsubscribe } from './deviceServices';

export interface PushEvent {
  /** 'opened' is a tap on the notification, including the tap that launched the app. */
  type: 'received' | 'opened';
  data: PushMessage['data'];
}

export interface PushGateway {
  /** Shows the system prompt if it is due. Resolves to null when permission is not granted. */
  register(): Promise<PushRegistration | null>;
  /** Empties the tray and shows no push until the next `register`, even offline. Never rejects. */
  unregister(): Promise<void>;
  onReceive(handler: (event: PushEvent) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
}
