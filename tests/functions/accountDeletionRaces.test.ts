import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { deleteAccountByUid } from '@fresh-sheet/functions/accounts/accountDeletion';
import { readEmailHistory } from '@fresh-sheet/functions/accounts/emailHistory';
import { setModeratorRole } from '@fresh-sheet/functions/moderation/moderatorRole';
import { auth, readCollection, readData } from '../support/adminClient';
import { buildUser, TORONTO } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext } from '../support/serverContext';
import { createVerifiedClaim } from '../support/testModeration';
import { type CallableScenario, type Caller, InProcessServer } from './scenarios/callableScenario';
import { findDocumentsContaining } from './scenarios/documentScan';
import { REQUEST_FACTORIES } from './scenarios/requestFactories';
import { interceptWrites, pauseAfterWrites } from './scenarios/writeBarrier';

const REASON = 'It breaks the terms.';

let scenario: CallableScenario;

function deleteAccount({ user }: Caller) {
  return deleteAccountByUid(scenario.server.context, user.id, { shouldDeleteContributions: false });
}

function findPersonalData({ user, email }: Caller) {
  return findDocumentsContaining(scenario.server.context.db, [user.id, user.displayName, email]);
}

function ignoreRefusal(error: unknown) {
  if (!getRefusal(error)) throw error;
}

async function pauseCall(name: string, writeCount: number) {
  const request = await REQUEST_FACTORIES[name](scenario);
  return pauseAfterWrites(writeCount, () => scenario.server.call(scenario.caller, name, request));
}

beforeAll(interceptWrites);

beforeEach(async () => {
  const geocoder = { geocode: async () => TORONTO };
  const server = new InProcessServer(createTestContext({ db: await resetIsolatedDb(), geocoder }));
  const caller = await server.createCaller(buildUser({ displayName: 'Robin Caller' }));
  const peer = await server.createCaller(buildUser({ displayName: 'Jordan Peer' }));
  for (const { user, email } of [caller, peer]) await auth.createUser({ uid: user.id, email });
  scenario = { server, caller, peer };
});

it.each([
  { party: 'caller', writeCount: 0 },
  { party: 'caller', writeCount: 1 },
  { party: 'peer', writeCount: 0 },
] as const)(
  'keeps nothing of a $party who is deleted after $writeCount writes of each callable',
  async ({ party, writeCount }) => {
    const resumeFunctions = [];
    for (const name of Object.keys(REQUEST_FACTORIES)) {
      if (name !== 'deleteAccount') resumeFunctions.push(await pauseCall(name, writeCount));
    }

    await deleteAccount(scenario[party]);
    for (const resumeCall of resumeFunctions) await resumeCall().catch(ignoreRefusal);

    expect(await findPersonalData(scenario[party])).toEqual([]);
  },
);

it("writes no new name to a former member's report", async () => {
  const { server, caller } = scenario;
  await server.call(caller, 'submitReport', await REQUEST_FACTORIES.submitReport(scenario));
  const resumeRename = await pauseCall('updateDisplayName', 1);

  await deleteAccount(caller);
  await resumeRename().catch(ignoreRefusal);

  expect(await readCollection(COLLECTIONS.reports, server.context.db)).toMatchObject([
    { authorName: null },
  ]);
});

it.each([1, 2, 4, 8])(
  'keeps nothing of a manager whom a moderator removes after %i writes of their deletion',
  async (writeCount) => {
    const { server, caller, peer } = scenario;
    const resumeDeletion = await pauseAfterWrites(writeCount, () => deleteAccount(peer));

    const request = { rinkId: peer.rink.id, userId: peer.user.id, reason: REASON };
    await server.call(caller, 'removeManager', request).catch(ignoreRefusal);
    await resumeDeletion();

    expect(await findPersonalData(peer)).toEqual([]);
  },
);

it('keeps the role of a manager who takes over a rink during the deletion', async () => {
  const { server, caller, peer } = scenario;
  const { db } = server.context;
  await createVerifiedClaim(peer.rink, caller.user, db);
  const resumeDeletion = await pauseAfterWrites(1, () => deleteAccount(peer));

  const transfer = { rinkId: peer.rink.id, userId: caller.user.id };
  await server.call(caller, 'approveClaim', { ...transfer, expectedManagerId: peer.user.id });
  await resumeDeletion();

  expect(await readData(COLLECTIONS.managers, peer.rink.id, db)).toMatchObject(transfer);
});

it('remembers a suspension that commits as the deletion starts', async () => {
  const { server, caller, peer } = scenario;
  const resumeDeletion = await pauseAfterWrites(0, () => deleteAccount(peer));

  await server.call(caller, 'suspendUser', { userId: peer.user.id, reason: REASON });
  await resumeDeletion();

  expect(await readEmailHistory(server.context, peer.email)).toMatchObject({ isSuspended: true });
});

it('keeps nothing of a referrer who is deleted during a sign-up', async () => {
  const { server, caller, peer } = scenario;
  const request = {
    ...(await REQUEST_FACTORIES.signUp(scenario)),
    referralCode: peer.user.referralCode,
  };
  const resumeSignUp = await pauseAfterWrites(0, () => server.call(caller, 'signUp', request));

  await deleteAccount(peer);
  await resumeSignUp();

  expect(await findPersonalData(peer)).toEqual([]);
});

it('grants no moderator role to a deleted account', async () => {
  const { server, peer } = scenario;
  await deleteAccount(peer);

  await setModeratorRole(server.context, peer.user.id, true).catch(ignoreRefusal);

  expect(await findPersonalData(peer)).toEqual([]);
});
