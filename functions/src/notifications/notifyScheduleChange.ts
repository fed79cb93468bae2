import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { isFollowingSessionType } from '@fresh-sheet/domain/notifications/followedSessionTypes';
import { buildScheduleChangeContent } from '@fresh-sheet/domain/notifications/notificationContent';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { iterateFollowers } from './followers';
import type { AddressedNotification } from './notificationRequest';
import { type ChangeGroup, joinChangeGroup } from './scheduleChangeGroups';
import { deliverNotifications } from './sendNotifications';

/** Returns null when `follower` made the changes, or follows none of their session types. */
function buildNotification(
  rink: Rink,
  group: ChangeGroup,
  follower: Favorite,
): AddressedNotification | null {
  const changes = group.changes.filter(({ sessionTypes }) =>
    sessionTypes.some((type) => isFollowingSessionType(follower, type)),
  );
  const latestChange = changes.at(-1);
  if (!latestChange || follower.userId === group.actorId) return null;

  return {
    ...buildScheduleChangeContent(rink, latestChange, changes.length),
    userId: follower.userId,
    key: group.id,
    // It comes from the rink, so a block with its manager must not silence a cancellation.
    actorId: null,
    revision: changes.length,
  };
}

export async function notifyScheduleChange(
  context: ServerContext,
  changeId: string,
): Promise<void> {
  const group = await joinChangeGroup(context.db, changeId);
  if (!group) return;
  const rink = await readActiveRink(context.db, group.rinkId);
  if (!rink) return;

  for await (const followers of iterateFollowers(context.db, rink.id)) {
    await deliverNotifications(
      context,
      followers.flatMap((follower) => buildNotification(rink, group, follower) ?? []),
    );
  }
}
