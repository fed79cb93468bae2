import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import { commitScheduleImportContract } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { getUtcDate, listLocalDates } from '@fresh-sheet/domain/time/localDate';
import { db, readData, writeData } from '../support/adminClient';
import { buildReport, buildReview } from '../support/builders';
import { createSignedInClient } from '../support/testClients';
import { createTestReport, createTestReview } from '../support/testContributions';
import { createTestFavorite } from '../support/testFavorites';
import { readInbox } from '../support/testNotifications';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

describe('the deployed triggers', () => {
  async function createFollowedRink() {
    const [rink, follower] = await Promise.all([createTestRink(), createTestUser()]);
    const manager = await createTestManager(rink.id);
    await createTestFavorite(follower.id, rink.id);
    return { rinkId: rink.id, follower, manager };
  }

  function waitForInbox(user: User, expectedBodies: unknown[]): Promise<void> {
    return waitUntil(async () => {
      expect((await readInbox(user.id)).map(({ body }) => body).sort()).toEqual(expectedBodies);
    });
  }

  it('tell a follower about a report', async () => {
    const { rinkId, follower } = await createFollowedRink();
    const author = await createTestUser();
    await createTestReport({ rinkId, userId: author.id, rating: 2, subStatus: ['slushy'] });

    await waitForInbox(follower, ['New ice report: Poor · Slushy']);
  });

  it.each([
    [COLLECTIONS.reports, buildReport, 'follower', 'ice_report'],
    [COLLECTIONS.reviews, buildReview, 'manager', 'manager_review'],
  ] as const)(
    'remove the inbox entry after a deletion in %s',
    async (collectionId, buildPost, recipient, kind) => {
      const scenario = await createFollowedRink();
      const post = buildPost({ rinkId: scenario.rinkId, userId: (await createTestUser()).id });
      const readKinds = async () =>
        (await readInbox(scenario[recipient].id)).map((entry) => entry.kind);
      await writeData(collectionId, post.id, post);
      await waitUntil(async () => expect(await readKinds()).toContain(kind));

      await db.collection(collectionId).doc(post.id).delete();

      await waitUntil(async () => expect(await readKinds()).not.toContain(kind));
    },
  );

  it('tell the manager about a favorite and a review', async () => {
    const { rinkId, manager } = await createFollowedRink();
    const author = await createTestUser();
    await createTestReview({ rinkId, userId: author.id, stars: 4 });

    await waitForInbox(manager, [
      'A skater added your rink to their favorites.',
      'Your rink has a new 4-star review.',
    ]);
  });

  it('make the reminder job check a new follower', async () => {
    const [rink, user] = await Promise.all([
      createTestRink({ hasSchedule: true }),
      createTestUser(),
    ]);

    await createTestFavorite(user.id, rink.id);

    await waitUntil(async () => {
      const state = await readData(COLLECTIONS.reminderStates, getFavoriteId(user.id, rink.id));
      expect(state).toMatchObject({ dueAt: 0 });
    });
  });

  it('make the reminder job rescan a restored rink', async () => {
    const rink = await createTestRink({ hasSchedule: true, status: 'hidden' });

    await writeData(COLLECTIONS.rinks, rink.id, { ...rink, status: 'active' });

    await waitUntil(async () => {
      expect(await readData(COLLECTIONS.reminderRescans, rink.id)).toBeDefined();
    });
  });

  it('send a follower one notification for an import of 60 sessions', async () => {
    const { rinkId, follower, manager } = await createFollowedRink();
    const client = await createSignedInClient(manager);
    const dates = listLocalDates(getUtcDate(Date.now() + 2 * DAY_MS), 60);
    const rows = dates.map((date) => `Public Skate,${date},13:00,14:00`);
    const fileBase64 = Buffer.from(['Title,Date,Start,End', ...rows].join('\n')).toString('base64');

    await client.call(commitScheduleImportContract, { rinkId, fileName: 'season.csv', fileBase64 });

    await waitForInbox(follower, [expect.stringContaining('60')]);
  });
});
