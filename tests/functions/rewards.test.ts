import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { runUserTransaction } from '@fresh-sheet/functions/core/userTransaction';
import { prepareRewards, revokeRewards } from '@fresh-sheet/functions/rewards/contributionRewards';
import { db, findData, readData } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { createTestReferee } from '../support/testReferrals';
import { createTestUser } from '../support/testUsers';

const context = createTestContext();

function rewardContribution(user: User, kind: 'report' | 'review') {
  return runUserTransaction(db, user.id, async (transaction, author) => {
    const grantRewards = await prepareRewards(context, transaction, author, kind);
    grantRewards();
  });
}

function revokeContribution(user: User, kind: 'report' | 'review') {
  return db.runTransaction(async (transaction) => revokeRewards(db, transaction, user.id, kind));
}

function readUser(user: User) {
  return readData(COLLECTIONS.users, user.id);
}

async function readBadgeCodes(user: User) {
  const badges = await findData(COLLECTIONS.badges, 'userId', user.id);
  return badges.map(({ code }) => code);
}

describe('rewards for the author', () => {
  it.each([
    ['report', { points: 5, reportCount: 1, reviewCount: 0 }],
    ['review', { points: 3, reportCount: 0, reviewCount: 1 }],
  ] as const)('a %s gives %j', async (kind, expectedTotals) => {
    const author = await createTestUser();

    await rewardContribution(author, kind);

    expect(await readUser(author)).toMatchObject(expectedTotals);
  });

  it('grants Reviewer with the fifth review', async () => {
    const author = await createTestUser({ reviewCount: 4 });

    await rewardContribution(author, 'review');

    expect(await readBadgeCodes(author)).toEqual(['reviewer']);
  });

  it('gives nothing more for deleting and posting again', async () => {
    const author = await createTestUser();
    await rewardContribution(author, 'report');

    await revokeContribution(author, 'report');
    await rewardContribution(author, 'report');

    expect(await readUser(author)).toMatchObject({ points: 5, reportCount: 1 });
  });
});

describe('rewards for the referrer', () => {
  it('gives 20 points once, even when the referee deletes and posts again', async () => {
    const referrer = await createTestUser();
    const referee = await createTestReferee(referrer);
    await rewardContribution(referee, 'review');

    await revokeContribution(referee, 'review');
    await rewardContribution(referee, 'review');

    expect(await readUser(referrer)).toMatchObject({ points: 20, rewardedReferralCount: 1 });
  });

  it('gives 20 points once for a simultaneous first report and first review', async () => {
    const referrer = await createTestUser();
    const referee = await createTestReferee(referrer);

    await Promise.all([
      rewardContribution(referee, 'report'),
      rewardContribution(referee, 'review'),
    ]);

    expect(await readUser(referrer)).toMatchObject({ points: 20, rewardedReferralCount: 1 });
  });

  it('grants Recruiter with the third rewarded referral', async () => {
    const referrer = await createTestUser({ rewardedReferralCount: 2 });

    await rewardContribution(await createTestReferee(referrer), 'review');

    expect(await readBadgeCodes(referrer)).toEqual(['recruiter']);
  });

  it('gives nothing to a suspended referrer', async () => {
    const referrer = await createTestUser({ status: 'suspended' });

    await rewardContribution(await createTestReferee(referrer), 'review');

    expect(await readUser(referrer)).toMatchObject({ points: 0 });
  });
});
