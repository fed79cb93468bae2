import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { consumeRateLimit, type RateLimit } from '@fresh-sheet/functions/core/rateLimit';
import { createUniqueId } from '../support/builders';
import { createTestContext } from '../support/serverContext';

describe('consumeRateLimit', () => {
  const limit: RateLimit = { name: 'echo', maxCount: 2, windowMs: HOUR_MS };

  /** The two uses are 20 minutes apart, and the clock stands at the second. */
  async function exhaustLimit() {
    const context = createTestContext();
    const subject = createUniqueId('subject');
    await consumeRateLimit(context, limit, subject);
    context.clock.advance(20 * MINUTE_MS);
    await consumeRateLimit(context, limit, subject);
    return { context, subject };
  }

  it('refuses a use above maxCount with the time until the oldest use expires', async () => {
    const { context, subject } = await exhaustLimit();

    await expect(consumeRateLimit(context, limit, subject)).rejects.toMatchObject({
      details: { errorCode: 'rate_limited', retryAfterSeconds: 2400 },
    });
  });

  it('allows a use once the oldest use has left the window', async () => {
    const { context, subject } = await exhaustLimit();
    context.clock.advance(40 * MINUTE_MS);

    await expect(consumeRateLimit(context, limit, subject)).resolves.toBeUndefined();
  });

  it('counts each subject separately', async () => {
    const { context } = await exhaustLimit();
    const otherSubject = createUniqueId('subject');

    await expect(consumeRateLimit(context, limit, otherSubject)).resolves.toBeUndefined();
  });

  it('gives the last use to only one of two concurrent calls', async () => {
    const context = createTestContext();
    const subject = createUniqueId('subject');
    await consumeRateLimit(context, limit, subject);

    const results = await Promise.allSettled([
      consumeRateLimit(context, limit, subject),
      consumeRateLimit(context, limit, subject),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
