import { mergeTests } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { OFFENDER_IDS } from '../../dev/sample-data/sampleAbuse';
import { test as adminTest, DESKTOP_VIEWPORT } from '../browser/adminTest';
import { createUniqueEmail } from '../support/emailCodes';
import { test as sceneTest } from './sceneTest';

const test = mergeTests(adminTest, sceneTest);
test.use({ viewports: { large: DESKTOP_VIEWPORT, small: { width: 360, height: 860 } } });

const PAGES = [
  { name: 'flags', path: 'flags', loadedText: 'Rick Dalton' },
  { name: 'claims', path: 'claims', loadedText: 'Dana Whitfield' },
  { name: 'new rinks', path: 'new-rinks', loadedText: 'Possible duplicate' },
  { name: 'rinks', path: 'rinks?q=arena', loadedText: 'Matches' },
  { name: 'rink', path: `rinks/${SAMPLE_RINK_IDS.managed}`, loadedText: 'Dana Whitfield' },
  { name: 'rink not found', path: 'rinks/unknown', loadedText: 'No such rink' },
  { name: 'sparse rink', path: `rinks/${SAMPLE_RINK_IDS.sparse}`, loadedText: 'No actions yet' },
  { name: 'reports', path: 'content', loadedText: 'Hide report' },
  { name: 'reviews', path: 'content?feed=reviews', loadedText: 'Hide review' },
  { name: 'listings', path: 'content?feed=listings', loadedText: 'Hide listing' },
  { name: 'openings', path: 'content?feed=openings', loadedText: 'Hide opening' },
  { name: 'users', path: 'users?q=d', loadedText: 'Joined' },
  { name: 'no users', path: 'users?q=zzz', loadedText: 'Nobody found' },
  { name: 'user', path: `users/${OFFENDER_IDS.spammer}?feed=hidden`, loadedText: 'PRO SKATES' },
  { name: 'audit log', path: 'audit-log', loadedText: 'Demolished' },
];

test('sign-in', async ({ admin, page, capture }) => {
  await admin.open();
  await page.getByLabel('E-mail').waitFor();
  await capture('e-mail');

  await admin.requestCode(createUniqueEmail());
  await admin.enterCode('1234');
  await capture('short code');

  await page.getByRole('button', { name: 'Use another e-mail' }).click();
  await admin.signIn(createUniqueEmail());
  await page.getByText('Moderators only').waitFor();
  await capture('refused');
});

test('page', async ({ admin, page, capture }) => {
  await admin.openAsModerator();
  for (const { name, path, loadedText } of PAGES) {
    await admin.open(path);
    await page.getByText(loadedText).first().waitFor();
    await capture(name);
  }
});

test('flags', async ({ admin, page, capture }) => {
  await admin.openAsModerator('flags');
  await capture('rink and photo', page.getByRole('button', { name: 'Hide photo' }));
});

test('dialog', async ({ admin, page, capture }) => {
  await admin.openAsModerator(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await capture('edit');

  await capture('hours', page.getByLabel('Note on hours'));

  await admin.open('claims');
  await page.getByRole('button', { name: 'Transfer' }).click();
  await capture('transfer');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await admin.submitReason('Reject', '');
  await capture('reason missing');
});

test('connection', async ({ admin, context, page, capture }) => {
  await admin.openAsModerator();
  await page.route('**/findUsers', () => {});
  await admin.open('users?q=maya');
  await capture('loading');

  await page.unrouteAll();
  await context.setOffline(true);
  await admin.open('users?q=dana');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('offline');
});
