import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import type { Firestore } from 'firebase-admin/firestore';
import {
  buildCsv,
  buildNode,
  buildWay,
  type Files,
  previewFiles,
  readFiles,
} from '../../cli/src/rinks/__tests__/fixtures';
import { exportDirectory } from '../../cli/src/rinks/storage/exportDirectory';
import { saveRecords } from '../../cli/src/rinks/storage/saveRecords';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';

const CITY_FILE = { 'city.csv': buildCsv({ name: 'Cedar Park', address: '12 Elm St' }) };
const STATE_FILE = {
  'state.csv': buildCsv({ name: 'Lund Rink', offsetM: 10, setting: 'outdoor' }),
};
const OSM_FILE = { 'osm.json': { elements: [buildNode({})] } };

let db: Firestore;

beforeEach(async () => {
  db = await resetIsolatedDb();
});

async function importFiles(files: Files, placeElements: object[] = []) {
  const { records } = await readFiles(files, placeElements);
  return saveRecords(db, records, { now: Date.now() });
}

function readRinks(): Promise<Rink[]> {
  return readDocuments(db.collection('rinks').orderBy('name'), rinkSchema);
}

async function updateOnlyRink(fields: Partial<Rink>): Promise<void> {
  const [rink] = await readRinks();
  await db.doc(`rinks/${rink?.id}`).update(fields);
}

async function readUpdateTimes() {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime]));
}

