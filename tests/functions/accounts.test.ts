import { randomUUID } from 'node:crypto';
import type { SignUpTicket } from '@fresh-sheet/domain/accounts/accountContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { deleteAccountByUid } from '@fresh-sheet/functions/accounts/accountDeletion';
import { findUidByEmail, findUserByEmail } from '@fresh-sheet/functions/accounts/findAccount';
import { requestSignInCode, verifySignInCode } from '@fresh-sheet/functions/accounts/signIn';
import { signUp } from '@fresh-sheet/functions/accounts/signUp';
import { createSignUpTicket } from '@fresh-sheet/functions/accounts/signUpTicket';
import { updateDisplayName } from '@fresh-sheet/functions/accounts/updateDisplayName';
import { reinstateUser } from '@fresh-sheet/functions/moderation/userSuspension';
import { readData, writeData } from '../support/adminClient';
import { buildReport, buildReview } from '../support/builders';
import { createUniqueEmail, createWrongCode, getLastSentCode } from '../support/emailCodes';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createTestModerator, createTestUser } from '../support/testUsers';
import { interceptWrites, pauseAfterWrites } from './scenarios/writeBarrier';

const GUEST = { uid: null, ipAddress: '192.0.2.7' };
const DELETION_OPTIONS = { shouldDeleteContributions: false };

let context: TestServerContext;
let email: string;

async function confirmEmail(address: string) {
  await requestSignInCode(context, GUEST, { email: address });
  return verifySignInCode(context, GUEST, { email: address, code: getLastSentCode(context) });
}

/** Signs up as `email`, and returns the new uid. */
async function signUpUser(overrides: { referralCode?: string; signUpTicket?: SignUpTicket } = {}) {
  const signUpTicket = createSignUpTicket(context, email);
  await signUp(context, GUEST, {
    displayName: 'Robin Park',
    hasAcceptedTerms: true,
    signUpTicket,
    ...overrides,
  });
  return (await context.auth.getUserByEmail(email)).uid;
}

beforeEach(() => {
  context = createTestContext();
  email = createUniqueEmail();
});

describe('verifySignInCode', () => {
  it('returns a token for an existing account', async () => {
    await createTestUser({ email });

    expect(await confirmEmail(email)).toEqual({
      status: 'signed_in',
      customToken: expect.any(String),
    });
  });

  it('returns a sign-up ticket and no token for a new address', async () => {
    expect(await confirmEmail(email)).toEqual({
      status: 'sign_up_required',
      signUpTicket: expect.objectContaining({ email }),
    });
  });

  it('treats the address of an account that is being deleted as new', async () => {
    await createTestUser({ email, status: 'deleting' });

    expect(await confirmEmail(email)).toMatchObject({ status: 'sign_up_required' });
  });

  it('finishes an interrupted deletion', async () => {
    const user = await createTestUser({ email, status: 'deleting' });

    await confirmEmail(email);

    expect(await readData(COLLECTIONS.users, user.id)).toBeUndefined();
  });
});

describe('a used sign-in code', () => {
  const clientNonce = randomUUID();
  let code: string;

  function sendCode(overrides = {}) {
    const request = { email, code, clientNonce, ...overrides };
    return verifySignInCode(context, GUEST, request).catch(getRefusal);
  }

  beforeEach(async () => {
    await requestSignInCode(context, GUEST, { email });
    code = getLastSentCode(context);
    await sendCode();
  });

  it('is accepted again from the client that used it', async () => {
    expect(await sendCode()).toMatchObject({ status: 'sign_up_required' });
  });

  it.each([randomUUID(), null])('is refused from another client (%#)', async (otherNonce) => {
    expect(await sendCode({ clientNonce: otherNonce })).toEqual({ errorCode: 'code_expired' });
  });

  it('still expires after 10 minutes', async () => {
    context.clock.advance(10 * MINUTE_MS);

    expect(await sendCode()).toEqual({ errorCode: 'code_expired' });
  });

  it('still allows only 5 wrong attempts', async () => {
    for (let index = 0; index < 5; index += 1) await sendCode({ code: createWrongCode(code) });

    expect(await sendCode()).toMatchObject({ errorCode: 'code_attempts_exceeded' });
  });
});

