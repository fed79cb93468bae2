import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { startClaim } from '@fresh-sheet/functions/claims/startClaim';
import { verifyClaim } from '@fresh-sheet/functions/claims/verifyClaim';
import { db, readData } from '../support/adminClient';
import { getLastSentCode } from '../support/emailCodes';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { createTestRink } from '../support/testRinks';
import { createManagerRole } from '../support/testUsers';
import { createUserDocument } from '../support/userDocuments';

let context: TestServerContext;
let rink: Rink;
let user: User;

/** Starts a claim as `claimant` and returns the code that was e-mailed. */
async function requestCode(claimant = user, domain = 'arena.example'): Promise<string> {
  await startClaim(context, claimant, {
    rinkId: rink.id,
    roleStatement: 'General manager',
    businessEmail: `${claimant.id}@${domain}`,
  });
  return getLastSentCode(context);
}

function submitCode(code: string): Promise<Claim> {
  return verifyClaim(context, user, { rinkId: rink.id, code });
}

function readClaim(): ReturnType<typeof readData> {
  return readData('claims', `${rink.id}_${user.id}`);
}

async function rejectClaim(): Promise<void> {
  await db
    .doc(`claims/${rink.id}_${user.id}`)
    .update({ status: 'rejected', decidedAt: 1, rejectionReason: 'Use a work address.' });
}

beforeEach(async () => {
  context = createTestContext();
  rink = await createTestRink();
  user = await createUserDocument(db);
});

beforeEach(silenceFunctionLogs);

describe('startClaim', () => {
  it('stores a claim that holds neither the code nor its hash', async () => {
    await requestCode();

    expect(await readClaim()).toEqual({
      id: `${rink.id}_${user.id}`,
      rinkId: rink.id,
      rinkName: 'Cedar Park Rink',
      userId: user.id,
      roleStatement: 'General manager',
      businessEmail: `${user.id}@arena.example`,
      status: 'code_sent',
      isContested: false,
      decidedAt: null,
      rejectionReason: null,
      createdAt: context.clock.now(),
    });
  });

  it('stores no claim when the e-mail cannot be sent', async () => {
    jest.spyOn(context.mailer, 'send').mockRejectedValue(new Error('connection refused'));

    await expect(requestCode()).rejects.toMatchObject({
      details: { errorCode: 'mail_unavailable' },
    });
    expect(await readClaim()).toBeUndefined();
  });

  it('stores no claim when the account is deleted while the e-mail is being sent', async () => {
    jest.spyOn(context.mailer, 'send').mockImplementation(async () => {
      await db.doc(`users/${user.id}`).delete();
    });

    await expect(requestCode()).rejects.toMatchObject({
      details: { errorCode: 'account_deleted' },
    });
    expect(await readClaim()).toBeUndefined();
  });

  it("refuses the rink's own manager", async () => {
    await createManagerRole(rink.id, user.id);

    await expect(requestCode()).rejects.toMatchObject({
      details: { errorCode: 'already_manager' },
    });
  });

  it('refuses to change a claim that is in review', async () => {
    await submitCode(await requestCode());

    await expect(requestCode()).rejects.toMatchObject({
      details: { errorCode: 'claim_in_review' },
    });
  });

  it('refuses a pending rink', async () => {
    rink = await createTestRink({ status: 'pending', createdBy: user.id });

    await expect(requestCode()).rejects.toMatchObject({ details: { errorCode: 'rink_not_found' } });
  });

  it('replaces a rejected claim', async () => {
    await requestCode();
    await rejectClaim();

    await requestCode();

    expect(await readClaim()).toMatchObject({ status: 'code_sent', rejectionReason: null });
  });
});

describe('verifyClaim', () => {
  it('marks the claim contested when the rink has a manager', async () => {
    const code = await requestCode();
    await createManagerRole(rink.id, 'other-user');

    await submitCode(code);

    expect(await readClaim()).toMatchObject({ status: 'verified', isContested: true });
  });

  it('grants no role', async () => {
    await submitCode(await requestCode());

    expect(await readData('managers', rink.id)).toBeUndefined();
  });

  it('refuses the code of an address that the claim no longer names', async () => {
    const personalCode = await requestCode(user, 'personal.example');
    await requestCode(user, 'arena.example');

    await expect(submitCode(personalCode)).rejects.toMatchObject({
      details: { errorCode: 'code_incorrect' },
    });
  });

  it("refuses the code of another user's claim", async () => {
    const code = await requestCode(await createUserDocument(db));

    await expect(submitCode(code)).rejects.toMatchObject({
      details: { errorCode: 'claim_not_started' },
    });
  });

  it('accepts a resend after a lost reply', async () => {
    const code = await requestCode();
    await submitCode(code);

    await expect(submitCode(code)).resolves.toMatchObject({ status: 'verified' });
  });

  it('does not reopen a rejected claim', async () => {
    const code = await requestCode();
    await rejectClaim();

    await expect(submitCode(code)).rejects.toMatchObject({
      details: { errorCode: 'claim_not_started' },
    });
  });
});
