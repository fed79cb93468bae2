import type { CallableContract } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  createManagerCallable,
  createModeratorCallable,
  createPublicCallable,
  createUserCallable,
} from '@fresh-sheet/functions/core/callables';
import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { db } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { createTestRink } from '../support/testRinks';
import {
  createTestManager,
  createTestModerator,
  createTestUser,
  deleteTestUser,
} from '../support/testUsers';

const echoContract = {
  name: 'echo',
  request: z.object({
    rinkId: z
      .string()
      .trim()
      .refine((rinkId) => rinkId !== '', 'Choose a rink.'),
  }),
  response: z.unknown(),
} satisfies CallableContract;

async function echoCall(_context: unknown, caller: unknown, request: unknown) {
  return { caller, request };
}

function buildRequest(uid: string | null, data: unknown = { rinkId: 'r1' }, forwardedFor?: string) {
  return {
    auth: uid ? { uid } : undefined,
    data,
    rawRequest: { get: (_headerName: string) => forwardedFor },
  } as CallableRequest;
}

describe('createPublicCallable', () => {
  const callable = createPublicCallable(createTestContext(), echoContract, echoCall);

  it('passes the parsed request of a guest to the handler', async () => {
    const response = await callable.run(buildRequest(null, { rinkId: ' r1 ' }));

    expect(response).toMatchObject({ caller: { uid: null }, request: { rinkId: 'r1' } });
  });

  it('takes the IP address from the last X-Forwarded-For entry', async () => {
    const request = buildRequest(null, { rinkId: 'r1' }, '192.0.2.1, 203.0.113.7');

    expect(await callable.run(request)).toMatchObject({ caller: { ipAddress: '203.0.113.7' } });
  });

  it('refuses a request of the wrong shape without a reason for the user', async () => {
    await expect(callable.run(buildRequest(null, { rinkId: 7 }))).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { errorCode: 'invalid_request', reason: undefined },
    });
  });

  it('gives the message of a failed custom check as the reason', async () => {
    await expect(callable.run(buildRequest(null, { rinkId: ' ' }))).rejects.toMatchObject({
      details: { errorCode: 'invalid_request', reason: 'Choose a rink.' },
    });
  });
});

describe('createUserCallable', () => {
  const callable = createUserCallable(createTestContext(), echoContract, echoCall);

  it('passes the document of an active user to the handler', async () => {
    const user = await createTestUser({ displayName: 'Priya Nair' });

    const response = await callable.run(buildRequest(user.id));

    expect(response).toMatchObject({ caller: { displayName: 'Priya Nair' } });
  });

  it('refuses a guest', async () => {
    await expect(callable.run(buildRequest(null))).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { errorCode: 'sign_in_required' },
    });
  });

  it.each([
    ['suspended', 'account_suspended'],
    ['deleting', 'account_deleted'],
  ] as const)('refuses a user whose status is %s', async (status, errorCode) => {
    const user = await createTestUser({ status });

    await expect(callable.run(buildRequest(user.id))).rejects.toMatchObject({
      details: { errorCode },
    });
  });

  it('refuses the ID token of a deleted user', async () => {
    const user = await createTestUser();
    await deleteTestUser(user);

    await expect(callable.run(buildRequest(user.id))).rejects.toMatchObject({
      details: { errorCode: 'account_deleted' },
    });
  });
});

describe('createManagerCallable', () => {
  const callable = createManagerCallable(createTestContext(), echoContract, echoCall);

  it('accepts the manager of the requested rink', async () => {
    const rink = await createTestRink();
    const manager = await createTestManager(rink.id);

    const response = await callable.run(buildRequest(manager.id, { rinkId: rink.id }));

    expect(response).toMatchObject({ caller: { id: manager.id } });
  });

  it('refuses the manager of another rink', async () => {
    const rink = await createTestRink();
    const manager = await createTestManager(rink.id);

    const response = callable.run(buildRequest(manager.id, { rinkId: 'other-rink' }));

    await expect(response).rejects.toMatchObject({ details: { errorCode: 'manager_required' } });
  });
});

describe('createModeratorCallable', () => {
  const callable = createModeratorCallable(createTestContext(), echoContract, echoCall);

  it('accepts a moderator', async () => {
    const moderator = await createTestModerator();

    const response = await callable.run(buildRequest(moderator.id));

    expect(response).toMatchObject({ caller: { id: moderator.id } });
  });

  it('refuses a moderator as soon as the role document is deleted', async () => {
    const moderator = await createTestModerator();
    await db.collection(COLLECTIONS.moderators).doc(moderator.id).delete();

    await expect(callable.run(buildRequest(moderator.id))).rejects.toMatchObject({
      details: { errorCode: 'moderator_required' },
    });
  });
});
