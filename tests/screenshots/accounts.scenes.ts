import { extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getUserBadgeId } from '@fresh-sheet/domain/rewards/badge';
import type { Page } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { auth, db, writeData } from '../support/adminClient';
import { createUniqueEmail, createWrongCode } from '../support/emailCodes';
import { waitForMail } from '../support/inbox';
import { LONG_NAME } from './longTexts';
import { test } from './sceneTest';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, /Send code|Retry/);
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  return extractEmailCode((await waitForMail(email)).subject);
}

test('sign-in', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.outdoor}`);
  await pressButton(page, /to favorites/);
  await capture('e-mail');

  await page.getByLabel('E-mail', { exact: true }).fill('maya@example');
  await pressButton(page, 'Send code');
  await page.getByRole('alert').waitFor();
  await capture('invalid e-mail');

  const code = await requestCode(page, createUniqueEmail());
  await page.getByLabel('6-digit code').fill(createWrongCode(code));
  await page.getByText("That code isn't right").waitFor();
  await capture('wrong code');

  await app.setNetwork('dead');
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('unreachable');
});

test('new user', async ({ app, page, capture }) => {
  const email = createUniqueEmail();
  await app.open('invite/CAPT77');
  await page.getByText('A friend invited you').waitFor();
  await capture('invited');

  await page.getByLabel('6-digit code').fill(await requestCode(page, email));
  await pressButton(page, 'Create account');
  await page.getByRole('alert').first().waitFor();
  await capture('invalid sign-up');

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await capture('sign-up');

  await pressButton(page, 'Create account');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText(LONG_NAME).waitFor();
  await capture('profile');

  await pressButton(page, 'Settings');
  await capture('settings');
  await pressButton(page, 'Back');

  const { uid: userId } = await auth.getUserByEmail(email);
  const id = getUserBadgeId(userId, 'first_report');
  await writeData(COLLECTIONS.badges, id, {
    id,
    userId,
    code: 'first_report',
    earnedAt: Date.now(),
  });
  await page.getByRole('heading', { name: 'Badge earned' }).waitFor();
  await capture('celebration');
  await pressButton(page, 'Keep skating');

  await pressButton(page, 'Invite friends');
  await page.getByText('Nobody yet').waitFor();
  await capture('no referrals');
  await pressButton(page, 'Back');

  await db.collection(COLLECTIONS.users).doc(userId).update({ status: 'suspended' });
  await page.getByRole('heading', { name: 'Your account is suspended' }).waitFor();
  await capture('suspended');
});

test('guest', async ({ app, page, capture }) => {
  await app.open('profile');
  await page.getByText('Get more ice time').waitFor();
  await capture('profile');

  await pressButton(page, 'Settings');
  await capture('settings');
});

test('profile', async ({ app, page, capture }) => {
  await app.open('profile', { login: 'skater' });
  await page.getByText('MAYA42').waitFor();
  await capture('content');

  await pressButton(page, /Recruiter badge/);
  await capture('badge');
  await pressButton(page, 'Close');

  await pressButton(page, 'How points work');
  await capture('points');
  await pressButton(page, 'Close');

  await page.getByText('My claims and added rinks').scrollIntoViewIfNeeded();
  await capture('menu');

  await pressButton(page, 'Invite friends');
  await page.getByText('No post yet').waitFor();
  await capture('referrals');

  await app.openLink('invite/CAPT77');
  await page.getByText("You're already a member").waitFor();
  await capture('invitation link');
});

test('settings', async ({ app, page, capture }) => {
  await app.open('profile', { login: 'skater' });
  await page.getByText('MAYA42').waitFor();
  await pressButton(page, 'Settings');
  await capture('content');

  await pressButton(page, /^Name/);
  await capture('edit profile');
  await pressButton(page, 'Close');

  await pressButton(page, 'About and data credits');
  await capture('about');
  await pressButton(page, 'Back');

  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capture('end');

  await pressButton(page, 'Delete account');
  await capture('delete account');

  await app.setNetwork('offline');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');
  await page.getByRole('alert').waitFor();
  await capture('delete account offline');
});

test('invite friends', async ({ app, page, capture }) => {
  await app.open('profile', { login: 'skater' });
  await page.getByText('MAYA42').waitFor();
  await app.setNetwork('stalled');
  await pressButton(page, 'Invite friends');
  await page.getByRole('progressbar').waitFor();
  await capture('loading');

  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await app.setNetwork('online');
  await page.getByText('No post yet').waitFor();
  await app.setNetwork('offline');
  await capture('offline');
});
