import type { Favorite } from '../favorites/favorite';
import type { SessionType } from '../schedules/sessionType';

export function isFollowingSessionType(
  { sessionTypes }: Pick<Favorite, 'sessionTypes'>,
  type: SessionType,
): boolean {
  return sessionTypes.length === 0 || sessionTypes.includes(type);
}
