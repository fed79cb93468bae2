import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { DocumentChange } from '@fresh-sheet/functions/core/triggers';
import { syncRinkCopies } from '@fresh-sheet/functions/rinks/syncRinkCopies';
import { buildReport } from '../support/builders';
import {
  context,
  findStored,
  readStored,
  storeDocument,
  storeRink,
} from '../support/moderationScenario';
import { createTestOpening } from '../support/testOpenings';

const { db } = context;

let rinkId: string;

async function editRink(fields: Partial<Rink>): Promise<DocumentChange> {
  const reference = db.collection(COLLECTIONS.rinks).doc(rinkId);
  const before = await reference.get();
  await reference.update(fields);
  return { before, after: await reference.get() };
}

beforeEach(async () => {
  rinkId = (await storeRink()).id;
});

it('gives a report the new name of its rink', async () => {
  const { id } = await storeDocument(COLLECTIONS.reports, buildReport({ rinkId }));

  await syncRinkCopies(context, await editRink({ name: 'Maple Arena' }));

  expect(await readStored(COLLECTIONS.reports, id)).toMatchObject({ rinkName: 'Maple Arena' });
});

it('keeps the latest name when two triggers arrive out of order', async () => {
  const { id } = await storeDocument(COLLECTIONS.reports, buildReport({ rinkId }));
  const firstChange = await editRink({ name: 'Maple Arena' });
  const secondChange = await editRink({ name: 'Birch Arena' });

  await syncRinkCopies(context, secondChange);
  await syncRinkCopies(context, firstChange);

  expect(await readStored(COLLECTIONS.reports, id)).toMatchObject({ rinkName: 'Birch Arena' });
});

it("renames the rink in a player's game", async () => {
  const { id } = await createTestOpening({ rinkId }, [{ status: 'confirmed' }], db);

  await syncRinkCopies(context, await editRink({ name: 'Maple Arena' }));

  expect(await findStored(COLLECTIONS.openingOffers, 'openingId', id)).toMatchObject([
    { game: { rinkName: 'Maple Arena' } },
  ]);
});

it('moves an upcoming opening with its rink', async () => {
  const { id } = await createTestOpening({ rinkId }, [], db);

  await syncRinkCopies(context, await editRink({ lat: 44.1, lng: -79.5 }));

  expect(await readStored(COLLECTIONS.benchOpenings, id)).toMatchObject({
    lat: 44.1,
    lng: -79.5,
    cellId: '44:-80',
  });
});

it('keeps a game at 21:00 when the zone of its rink is corrected', async () => {
  context.clock.set(Date.parse('2027-01-08T12:00Z'));
  const startsAt = Date.parse('2027-01-16T21:00-05:00');
  const { id } = await createTestOpening({ rinkId, startsAt }, [], db);

  await syncRinkCopies(context, await editRink({ timeZone: 'America/Chicago' }));

  expect(await readStored(COLLECTIONS.benchOpenings, id)).toMatchObject({
    startsAt: Date.parse('2027-01-16T21:00-06:00'),
  });
});
