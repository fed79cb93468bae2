import {
  pruneSchedules,
  rebuildSchedules,
} from '@fresh-sheet/functions/schedules/scheduleMaintenance';
import { createIsolatedDb } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { buildSession } from '../support/sessionBuilders';
import { createTestSchedule, readSchedule } from '../support/testSchedules';

describe('maintenance of a Los Angeles rink with sessions on January 16 and 23', () => {
  const CREATED_AT = Date.parse('2027-01-08T12:00-08:00');

  async function createScheduledRink() {
    const isolatedDb = createIsolatedDb();
    const rink = buildRink({ timeZone: 'America/Los_Angeles' });
    await isolatedDb.doc(`rinks/${rink.id}`).set(rink);
    const sessions = [
      buildSession({ id: 'first' }),
      buildSession({ id: 'second', date: '2027-01-23' }),
    ];
    await createTestSchedule(rink.id, sessions, { db: isolatedDb, now: CREATED_AT });
    return { isolatedDb, rinkId: rink.id };
  }

  it.each([
    ['2027-01-16T13:30-08:00', [{ id: 'first' }, { id: 'second' }]],
    ['2027-01-17T01:00-08:00', [{ id: 'second' }]],
  ])('prunes at %s to %j, without changing updatedAt', async (time, sessions) => {
    const { isolatedDb, rinkId } = await createScheduledRink();

    await pruneSchedules(isolatedDb, Date.parse(time));

    expect(await readSchedule(rinkId, isolatedDb)).toMatchObject({
      sessions,
      updatedAt: CREATED_AT,
    });
  });

  it('deletes the schedule once every session has ended', async () => {
    const { isolatedDb, rinkId } = await createScheduledRink();

    await pruneSchedules(isolatedDb, Date.parse('2027-01-24T01:00-08:00'));

    expect(await readSchedule(rinkId, isolatedDb)).toBeNull();
  });

  it('rebuilds a lost schedule from the sessions', async () => {
    const { isolatedDb, rinkId } = await createScheduledRink();
    await isolatedDb.doc(`schedules/${rinkId}`).delete();

    await rebuildSchedules(isolatedDb, CREATED_AT);

    expect(await readSchedule(rinkId, isolatedDb)).toMatchObject({
      sessions: [{ id: 'first' }, { id: 'second' }],
    });
  });
});
