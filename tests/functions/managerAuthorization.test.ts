import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { createManagerFunctions } from '@fresh-sheet/functions/managers/managerFunctions';
import { createScheduleFunctions } from '@fresh-sheet/functions/schedules/scheduleFunctions';
import { httpsCallable } from 'firebase/functions';
import { db } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { buildSessionDetails } from '../support/sessionBuilders';
import {
  createGuestClient,
  createSignedInClient,
  type SignedInClient,
  type TestClient,
} from '../support/testClients';
import { TEST_JPEG_BASE64 } from '../support/testFiles';
import { createTestRink } from '../support/testRinks';
import { createTestManager, deleteTestUser } from '../support/testUsers';

const PUBLIC_FUNCTION_NAMES = ['calendar'];

/** Taken from the deployed groups, so that a callable added to one is tested too. */
const CALLABLE_NAMES = [createManagerFunctions, createScheduleFunctions]
  .flatMap((createGroup) => Object.keys(createGroup(createTestContext())))
  .filter((name) => !PUBLIC_FUNCTION_NAMES.includes(name));

/** Valid for every callable, each of which ignores the fields that it does not know. */
const REQUEST_FIELDS = {
  edit: { name: 'Renamed Arena' },
  photoBase64: TEST_JPEG_BASE64,
  photoUrl: 'photo/cover',
  toIndex: 0,
  reviewId: 'review',
  text: 'Thanks for coming.',
  sessionId: 'tuesdays',
  details: buildSessionDetails(),
  date: '2090-01-03',
  time: { startMinute: 600, durationMinutes: 60 },
  fileName: 'season.csv',
  fileBase64: '',
};

async function signInManager(rinkId: string): Promise<SignedInClient> {
  return createSignedInClient(await createTestManager(rinkId));
}

interface Caller {
  description: string;
  errorCode: string;
  /** `manager` is signed in and manages `rinkId`. */
  createClient(manager: SignedInClient, rinkId: string): Promise<TestClient>;
}

const CALLERS: Caller[] = [
  {
    description: 'a guest',
    errorCode: 'sign_in_required',
    createClient: async () => createGuestClient(),
  },
  {
    description: 'a skater',
    errorCode: 'manager_required',
    createClient: () => createSignedInClient(),
  },
  {
    description: "another rink's manager",
    errorCode: 'manager_required',
    createClient: async () => signInManager((await createTestRink()).id),
  },
  {
    description: 'a removed manager',
    errorCode: 'manager_required',
    createClient: async (manager, rinkId) => {
      await db.collection(COLLECTIONS.managers).doc(rinkId).delete();
      return manager;
    },
  },
  {
    description: 'a suspended manager with a valid token',
    errorCode: 'account_suspended',
    createClient: async (manager) => {
      await db.collection(COLLECTIONS.users).doc(manager.user.id).update({ status: 'suspended' });
      return manager;
    },
  },
  {
    description: 'a deleted manager with a valid token',
    errorCode: 'account_deleted',
    createClient: async (manager) => {
      await deleteTestUser(manager.user);
      return manager;
    },
  },
];

describe.each(CALLERS)('$description', ({ errorCode, createClient }) => {
  let client: TestClient;
  let rinkId: string;

  beforeAll(async () => {
    rinkId = (await createTestRink()).id;
    client = await createClient(await signInManager(rinkId), rinkId);
  });

  it.each(CALLABLE_NAMES)('is refused by %s', async (name) => {
    const call = httpsCallable(client.firebase.functions, name)({ rinkId, ...REQUEST_FIELDS });

    await expect(call).rejects.toMatchObject({ details: { errorCode } });
  });
});
