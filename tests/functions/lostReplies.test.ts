import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { createIsolatedDb } from '../support/adminClient';
import { buildUser, TORONTO } from '../support/builders';
import { createTestContext } from '../support/serverContext';
import { type Caller, InProcessServer } from './scenarios/callableScenario';
import { readAllDocuments } from './scenarios/documentScan';
import { MODERATION_REQUESTS } from './scenarios/moderationRequests';
import { REQUEST_FACTORIES } from './scenarios/requestFactories';

/** "Send a new code" repeats the first two, which must send one. The third would end the caller. */
const EXCLUDED_NAMES = ['requestSignInCode', 'startClaim', 'deleteAccount'];

const geocoder = { geocode: async () => TORONTO };
const server = new InProcessServer(createTestContext({ db: createIsolatedDb(), geocoder }));
const names = Object.keys(REQUEST_FACTORIES).filter((name) => !EXCLUDED_NAMES.includes(name));

let caller: Caller;
let peer: Caller;

beforeAll(async () => {
  caller = await server.createCaller(buildUser());
  peer = await server.createCaller(buildUser());
});

it.each(names)('%s changes nothing when it is sent again', async (name) => {
  const request = await REQUEST_FACTORIES[name]({ server, caller, peer });
  await server.call(caller, name, request);
  const expectedDocuments = await readAllDocuments(server.context.db);

  await server.call(caller, name, request).catch((error) => {
    // A moderator is told that the item is already handled. Every other repeat succeeds.
    const isModeratorAction = name in MODERATION_REQUESTS && !name.startsWith('flag');
    if (!isModeratorAction || !getRefusal(error)) throw error;
  });

  expect(await readAllDocuments(server.context.db)).toEqual(expectedDocuments);
});
