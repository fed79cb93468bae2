import {
  pruneSchedules,
  rebuildSchedules,
} from '@fresh-sheet/functions/schedules/scheduleMaintenance';
import type { Firestore } from 'firebase-admin/firestore';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { buildSession } from '../support/sessionBuilders';
import { createTestSchedule, readSchedule } from '../support/testSchedules';

describe('maintenance of a Los Angeles rink with sessions on January 16 and 23', () => {
  const CREATED_AT = Date.parse('2027-01-08T12:00-08:00');

  const rink = buildRink({ timeZone: 'America/Los_Angeles' });
  let db: Firestore;

  beforeEach(async () => {
    db = await resetIsolatedDb();
    await db.doc(`rinks/${rink.id}`).set(rink);
    const sessions = [
      buildSession({ id: 'first' }),
      buildSession({ id: 'second', date: '2027-01-23' }),
    ];
    await createTestSchedule(rink.id, sessions, { db, now: CREATED_AT });
  });

  it.each([
    ['2027-01-16T13:30-08:00', [{ id: 'first' }, { id: 'second' }]],
    ['2027-01-17T01:00-08:00', [{ id: 'second' }]],
  ])('prunes at %s to %j, without changing updatedAt', async (time, sessions) => {
    await pruneSchedules(db, Date.parse(time));

    expect(await readSchedule(rink.id, db)).toMatchObject({
      sessions,
      updatedAt: CREATED_AT,
    });
  });

  it('deletes the schedule once every session has ended', async () => {
    await pruneSchedules(db, Date.parse('2027-01-24T01:00-08:00'));

    expect(await readSchedule(rink.id, db)).toBeNull();
  });

  it('rebuilds a lost schedule from the sessions', async () => {
    await db.doc(`schedules/${rink.id}`).delete();

    await rebuildSchedules(db, CREATED_AT);

    expect(await readSchedule(rink.id, db)).toMatchObject({
      sessions: [{ id: 'first' }, { id: 'second' }],
    });
  });
});
