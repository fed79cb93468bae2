import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildPendingReferral } from '@fresh-sheet/domain/rewards/referral';
import { writeData } from './adminClient';
import { createTestUser, type TestUser } from './testUsers';

/** Creates a user who joined with the code of `referrer` and has not posted yet. */
export async function createTestReferee(referrer: User): Promise<TestUser> {
  const referee = await createTestUser({ referredBy: referrer.id });
  await writeData(COLLECTIONS.referrals, referee.id, buildPendingReferral(referrer.id, referee));
  return referee;
}
