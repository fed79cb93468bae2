import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  hideContentContract,
  hideRinkContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import { resolvePhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { storePhoto } from '@fresh-sheet/functions/photos/photoStore';
import { db, readData } from '../support/adminClient';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { createSignedInClient, type SignedInClient } from '../support/testClients';
import { createTestReport, createTestReview } from '../support/testContributions';
import { readListedRinks } from '../support/testDirectory';
import { createTestRink } from '../support/testRinks';
import { createTestModerator } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

let client: SignedInClient;

async function readDirectoryRink(rinkId: string) {
  const rinks = await readListedRinks(db);
  return rinks.find(({ id }) => id === rinkId);
}

async function readPinRating(rink: Rink) {
  const cell = await readData(COLLECTIONS.conditionCells, getConditionCellId(rink));
  return cell?.conditions[rink.id]?.rating;
}

beforeAll(async () => {
  client = await createSignedInClient(await createTestModerator());
});

it('colors the pin by the earlier report once the latest is hidden', async () => {
  const rink = await createTestRink();
  await createTestReport({ rinkId: rink.id, rating: 5, observedAt: Date.now() - HOUR_MS });
  const latestReport = await createTestReport({ rinkId: rink.id, rating: 1 });
  await waitUntil(async () => expect(await readPinRating(rink)).toBe(1));

  await client.call(hideContentContract, { kind: 'report', id: latestReport.id });

  await waitUntil(async () => expect(await readPinRating(rink)).toBe(5));
});

it('stops serving the photo of a hidden report', async () => {
  const photo = { full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail') };
  const photoUrl = await db.runTransaction(async (transaction) =>
    storePhoto(db, transaction, photo),
  );
  const report = await createTestReport({ rinkId: (await createTestRink()).id, photoUrl });

  await client.call(hideContentContract, { kind: 'report', id: report.id });

  await waitUntil(async () => {
    const response = await fetch(resolvePhotoUrl(FUNCTIONS_BASE_URL, photoUrl, 'full'));
    expect(response.status).toBe(404);
  });
});

it("corrects the directory's average once a review is hidden", async () => {
  const { id: rinkId } = await createTestRink();
  const oneStarReview = await createTestReview({ rinkId, stars: 1 });
  for (let index = 0; index < 3; index++) await createTestReview({ rinkId, stars: 5 });

  await client.call(hideContentContract, { kind: 'review', id: oneStarReview.id });

  await waitUntil(async () => expect((await readDirectoryRink(rinkId))?.averageRating).toBe(5));
});

it('removes a hidden rink from the directory', async () => {
  const { id: rinkId } = await createTestRink();
  await rebuildDirectoryShards(db, Date.now());
  expect(await readDirectoryRink(rinkId)).toBeDefined();

  await client.call(hideRinkContract, { rinkId, reason: 'Demolished.' });

  await waitUntil(async () => expect(await readDirectoryRink(rinkId)).toBeUndefined());
});
