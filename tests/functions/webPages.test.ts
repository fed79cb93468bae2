import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { createWebApp } from '@fresh-sheet/functions/web/createWebApp';
import { readData, writeData } from '../support/adminClient';
import { buildReport, buildRink } from '../support/builders';
import { createUniqueEmail, createWrongCode, getLastSentCode } from '../support/emailCodes';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { waitForMail } from '../support/inbox';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { buildSession } from '../support/sessionBuilders';
import { createTestReview } from '../support/testContributions';
import { createTestSchedule } from '../support/testSchedules';
import { createTestUser } from '../support/testUsers';

let context: TestServerContext;

async function requestPage(path: string, form?: Record<string, string>) {
  const requestInit = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await createWebApp(context).request(path, requestInit, {
    ipAddress: '192.0.2.9',
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

beforeEach(() => {
  context = createTestContext();
});

describe('public pages', () => {
  it.each([
    ['/terms', 'Terms of use'],
    ['/web/terms', 'Terms of use'],
    ['/privacy/', 'Privacy policy'],
    ['/support', 'Help and support'],
    ['/delete-account', 'Delete your account'],
  ])('serves %s as "%s"', async (path, expectedHeading) => {
    expect((await requestPage(path)).html).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it.each(['/unknown', '/rinks/unknown', '/rinks/a%2Fb', '/invite/ZZZZZZ', '/invite/%3Cb%3E'])(
    'answers %s with 404',
    async (path) => {
      expect((await requestPage(path)).status).toBe(404);
    },
  );

  it('links to the app in both stores', async () => {
    const { html } = await requestPage('/');

    expect(html).toContain('href="https://app-store.example/fresh-sheet">App Store');
    expect(html).toContain('href="https://google-play.example/fresh-sheet">Google Play');
  });

  it('does not name a store whose address is not set', async () => {
    const config = { ...context.getConfig(), googlePlayUrl: '' };
    context = createTestContext({ getConfig: () => config });

    expect((await requestPage('/')).html).not.toContain('Google Play');
  });

  it('links to other pages through functionsBaseUrl', async () => {
    expect((await requestPage('/terms')).html).toContain(
      `href="${FUNCTIONS_BASE_URL}/web/privacy"`,
    );
  });

  it('allows no script', async () => {
    const policy = (await requestPage('/terms')).headers.get('content-security-policy');

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/script-src|unsafe/);
  });
});

describe('the rink page', () => {
  const NOW = Date.parse('2027-01-15T17:00:00Z');

  function writeRink(overrides: Partial<Rink> = {}) {
    return writeData(COLLECTIONS.rinks, 'r1', buildRink({ id: 'r1', ...overrides }), context.db);
  }

  async function requestRinkPage(overrides: Partial<Rink> = {}) {
    await writeRink(overrides);
    return requestPage('/rinks/r1');
  }

  async function writeLatestReport(ageMs: number) {
    const latestReport = buildReport({ note: 'Smooth & fast', observedAt: NOW - ageMs });
    await writeData(COLLECTIONS.rinkSummaries, 'r1', { id: 'r1', latestReport }, context.db);
  }

  beforeEach(async () => {
    context = createTestContext({ db: await resetIsolatedDb() });
    context.clock.set(NOW);
  });

  it('links to the app', async () => {
    expect((await requestRinkPage()).html).toContain('href="freshsheet://rinks/r1"');
  });

  it('links to directions', async () => {
    expect((await requestRinkPage({ lat: 43.65, lng: -79.38 })).html).toContain(
      'destination=43.65,-79.38',
    );
  });

  it('shows a current report', async () => {
    await writeLatestReport(2 * HOUR_MS);

    expect((await requestRinkPage()).html).toMatch(/Reported 2 h ago.*Smooth &amp; fast/s);
  });

  it('leaves out a stale report', async () => {
    await writeLatestReport(26 * HOUR_MS);

    expect((await requestRinkPage()).html).toContain('No report in the last 24 hours');
  });

  it('shows the next sessions in rink time', async () => {
    await writeRink();
    const session = buildSession({
      title: 'Family skate',
      date: '2027-01-16',
      startMinute: 13 * 60,
    });
    await createTestSchedule('r1', [session], { db: context.db, now: NOW });

    expect((await requestPage('/rinks/r1')).html).toMatch(/1:00 PM.*Sat.*Family skate/s);
  });

  it('escapes markup in the name', async () => {
    const { html } = await requestRinkPage({ name: '"><i>Arena' });

    expect(html).toContain('<h1>&quot;&gt;&lt;i&gt;Arena</h1>');
    expect(html).not.toContain('<i>');
  });

  it.each(['pending', 'hidden'] as const)('answers 404 for a %s rink', async (status) => {
    expect((await requestRinkPage({ status })).status).toBe(404);
  });
});

describe('the invitation page', () => {
  it('links to the app with the referral code', async () => {
    const { referralCode } = await createTestUser();

    const { html } = await requestPage(`/invite/${referralCode.toLowerCase()}`);

    expect(html).toContain(`href="freshsheet://invite/${referralCode}"`);
  });
});

describe('the deletion page', () => {
  async function requestDeletionCode(email: string) {
    await requestPage('/delete-account', { email });
    return getLastSentCode(context);
  }

  it('sends a code through the deployed function', async () => {
    const email = createUniqueEmail();

    await fetch(`${FUNCTIONS_BASE_URL}/web/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({ email }),
    });

    expect((await waitForMail(email)).text).toContain('Confirm account deletion');
  });

  it('answers the same whether or not the address has an account', async () => {
    const email = createUniqueEmail();
    const pageWithoutAccount = await requestPage('/delete-account', { email });
    await createTestUser({ email });

    expect((await requestPage('/delete-account', { email })).html).toBe(pageWithoutAccount.html);
  });

  it('explains a malformed address', async () => {
    const { html } = await requestPage('/delete-account', { email: 'sam' });

    expect(html).toContain('Enter an e-mail address like name@example.com.');
  });

  it('deletes the account for the right code', async () => {
    const { id, email } = await createTestUser();
    const code = await requestDeletionCode(email);

    await requestPage('/delete-account/confirm', { email, code });

    expect(await readData(COLLECTIONS.users, id)).toBeUndefined();
  });

  it('keeps the account for a wrong code', async () => {
    const { id, email } = await createTestUser();
    const code = createWrongCode(await requestDeletionCode(email));

    const { html } = await requestPage('/delete-account/confirm', { email, code });

    expect(html).toContain('You have 4 tries left.');
    expect(await readData(COLLECTIONS.users, id)).toMatchObject({ status: 'active' });
  });

  it('deletes reviews when the option is checked', async () => {
    const { id, email } = await createTestUser();
    const review = await createTestReview({ userId: id });
    const code = await requestDeletionCode(email);

    await requestPage('/delete-account/confirm', { email, code, shouldDeleteContributions: 'on' });

    expect(await readData(COLLECTIONS.reviews, review.id)).toBeUndefined();
  });
});