describe('importing rinks', () => {
  it('stores an active rink', async () => {
    await importFiles(CITY_FILE);

    expect(await readRinks()).toMatchObject([{ name: 'Cedar Park', status: 'active' }]);
  });

  it('adds the rink to the directory shards', async () => {
    await importFiles(CITY_FILE);

    const { docs: shards } = await db.collection('directoryShards').get();
    expect(JSON.stringify(shards.map((shard) => shard.data()))).toContain('Cedar Park');
  });

  it('changes no document on a second run', async () => {
    await importFiles({ ...CITY_FILE, ...STATE_FILE });
    const updateTimes = await readUpdateTimes();

    await importFiles({ ...STATE_FILE, ...CITY_FILE });

    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it('changes no document when one of the merged files is imported again', async () => {
    await importFiles({ ...CITY_FILE, ...STATE_FILE });
    const updateTimes = await readUpdateTimes();

    await importFiles(STATE_FILE);

    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it('keeps an indoor and an outdoor row of one name and position apart on a second run', async () => {
    const csv = buildCsv(
      { name: 'Cedar', setting: 'indoor' },
      { name: 'Cedar', setting: 'outdoor' },
    );
    await importFiles({ 'city.csv': csv });

    const { counts } = await importFiles({ 'city.csv': csv });

    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 2 });
  });

  it.each([
    ['city file first', CITY_FILE, STATE_FILE],
    ['state file first', STATE_FILE, CITY_FILE],
  ])('gives the rinks of one run in separate runs, %s', async (_, firstFile, secondFile) => {
    const { rinks: expectedRinks } = await previewFiles({ ...CITY_FILE, ...STATE_FILE });

    await importFiles(firstFile);
    await importFiles(secondFile);

    expect(await readRinks()).toMatchObject(expectedRinks);
  });

  it('reports two stored rinks that a later file shows to be one', async () => {
    await importFiles({ 'city.csv': buildCsv({ name: 'Cedar Park' }, { name: 'Lund Rink' }) });

    const result = await importFiles({
      'state.csv': buildCsv({ name: 'Lund Rink at Cedar Park' }),
    });

    expect(result.duplicateGroups.map((group) => group.length)).toEqual([2]);
  });

  it.each([
    ['reports', 'one town', 3000, [2]],
    ['does not report', 'different towns', 100_000, []],
  ])('%s two rinks of one name in %s', async (_, __, offsetM, expectedGroupSizes) => {
    const result = await importFiles({
      ...CITY_FILE,
      'state.csv': buildCsv({ name: 'Cedar Park', offsetM }),
    });

    expect(result.duplicateGroups.map((group) => group.length)).toEqual(expectedGroupSizes);
  });

  it('moves a stored rink to the position that two later files agree on', async () => {
    const name = 'Ada Lund Arena';
    await importFiles({ 'state.csv': buildCsv({ name, offsetM: 3000 }) });

    await importFiles({
      'city.csv': buildCsv({ name, address: '12 Elm St' }),
      'parks.csv': buildCsv({ name }),
    });

    expect(await readRinks()).toMatchObject([{ name, lat: 44.97 }]);
  });

  it('renames a rink that its file renamed', async () => {
    await importFiles(CITY_FILE);

    await importFiles({ 'city.csv': buildCsv({ name: 'Sponsor Centre' }) });

    expect(await readRinks()).toMatchObject([{ name: 'Sponsor Centre' }]);
  });

  it('adds no rink when a file is imported under another name', async () => {
    await importFiles(CITY_FILE);

    await importFiles({ 'copy.csv': CITY_FILE['city.csv'] });

    expect(await readRinks()).toHaveLength(1);
  });

  it('keeps a name from the places file when a later run omits that file', async () => {
    await importFiles(OSM_FILE, [buildWay({ name: 'Cedar Park' }, 100)]);

    await importFiles(OSM_FILE);

    expect(await readRinks()).toMatchObject([{ name: 'Cedar Park' }]);
  });

  it("updates every field except a manager's edit", async () => {
    await importFiles(CITY_FILE);
    await updateOnlyRink({ name: 'Cedar Gardens', editedFields: ['name'] });

    await importFiles({ 'city.csv': buildCsv({ name: 'Cedar Park', address: '14 Elm St' }) });

    expect(await readRinks()).toMatchObject([{ name: 'Cedar Gardens', address: '14 Elm St' }]);
  });

  it('does not revive a hidden rink', async () => {
    await importFiles(CITY_FILE);
    await updateOnlyRink({ status: 'hidden' });

    await importFiles({ ...CITY_FILE, ...STATE_FILE });

    expect(await readRinks()).toMatchObject([{ status: 'hidden' }]);
  });

  it('keeps a rink that its file no longer lists', async () => {
    await importFiles(CITY_FILE);

    await importFiles({ 'city.csv': buildCsv({ name: 'Birch Rink', offsetM: 2000 }) });

    expect(await readRinks()).toMatchObject([{ name: 'Birch Rink' }, { name: 'Cedar Park' }]);
  });

  it('leaves out a rink that a user has already added', async () => {
    const userRink = buildRink({
      name: 'Cedar Park Rink',
      lat: 44.9705,
      lng: -93.27,
      source: null,
    });
    await db.doc(`rinks/${userRink.id}`).set(userRink);

    await importFiles(CITY_FILE);

    expect(await readRinks()).toEqual([userRink]);
  });
});

describe('exporting rinks', () => {
  it('credits every source', async () => {
    await importFiles(OSM_FILE);

    const { credits } = await exportDirectory(db);

    expect(credits.map((credit) => credit.text)).toEqual([
      '© OpenStreetMap contributors',
      'Town names: GeoNames, CC BY 4.0',
    ]);
  });

  it('writes GeoJSON that the importer reads back', async () => {
    await importFiles({ ...CITY_FILE, ...STATE_FILE });

    const { rinks } = await previewFiles({ 'export.geojson': await exportDirectory(db) });

    expect(rinks).toMatchObject([
      { name: 'Cedar Park', alternateNames: ['Lund Rink'], lat: 44.97, setting: 'outdoor' },
    ]);
  });

  it('leaves out a hidden rink', async () => {
    await importFiles(CITY_FILE);
    await updateOnlyRink({ status: 'hidden' });

    expect((await exportDirectory(db)).features).toEqual([]);
  });

  it('does not publish who added a rink', async () => {
    await importFiles(CITY_FILE);
    await updateOnlyRink({ createdBy: 'creator-uid' });

    expect(JSON.stringify(await exportDirectory(db))).not.toContain('creator-uid');
  });
});
