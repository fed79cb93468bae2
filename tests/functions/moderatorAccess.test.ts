import type { CallableContract } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import * as contracts from '@fresh-sheet/domain/moderation/moderatorContracts';
import { db } from '../support/adminClient';
import { createGuestClient, createSignedInClient, type TestClient } from '../support/testClients';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestModerator, deleteTestUser } from '../support/testUsers';

const CONTRACTS: CallableContract[] = Object.values(contracts).filter(
  (value) => 'request' in value,
);

/** Valid for every contract, each of which drops the fields that it does not know. */
const REQUEST = {
  rinkId: 'missing-rink',
  userId: 'missing-user',
  expectedManagerId: null,
  kind: 'review',
  id: 'missing-review',
  photoUrl: 'photo/missing',
  edit: {},
  reason: 'A reason.',
  text: 'Sam',
};

async function createManagerClient() {
  const rink = await createTestRink();
  return createSignedInClient(await createTestManager(rink.id));
}

async function createRemovedModeratorClient() {
  const client = await createSignedInClient(await createTestModerator());
  await db.collection(COLLECTIONS.moderators).doc(client.user.id).delete();
  return client;
}

async function createSuspendedModeratorClient() {
  return createSignedInClient(await createTestModerator({ status: 'suspended' }));
}

async function createDeletedModeratorClient() {
  const client = await createSignedInClient(await createTestModerator());
  await deleteTestUser(client.user);
  return client;
}

describe.each([
  ['a guest', createGuestClient, 'sign_in_required'],
  ['a skater', createSignedInClient, 'moderator_required'],
  ['a manager', createManagerClient, 'moderator_required'],
  ['a removed moderator', createRemovedModeratorClient, 'moderator_required'],
  ['a suspended moderator', createSuspendedModeratorClient, 'account_suspended'],
  ['a deleted moderator', createDeletedModeratorClient, 'account_deleted'],
])('%s', (_caller, createClient, expectedErrorCode) => {
  let client: TestClient;

  beforeAll(async () => {
    client = await createClient();
  });

  it.each(CONTRACTS)('is refused by $name', async (contract) => {
    await expect(client.call(contract, REQUEST)).rejects.toMatchObject({
      details: { errorCode: expectedErrorCode },
    });
  });
});
