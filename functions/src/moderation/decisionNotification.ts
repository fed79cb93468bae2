import { APP_PATHS, buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { AuditEntry } from '@fresh-sheet/domain/moderation/auditEntry';
import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';

/** Returns the notification for `entry.userId`, or null when the action sends none. */
export function buildDecisionNotification(
  entry: AuditEntry,
): Pick<InboxEntry, 'title' | 'body' | 'path'> | null {
  const { action, rink } = entry;
  if (!rink) return null;
  const reason = entry.reason ?? '';
  const claimPath = buildAppPath('claim', rink.id);

  switch (action) {
    case 'claim_approved':
      return {
        title: `You now manage ${rink.name}`,
        body: 'Your claim was approved. You can edit the listing and publish a schedule.',
        path: claimPath,
      };
    case 'claim_rejected':
      return { title: `Your claim on ${rink.name} wasn't approved`, body: reason, path: claimPath };
    case 'manager_removed':
      return { title: `You no longer manage ${rink.name}`, body: reason, path: claimPath };
    case 'rink_approved':
      return {
        title: `${rink.name} is on the map`,
        body: 'Thanks for adding it. Every skater can find it now.',
        path: buildAppPath('rink', rink.id),
      };
    case 'rink_rejected':
      return { title: `${rink.name} wasn't added`, body: reason, path: APP_PATHS.myRinkRequests };
    default:
      return null;
  }
}
