import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type FavoriteOptions, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Sample } from './sample';

const FOLLOWING_MEMBER_COUNT = 12;

type SampleFavorite = [user: User, rink: Rink, options?: Partial<FavoriteOptions>];

function listFavorites({ users, members, rinks }: Sample): SampleFavorite[] {
  const followers = members.toronto.slice(0, FOLLOWING_MEMBER_COUNT);
  return [
    [users.skater, rinks.managed],
    [users.skater, rinks.outdoor],
    [users.skater, rinks.stackedIndoor, { sessionTypes: ['open_skate', 'stick_and_puck'] }],
    [users.skater, rinks.roller, { notify: false }],
    [users.goalie, rinks.managed, { sessionTypes: ['drop_in_hockey'] }],
    [users.goalie, rinks.longName],
    [users.captain, rinks.managed, { sessionTypes: ['league'] }],
    [users.captain, rinks.unclaimed],
    ...followers.map((member): SampleFavorite => [member, rinks.managed]),
  ];
}

export async function seedFavorites(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  const batch = db.batch();
  for (const [index, [user, rink, options]] of listFavorites(sample).entries()) {
    batch.set(db.collection(COLLECTIONS.favorites).doc(getFavoriteId(user.id, rink.id)), {
      userId: user.id,
      rinkId: rink.id,
      notify: true,
      sessionTypes: [],
      createdAt: new Date(now - (index + 1) * DAY_MS),
      ...options,
    });
  }
  await batch.commit();
}
