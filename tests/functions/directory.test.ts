import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { markBulkWrite } from '@fresh-sheet/functions/directory/bulkWrite';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import {
  isDirectoryChange,
  syncDirectoryRink,
} from '@fresh-sheet/functions/directory/syncDirectoryRink';
import type { Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { readListedRinks } from '../support/testDirectory';
import { waitUntil } from '../support/waitUntil';

const NOW = Date.parse('2027-01-08T14:00:00Z');
const STAR_COUNTS = { 1: 0, 2: 0, 3: 0, 4: 2, 5: 1 };

let db: Firestore;

beforeEach(async () => {
  db = await resetIsolatedDb();
});

async function writeRink(id: string, overrides: Partial<Rink> = {}): Promise<void> {
  await db.doc(`rinks/${id}`).set(buildRink({ id, ...overrides }));
}

beforeEach(silenceFunctionLogs);

describe('rebuildDirectoryShards', () => {
  it('lists only active rinks', async () => {
    await writeRink('active');
    await writeRink('pending', { status: 'pending' });
    await writeRink('hidden', { status: 'hidden' });

    await rebuildDirectoryShards(db, NOW);

    expect(await readListedRinks(db)).toMatchObject([{ id: 'active' }]);
  });

  it('leaves out a malformed rink and keeps the others', async () => {
    await writeRink('valid');
    await writeRink('malformed', { timeZone: 'Mars/Olympus' });

    await rebuildDirectoryShards(db, NOW);

    expect(await readListedRinks(db)).toMatchObject([{ id: 'valid' }]);
  });

  it("takes the star average from the rink's summary", async () => {
    await writeRink('r1');
    await db.doc('rinkSummaries/r1').set({ id: 'r1', starCounts: STAR_COUNTS });

    await rebuildDirectoryShards(db, NOW);

    expect(await readListedRinks(db)).toMatchObject([{ averageRating: 4.3 }]);
  });

  it('changes only the ratings shard when star averages change', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);
    const rinkShard = (await db.doc('directoryShards/s').get()).data();
    await db.doc('rinkSummaries/r1').set({ id: 'r1', starCounts: STAR_COUNTS });

    await rebuildDirectoryShards(db, NOW);

    expect((await db.doc('directoryShards/s').get()).data()).toEqual(rinkShard);
  });

  it('restores a shard that the manifest lists but that is missing', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);
    await db.doc('directoryShards/s').delete();

    await rebuildDirectoryShards(db, NOW);

    expect(await readListedRinks(db)).toMatchObject([{ id: 'r1' }]);
  });

  it('writes nothing when no rink has changed', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);

    const result = await rebuildDirectoryShards(db, NOW + 1);

    expect(result).toEqual({ rinkCount: 1, shardCount: 2, writtenShardCount: 0 });
  });
});

describe('syncDirectoryRink', () => {
  it('updates an edited rink', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);
    await writeRink('r1', { name: 'Renamed Rink' });

    await syncDirectoryRink(db, 'r1', NOW);

    expect(await readListedRinks(db)).toMatchObject([{ name: 'Renamed Rink' }]);
  });

  it('takes the current star average from the summary', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);
    await db.doc('rinkSummaries/r1').set({ id: 'r1', starCounts: STAR_COUNTS });

    await syncDirectoryRink(db, 'r1', NOW);

    expect(await readListedRinks(db)).toMatchObject([{ averageRating: 4.3 }]);
  });

  it('drops the star average of a rink that has too few reviews left', async () => {
    await writeRink('r1');
    await db.doc('rinkSummaries/r1').set({ id: 'r1', starCounts: STAR_COUNTS });
    await rebuildDirectoryShards(db, NOW);
    await db.doc('rinkSummaries/r1').update({ starCounts: { ...STAR_COUNTS, 4: 0 } });

    await syncDirectoryRink(db, 'r1', NOW);

    expect(await readListedRinks(db)).toMatchObject([{ averageRating: null }]);
  });

  it('removes a hidden rink', async () => {
    await writeRink('r1');
    await rebuildDirectoryShards(db, NOW);
    await writeRink('r1', { status: 'hidden' });

    await syncDirectoryRink(db, 'r1', NOW);

    expect(await readListedRinks(db)).toEqual([]);
  });

  it('loses no rink when several are synced at once', async () => {
    const rinkIds = ['r1', 'r2', 'r3', 'r4', 'r5'];
    await Promise.all(rinkIds.map((rinkId) => writeRink(rinkId)));

    await Promise.all(rinkIds.map((rinkId) => syncDirectoryRink(db, rinkId, NOW)));

    expect(await readListedRinks(db)).toHaveLength(5);
  });

  it('replaces a shard that outgrows its limit with smaller ones', async () => {
    const alternateNames = ['x'.repeat(150_000)];
    await writeRink('r1', { alternateNames });
    await rebuildDirectoryShards(db, NOW);
    await writeRink('r2', { alternateNames });

    await syncDirectoryRink(db, 'r2', NOW);

    expect((await db.doc('directoryShards/manifest').get()).get('shardHashes')).not.toHaveProperty(
      's',
    );
    expect(await readListedRinks(db)).toHaveLength(2);
  });
});

describe('isDirectoryChange', () => {
  it.each([
    ['a new name', { name: 'Renamed Rink' }, true],
    ['a field that the directory lacks', { phone: '+14165550123' }, false],
    ['a bulk write', markBulkWrite({ name: 'Renamed Rink' }, NOW + 1), false],
  ])('classifies %s', async (_, changes, expected) => {
    const reference = db.doc('rinks/r1');
    await reference.set(markBulkWrite(buildRink({ id: 'r1' }), NOW));
    const before = await reference.get();

    await reference.update(changes);

    expect(isDirectoryChange(before, await reference.get())).toBe(expected);
  });
});

describe('the deployed trigger', () => {
  it('adds a new rink to the directory', async () => {
    const rink = buildRink();

    await sharedDb.doc(`rinks/${rink.id}`).set(rink);

    await waitUntil(async () => {
      expect((await readListedRinks(sharedDb)).map(({ id }) => id)).toContain(rink.id);
    });
  });
});
