import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';

export interface NotificationRequest
  extends Pick<InboxEntry, 'kind' | 'title' | 'body' | 'path' | 'actorId'> {
  /** Identifies the event within `kind`. A user gets one inbox entry and one push per key. */
  key: string;
  /** True when the sender guarantees that `key` is never repeated, which saves a read. */
  isKeyUnique?: boolean;
  /** The content that it describes. Hiding that content deletes the inbox entries. */
  source?: ContentTarget;
  /** Pushes of one `kind` that share this key replace each other in the tray. */
  collapseKey?: string;
  /** A higher revision of a key that was already sent rewrites its entry without a push. */
  revision?: number;
  /** No push is delivered after this instant. Defaults to a day from now. */
  pushExpiresAt?: number;
}

export interface AddressedNotification extends NotificationRequest {
  userId: string;
}
