import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import {
  deleteAccount,
  finishInterruptedDeletions,
} from '@fresh-sheet/functions/accounts/accountDeletion';
import { findUidByEmail } from '@fresh-sheet/functions/accounts/findAccount';
import { saveOpening } from '@fresh-sheet/functions/openings/saveOpening';
import { submitReport } from '@fresh-sheet/functions/reports/submitReport';
import { submitReview } from '@fresh-sheet/functions/reviews/submitReview';
import { WriteBatch } from 'firebase-admin/firestore';
import { readCollection, writeData } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { buildOpeningRequest } from '../support/openingBuilders';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { signUpTestUser } from '../support/signUpTestUser';
import { createTestOpening } from '../support/testOpenings';
import type { TestUser } from '../support/testUsers';
import { findDocumentsContaining } from './scenarios/documentScan';

const GUEST = { uid: null, ipAddress: '192.0.2.8' };
const RINK_ID = 'rink-1';

let context: TestServerContext;
let user: TestUser;

function writeDocument(collectionId: string, id: string, data: object) {
  return writeData(collectionId, id, data, context.db);
}

/** Gives `user` data in every area that account deletion must clear. */
async function createUserData() {
  const userId = user.id;
  const now = context.clock.now();
  const ownership = { userId, rinkId: RINK_ID, createdAt: now };
  const submission = { expectedUid: userId, rinkId: RINK_ID, filedAt: now, sentAt: now };

  await writeDocument(COLLECTIONS.rinks, RINK_ID, buildRink({ id: RINK_ID, hasManager: true }));
  await submitReport(context, user, {
    ...submission,
    submissionId: randomUUID(),
    rating: 4,
    subStatus: [],
  });
  await submitReview(context, user, {
    ...submission,
    submissionId: randomUUID(),
    stars: 5,
    body: 'Fast ice all winter.',
  });
  await signUpTestUser(context, 'Referee', user.referralCode);
  await saveOpening(context, user, buildOpeningRequest({ rinkId: RINK_ID }));
  await createTestOpening({ userId }, [{ status: 'pending' }], context.db);
  await createTestOpening({}, [{ playerId: userId }], context.db);
  await writeDocument(COLLECTIONS.favorites, getFavoriteId(userId, RINK_ID), ownership);
  await writeDocument(COLLECTIONS.managers, RINK_ID, ownership);
  await writeDocument(COLLECTIONS.moderators, userId, { userId, createdAt: now });
}

function deleteOwnAccount(shouldDeleteContributions = false) {
  return deleteAccount(context, { ...GUEST, uid: user.id }, { shouldDeleteContributions });
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  const referrer = await signUpTestUser(context, 'Referrer');
  user = await signUpTestUser(context, 'Robin Park', referrer.referralCode);
  await createUserData();
});

describe('deleteAccount', () => {
  it('leaves neither the uid, the name nor the address in any collection', async () => {
    await deleteOwnAccount();

    expect(
      await findDocumentsContaining(context.db, [user.id, user.displayName, user.email]),
    ).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    await deleteOwnAccount();

    expect(await findUidByEmail(context.auth, user.email)).toBeNull();
  });

  it('keeps reviews by default, without their author', async () => {
    await deleteOwnAccount();

    expect(await readCollection(COLLECTIONS.reviews, context.db)).toMatchObject([
      { body: 'Fast ice all winter.', authorName: null },
    ]);
  });

  it("marks a manager's rink as unclaimed", async () => {
    await deleteOwnAccount();

    expect(await readCollection(COLLECTIONS.rinks, context.db)).toMatchObject([
      { hasManager: false },
    ]);
  });

  it("ends the contest over a claim on the manager's rink", async () => {
    await writeDocument(COLLECTIONS.claims, 'rival', { rinkId: RINK_ID, isContested: true });

    await deleteOwnAccount();

    expect(await readCollection(COLLECTIONS.claims, context.db)).toMatchObject([
      { isContested: false },
    ]);
  });

  it('succeeds when it is repeated after a lost reply', async () => {
    await deleteOwnAccount();

    await expect(deleteOwnAccount()).resolves.toBeNull();
  });

  it('refuses a guest', async () => {
    const deletion = deleteAccount(context, GUEST, { shouldDeleteContributions: false });

    await expect(deletion).rejects.toMatchObject({ details: { errorCode: 'sign_in_required' } });
  });
});

describe('finishInterruptedDeletions', () => {
  it('completes a deletion with the option that the user chose', async () => {
    jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('connection reset'));
    await expect(deleteOwnAccount(true)).rejects.toThrow('connection reset');

    await finishInterruptedDeletions(context);

    expect(await findDocumentsContaining(context.db, [user.id, 'Fast ice all winter.'])).toEqual(
      [],
    );
  });

  it('deletes no active account', async () => {
    await finishInterruptedDeletions(context);

    expect(await readCollection(COLLECTIONS.users, context.db)).toHaveLength(3);
  });
});
