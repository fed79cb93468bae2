// Importing this module gives the test file its own project, which is reset before each test.
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_HOST, TEST_PORTS } from '../../support/emulatorAddresses';
import type { Actor } from './actors';
import { INITIAL_DOCUMENTS, type Writes } from './documents';
import { getRulesProjectId } from './projectIds';
import { createRulesClient, type RulesClient } from './rulesClient';
import { createRulesEnvironment } from './rulesEnvironment';

/** The emulator skips the rules for a request that carries this token. */
const EMULATOR_ADMIN_TOKEN = 'owner';

let environment: RulesTestEnvironment;
let adminClient: RulesClient;
const clientsByActor = new Map<Actor, RulesClient>();

// The SDK logs each denied write, which these tests cause on purpose.
setLogLevel('silent');

beforeAll(async () => {
  const projectId = getRulesProjectId(String(expect.getState().testPath));
  environment = await createRulesEnvironment(projectId);
  // `withSecurityRulesDisabled` would open a new connection for every seed.
  const firestore = environment.unauthenticatedContext().firestore();
  firestore.useEmulator(EMULATOR_HOST, TEST_PORTS.firestore, {
    mockUserToken: EMULATOR_ADMIN_TOKEN,
  });
  adminClient = createRulesClient(firestore);
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(INITIAL_DOCUMENTS);
});

afterAll(() => environment.cleanup());

/** Commits `writes` as the server would, without the rules. */
export function seedDocuments(writes: Writes): Promise<void> {
  return adminClient.commit(writes);
}

function createClient(actor: Actor): RulesClient {
  const context =
    actor === 'guest'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor);
  return createRulesClient(context.firestore());
}

export function getClient(actor: Actor): RulesClient {
  const client = clientsByActor.get(actor) ?? createClient(actor);
  clientsByActor.set(actor, client);
  return client;
}
