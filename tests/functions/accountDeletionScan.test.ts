import { randomInt } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { db, readData } from '../support/adminClient';
import { TORONTO } from '../support/builders';
import { createTestContext } from '../support/serverContext';
import { signUpTestUser } from '../support/signUpTestUser';
import { createTestFavorite } from '../support/testFavorites';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { waitUntil } from '../support/waitUntil';
import { type Caller, InProcessServer } from './scenarios/callableScenario';
import { findDocumentsContaining } from './scenarios/documentScan';
import { REQUEST_FACTORIES } from './scenarios/requestFactories';

const context = createTestContext({ geocoder: { geocode: async () => TORONTO } });
const server = new InProcessServer(context);

async function signUpCaller(referralCode?: string): Promise<Caller> {
  const displayName = `Robin ${randomInt(1e9, 1e10)}`;
  const { email, ...user } = await signUpTestUser(context, displayName, referralCode);
  return server.createCaller(user, email);
}

async function callEveryCallable(caller: Caller, peer: Caller): Promise<void> {
  for (const [name, createRequest] of Object.entries(REQUEST_FACTORIES)) {
    if (name === 'deleteAccount') continue;
    await server.call(caller, name, await createRequest({ server, caller, peer }));
  }
}

it('leaves no uid, name or e-mail address of an account that used every feature', async () => {
  const peer = await signUpCaller();
  const caller = await signUpCaller(peer.user.referralCode);
  const { id: uid, displayName, referralCode } = caller.user;
  const referee = await signUpCaller(referralCode);
  await createTestBlock(uid, referee.user.id);
  await createTestBlock(referee.user.id, uid);
  await createTestFavorite(uid, peer.rink.id);
  await createTestFavorite(peer.user.id, caller.rink.id);
  await callEveryCallable(caller, peer);
  await waitUntil(async () => {
    expect(await readData(COLLECTIONS.rinkSummaries, peer.rink.id)).toMatchObject({
      latestReport: { userId: uid },
    });
    expect(await readInbox(peer.user.id)).toContainEqual(
      expect.objectContaining({ kind: 'schedule_change' }),
    );
  });
  // The triggers of these calls are still running during the deletion.
  await callEveryCallable(peer, caller);

  await server.call(caller, 'deleteAccount', { shouldDeleteContributions: false });

  await waitUntil(async () => {
    expect(await findDocumentsContaining(db, [uid, displayName, caller.email])).toEqual([]);
  });
});
