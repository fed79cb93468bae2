import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore } from 'firebase-admin/firestore';
import { importSessionFile } from '../../cli/src/sessions/importSessionFile';
import type { SessionOptions } from '../../cli/src/sessions/sessionOptions';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { runScript } from '../support/runScript';
import { readSchedule } from '../support/testSchedules';

const SESSIONS_CSV = `${__dirname}/fixtures/sessions.csv`;
const NOW = Date.parse('2027-01-08T12:00Z');
const CEDAR_PARK = buildRink({ id: 'cedar', name: 'Cedar Park Rink' });
const LEVIS_ARENA = buildRink({
  id: 'levis',
  name: 'Lévis Arena',
  alternateNames: ['Arena Emile Roy'],
});
const TEXAS_CEDAR_PARK = buildRink({
  id: 'texas',
  name: 'Cedar Park Rink',
  city: 'Austin',
  region: 'TX',
  lat: 30.5,
  lng: -97.8,
});

async function createDbWithRinks(rinks: Rink[]): Promise<Firestore> {
  const db = await resetIsolatedDb();
  await Promise.all(rinks.map((rink) => db.doc(`rinks/${rink.id}`).set(rink)));
  return db;
}

function importFixture(db: Firestore, options: Partial<SessionOptions> = {}) {
  return importSessionFile(db, SESSIONS_CSV, { project: 'unused', ...options }, NOW);
}

it('--dry-run --json lists the occurrences of both dates, without cancelled ones', () => {
  const rangeArgs = [
    '--time-zone',
    'America/Vancouver',
    '--from',
    '2027-01-14',
    '--to',
    '2027-01-15',
  ];

  const { stdout } = runScript('import:sessions', [
    SESSIONS_CSV,
    '--dry-run',
    '--json',
    ...rangeArgs,
  ]);

  expect(JSON.parse(stdout)).toEqual({
    occurrences: [
      {
        title: 'Shinny: Adult',
        type: 'drop_in_hockey',
        startsAt: '2027-01-15T02:00:00.000Z',
        endsAt: '2027-01-15T03:30:00.000Z',
      },
      {
        title: 'Patinage libre',
        type: 'open_skate',
        startsAt: '2027-01-15T20:00:00.000Z',
        endsAt: '2027-01-15T21:50:00.000Z',
      },
    ],
    skippedRows: [{ rowNumber: 6, reason: 'The end time or duration is missing.' }],
  });
});

it('matches rinks on names and alternate names', async () => {
  const db = await createDbWithRinks([CEDAR_PARK, LEVIS_ARENA]);

  expect(await importFixture(db)).toMatchObject({ rinkCount: 2, addedCount: 3 });
});

it('skips the row of an unknown rink', async () => {
  const db = await createDbWithRinks([CEDAR_PARK, LEVIS_ARENA]);

  expect((await importFixture(db)).skippedRows).toMatchObject([
    { rowNumber: 5, reason: 'No listed rink is named "Willow Pond".' },
    { rowNumber: 6 },
  ]);
});

it('changes nothing on a second import', async () => {
  const db = await createDbWithRinks([CEDAR_PARK, LEVIS_ARENA]);
  await importFixture(db);

  expect(await importFixture(db)).toMatchObject({
    addedCount: 0,
    changedCount: 0,
    removedCount: 0,
    unchangedCount: 3,
  });
});

it('writes nothing on a dry run', async () => {
  const db = await createDbWithRinks([CEDAR_PARK]);

  await importFixture(db, { dryRun: true });

  expect(await readSchedule('cedar', db)).toBeNull();
});

it('imports only the rows of --rink', async () => {
  const db = await createDbWithRinks([CEDAR_PARK, LEVIS_ARENA]);

  expect(await importFixture(db, { rink: 'levis' })).toMatchObject({ rinkCount: 1, addedCount: 1 });
});

describe('a name that two rinks have', () => {
  it('is refused with the option that chooses each rink', async () => {
    const db = await createDbWithRinks([CEDAR_PARK, TEXAS_CEDAR_PARK]);

    await expect(importFixture(db)).rejects.toThrow(
      /"Cedar Park Rink" matches 2 rinks.*\n.*Toronto, ON\n {2}--near 30.5000,-97.8000 .*Austin, TX$/,
    );
  });

  it('is settled by --near', async () => {
    const db = await createDbWithRinks([CEDAR_PARK, TEXAS_CEDAR_PARK]);

    await importFixture(db, { near: { lat: 30, lng: -97 } });

    expect(await readSchedule('texas', db)).toMatchObject({ sessions: { length: 2 } });
  });

  it.each([
    ['the one with an address', 43.69, 'cedar'],
    ['the one that --near points at', 43.7, 'misplaced'],
  ])('goes to %s when both are in the nearest town', async (_, lat, expectedRinkId) => {
    const db = await createDbWithRinks([
      { ...CEDAR_PARK, id: 'misplaced', lat: 43.7, address: null },
      { ...CEDAR_PARK, lat: 43.6, address: '1 Elm St' },
    ]);

    await importFixture(db, { near: { lat, lng: CEDAR_PARK.lng } });

    expect(await readSchedule(expectedRinkId, db)).toMatchObject({ sessions: { length: 2 } });
  });
});
