import { randomUUID } from 'node:crypto';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { addRinkContract } from '@fresh-sheet/domain/rinks/rinkContracts';
import { addRink } from '@fresh-sheet/functions/rinks/addRink';
import { deleteRinkData } from '@fresh-sheet/functions/rinks/deleteRinkData';
import { readCollection } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createUserDocument } from '../support/userDocuments';

type AddRinkRequest = CallableRequest<typeof addRinkContract>;

let user: User;
let context: TestServerContext;

function buildRequest(overrides: Partial<AddRinkRequest> = {}): AddRinkRequest {
  return {
    rinkId: randomUUID(),
    name: 'Hillside Rink',
    address: '12 Lake Ave',
    lat: 46.7867,
    lng: -92.1005,
    surface: 'ice',
    setting: 'outdoor',
    access: 'public',
    ...overrides,
  };
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  user = await createUserDocument(context.db);
});

describe('addRink', () => {
  it('stores a pending rink whose town and time zone come from the pin', async () => {
    await addRink(context, user, buildRequest());

    expect(rinkSchema.array().parse(await readCollection('rinks', context.db))).toMatchObject([
      {
        status: 'pending',
        createdBy: user.id,
        city: 'Duluth',
        region: 'MN',
        country: 'US',
        timeZone: 'America/Chicago',
      },
    ]);
  });

  it('stores a request for the moderators', async () => {
    await addRink(context, user, buildRequest());

    expect(await readCollection('rinkRequests', context.db)).toMatchObject([
      { rinkName: 'Hillside Rink', userId: user.id, status: 'pending', decidedAt: null },
    ]);
  });

  it('refuses a user whose account was deleted after the request arrived', async () => {
    await context.db.doc(`users/${user.id}`).delete();

    await expect(addRink(context, user, buildRequest())).rejects.toMatchObject({
      details: { errorCode: 'account_deleted' },
    });
  });

  it('refuses a pin outside the US and Canada', async () => {
    const submission = addRink(context, user, buildRequest({ lat: 19.4326, lng: -99.1332 }));

    await expect(submission).rejects.toMatchObject({
      details: { errorCode: 'outside_service_area' },
    });
  });

  it('ignores a resend, even after the rink was approved', async () => {
    const request = buildRequest();
    await addRink(context, user, request);
    await context.db.doc(`rinks/${request.rinkId}`).update({ status: 'active' });

    await addRink(context, user, request);

    expect(await readCollection('rinks', context.db)).toMatchObject([{ status: 'active' }]);
  });

  it('applies what the user corrected before a resend', async () => {
    const request = buildRequest();
    await addRink(context, user, request);

    await addRink(context, user, { ...request, name: 'Hilltop Rink' });

    expect(await readCollection('rinks', context.db)).toMatchObject([{ name: 'Hilltop Rink' }]);
  });

  it("keeps a moderator's edit after a resend", async () => {
    const request = buildRequest();
    await addRink(context, user, request);
    const edit = { name: 'Hillside Park Rink', editedFields: ['name'] };
    await context.db.doc(`rinks/${request.rinkId}`).update(edit);

    await addRink(context, user, request);

    expect(await readCollection('rinks', context.db)).toMatchObject([
      { name: 'Hillside Park Rink' },
    ]);
  });

  it('refuses the id of an existing rink', async () => {
    const rink = buildRink({ id: randomUUID() });
    await context.db.doc(`rinks/${rink.id}`).set(rink);

    const submission = addRink(context, user, buildRequest({ rinkId: rink.id }));

    await expect(submission).rejects.toMatchObject({ details: { errorCode: 'invalid_request' } });
  });

  it("refuses a user's eleventh rink in a day", async () => {
    for (let rinkIndex = 0; rinkIndex < 10; rinkIndex++)
      await addRink(context, user, buildRequest());

    await expect(addRink(context, user, buildRequest())).rejects.toMatchObject({
      details: { errorCode: 'rink_request_limit' },
    });
  });
});

describe('deleteRinkData', () => {
  it('deletes a pending rink', async () => {
    await addRink(context, user, buildRequest());

    await deleteRinkData(context, user.id);

    expect(await readCollection('rinks', context.db)).toEqual([]);
  });

  it('keeps a rink that is no longer pending', async () => {
    await context.db.doc('rinks/approved').set(buildRink({ createdBy: user.id }));

    await deleteRinkData(context, user.id);

    expect(await readCollection('rinks', context.db)).toMatchObject([{ status: 'active' }]);
  });

  it.each(['favorites', 'claims', 'rinkRequests'])(
    "deletes only the user's own documents in %s",
    async (collectionId) => {
      await context.db.collection(collectionId).add({ userId: user.id });
      await context.db.collection(collectionId).add({ userId: 'other-user' });

      await deleteRinkData(context, user.id);

      expect(await readCollection(collectionId, context.db)).toEqual([{ userId: 'other-user' }]);
    },
  );
});
