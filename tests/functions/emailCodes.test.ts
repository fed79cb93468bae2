import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { issueEmailCode } from '@fresh-sheet/functions/email-codes/issueEmailCode';
import { verifyEmailCode } from '@fresh-sheet/functions/email-codes/verifyEmailCode';
import { createUniqueEmail, createWrongCode, getLastSentCode } from '../support/emailCodes';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';

const TARGET = { purpose: 'sign_in', email: 'sam@example.com' } as const;

let context: TestServerContext;

async function issueCode(email: string = TARGET.email, requesterId = '192.0.2.1') {
  await issueEmailCode(context, { ...TARGET, email }, { requesterId });
  return getLastSentCode(context);
}

/** Resolves to the refusal of `code`, or to "accepted". */
function guessCode(code: string) {
  return verifyEmailCode(context, TARGET, code).then(() => 'accepted' as const, getRefusal);
}

async function repeatCall(callCount: number, call: (callIndex: number) => Promise<unknown>) {
  for (let callIndex = 0; callIndex < callCount; callIndex += 1) await call(callIndex);
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
});

describe('issueEmailCode', () => {
  it('stores only keyed hashes, the attempt count and the expiry', async () => {
    await issueCode();

    const { docs } = await context.db.collection(COLLECTIONS.emailCodes).get();

    const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(docs.map((document) => ({ id: document.id, ...document.data() }))).toEqual([
      {
        id: hash,
        codeHash: hash,
        attemptCount: 0,
        expiresAt: expect.any(Number),
        deleteAt: expect.anything(),
      },
    ]);
  });

  it('refuses a sixth send to one address within 15 minutes', async () => {
    await repeatCall(5, (callIndex) => issueCode(TARGET.email, `192.0.2.${callIndex}`));

    await expect(issueCode()).rejects.toMatchObject({
      details: { errorCode: 'too_many_codes', retryAfterSeconds: 900 },
    });
  });

  it('refuses a 61st send from one IPv6 network within an hour', async () => {
    await repeatCall(60, (callIndex) => issueCode(createUniqueEmail(), `2001:db8::${callIndex}`));

    await expect(issueCode(createUniqueEmail(), '2001:db8::ffff')).rejects.toMatchObject({
      details: { errorCode: 'too_many_codes', retryAfterSeconds: 3600 },
    });
  });

  it('refuses a send when the service has sent 960 codes within a minute', async () => {
    const useTimes = Array(60).fill(context.clock.now());
    for (const shard of '0123456789abcdef') {
      await context.db.doc(`${COLLECTIONS.rateLimits}/serviceCodes_${shard}`).set({ useTimes });
    }

    await expect(issueCode()).rejects.toMatchObject({
      details: { errorCode: 'too_many_codes', retryAfterSeconds: 60 },
    });
  });

  describe('when SMTP fails', () => {
    beforeEach(silenceFunctionLogs);

    function failToIssueCode() {
      jest
        .spyOn(context.mailer, 'send')
        .mockRejectedValueOnce(new Error('Greeting never received'));
      return issueCode().catch(getRefusal);
    }

    it('refuses with mail_unavailable', async () => {
      expect(await failToIssueCode()).toEqual({ errorCode: 'mail_unavailable' });
    });

    it('does not count the send', async () => {
      await repeatCall(4, () => issueCode());
      await failToIssueCode();

      await issueCode();

      expect(context.mailer.messages).toHaveLength(5);
    });

    it('keeps the earlier code valid', async () => {
      const earlierCode = await issueCode();

      await failToIssueCode();

      expect(await guessCode(earlierCode)).toBe('accepted');
    });
  });
});

describe('verifyEmailCode', () => {
  it('accepts a code only once', async () => {
    const code = await issueCode();

    expect(await guessCode(code)).toBe('accepted');
    expect(await guessCode(code)).toEqual({ errorCode: 'code_expired' });
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await issueCode();

    context.clock.advance(10 * MINUTE_MS);

    expect(await guessCode(code)).toEqual({ errorCode: 'code_expired' });
  });

  it('refuses a code that was issued for another purpose', async () => {
    const code = await issueCode();

    const verification = verifyEmailCode(context, { ...TARGET, purpose: 'account_deletion' }, code);

    await expect(verification).rejects.toMatchObject({ details: { errorCode: 'code_expired' } });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const code = await issueCode();
    await repeatCall(4, () => guessCode(createWrongCode(code)));

    expect(await guessCode(code)).toBe('accepted');
  });

  it('refuses the right code on the sixth attempt', async () => {
    const code = await issueCode();
    await repeatCall(5, () => guessCode(createWrongCode(code)));

    expect(await guessCode(code)).toMatchObject({ errorCode: 'code_attempts_exceeded' });
  });

  it('counts parallel guesses against the same 5 attempts', async () => {
    const wrongCode = createWrongCode(await issueCode());

    const refusals = await Promise.all(
      Array.from({ length: 7 }, () =>
        verifyEmailCode(context, TARGET, wrongCode).catch(getRefusal),
      ),
    );

    const remainingCounts = refusals.map((refusal) => refusal?.remainingAttemptCount);
    expect(remainingCounts.sort()).toEqual([0, 0, 0, 1, 2, 3, 4]);
  });
});