describe('signUp', () => {
  it('creates an active user with a referral code', async () => {
    await signUpUser();

    expect(await findUserByEmail(context, email)).toMatchObject({
      displayName: 'Robin Park',
      status: 'active',
      points: 0,
      referralCode: expect.stringMatching(/^[A-Z0-9]{6}$/),
    });
  });

  it('changes nothing when it is repeated', async () => {
    const referrer = await createTestUser();
    await signUpUser();
    const user = await findUserByEmail(context, email);

    await signUpUser({ referralCode: referrer.referralCode });

    expect(await findUserByEmail(context, email)).toEqual(user);
  });

  it('refuses a ticket that was signed for another address', async () => {
    const signUpTicket = { ...createSignUpTicket(context, createUniqueEmail()), email };

    await expect(signUpUser({ signUpTicket })).rejects.toMatchObject({
      details: { errorCode: 'sign_up_expired' },
    });
  });

  it('refuses a ticket after 30 minutes', async () => {
    const signUpTicket = createSignUpTicket(context, email);

    context.clock.advance(30 * MINUTE_MS);

    await expect(signUpUser({ signUpTicket })).rejects.toMatchObject({
      details: { errorCode: 'sign_up_expired' },
    });
  });

  it('refuses an unknown referral code before it creates an Auth user', async () => {
    await expect(signUpUser({ referralCode: 'ZZZZZZ' })).rejects.toMatchObject({
      details: { errorCode: 'referral_code_unknown' },
    });

    expect(await findUidByEmail(context.auth, email)).toBeNull();
  });

  it('refuses a referral from an alias of the same address', async () => {
    const { referralCode } = await createTestUser({ email: email.replace('@', '+hockey@') });

    await expect(signUpUser({ referralCode })).rejects.toMatchObject({
      details: { errorCode: 'referral_self' },
    });
  });

  it('refuses a second referral after the account was deleted', async () => {
    const { referralCode } = await createTestUser();
    await deleteAccountByUid(context, await signUpUser({ referralCode }), DELETION_OPTIONS);

    await expect(signUpUser({ referralCode })).rejects.toMatchObject({
      details: { errorCode: 'referral_not_new' },
    });
  });

  it('gives a new uid to the address of a deleted account', async () => {
    const firstUid = await signUpUser();
    await deleteAccountByUid(context, firstUid, DELETION_OPTIONS);

    expect(await signUpUser()).not.toBe(firstUid);
  });

  it('does not suspend again an address that a moderator has reinstated', async () => {
    const user = await createTestUser({ email, status: 'suspended' });
    await deleteAccountByUid(context, user.id, DELETION_OPTIONS);
    const userId = await signUpUser();
    await reinstateUser(context, await createTestModerator(), { userId });
    await deleteAccountByUid(context, userId, DELETION_OPTIONS);

    await signUpUser();

    expect(await findUserByEmail(context, email)).toMatchObject({ status: 'active' });
  });

  it('suspends the new account of an address that was deleted while suspended', async () => {
    const user = await createTestUser({ email, status: 'suspended' });
    await deleteAccountByUid(context, user.id, DELETION_OPTIONS);

    await signUpUser();

    expect(await findUserByEmail(context, email)).toMatchObject({ status: 'suspended' });
  });
});

describe('updateDisplayName', () => {
  it.each([
    [COLLECTIONS.reports, buildReport],
    [COLLECTIONS.reviews, buildReview],
  ])('renames the author in %s', async (collectionId, buildContribution) => {
    const user = await createTestUser();
    const contribution = buildContribution({ userId: user.id });
    await writeData(collectionId, contribution.id, contribution);

    await updateDisplayName(context, user, { displayName: 'Robin Park' });

    expect(await readData(collectionId, contribution.id)).toMatchObject({
      authorName: 'Robin Park',
    });
  });

  it('renames a report that is filed during the change', async () => {
    const user = await createTestUser();
    const report = buildReport({ userId: user.id });
    interceptWrites();
    const resumeRename = await pauseAfterWrites(2, () =>
      updateDisplayName(context, user, { displayName: 'Robin Park' }),
    );

    await writeData(COLLECTIONS.reports, report.id, report);
    await resumeRename();

    expect(await readData(COLLECTIONS.reports, report.id)).toMatchObject({
      authorName: 'Robin Park',
    });
  });
});
