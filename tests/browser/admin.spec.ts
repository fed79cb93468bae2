import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { flagRink } from '@fresh-sheet/functions/moderation/flagSubmission';
import { expect } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { OFFENDER_IDS } from '../../dev/sample-data/sampleAbuse';
import { db, readData, writeData } from '../support/adminClient';
import { buildReview } from '../support/builders';
import { createUniqueEmail } from '../support/emailCodes';
import { createTestContext } from '../support/serverContext';
import { createTestReview } from '../support/testContributions';
import { createPendingRink, createVerifiedClaim } from '../support/testModeration';
import { createListedRink, createTestRink, reserveLocation } from '../support/testRinks';
import { createTestManager, createTestUser } from '../support/testUsers';
import { test } from './adminTest';
import { listViolations } from './axeViolations';

test('refuses a skater who enters the right code', async ({ admin, page }) => {
  const skater = await createTestUser();
  await admin.open();

  await admin.signIn(skater.email);

  await expect(page.getByRole('heading', { name: 'Moderators only' })).toBeVisible();
});

test('refuses an address that has no account', async ({ admin, page }) => {
  await admin.open();

  await admin.signIn(createUniqueEmail());

  await expect(page.getByRole('heading', { name: 'Moderators only' })).toBeVisible();
});

test('closes for a moderator whose role is removed', async ({ admin, page }) => {
  const moderator = await admin.openAsModerator();

  await db.collection(COLLECTIONS.moderators).doc(moderator.id).delete();

  await expect(page.getByRole('heading', { name: 'Moderators only' })).toBeVisible();
});

test('approving a claim makes the claimant the manager', async ({ admin, page }) => {
  const rink = await createTestRink({ name: 'Kettle Lake Arena' });
  await createVerifiedClaim(rink, await createTestUser({ displayName: 'Ines Moreau' }));
  await admin.openAsModerator('claims');

  await admin.getCard('Kettle Lake Arena').getByRole('button', { name: 'Approve' }).click();

  await admin.open(`rinks/${rink.id}`);
  await expect(page.getByRole('region', { name: 'Manager' })).toContainText('Ines Moreau');
});

test('confirming a contested claim transfers the rink', async ({ admin, page }) => {
  const rink = await createTestRink({ name: 'Quarry Road Arena' });
  await createTestManager(rink.id);
  await createVerifiedClaim(rink, await createTestUser({ displayName: 'Omar Reyes' }));
  await admin.openAsModerator('claims');

  await admin.getCard('Quarry Road Arena').getByRole('button', { name: 'Transfer' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Transfer' }).click();

  await admin.open(`rinks/${rink.id}`);
  await expect(page.getByRole('region', { name: 'Manager' })).toContainText('Omar Reyes');
});

test('rejecting a claim records the reason', async ({ admin, page }) => {
  const rink = await createTestRink({ name: 'Foundry Street Arena' });
  await createVerifiedClaim(rink, await createTestUser());
  await admin.openAsModerator('claims');

  await admin.getCard('Foundry Street Arena').getByRole('button', { name: 'Reject' }).click();
  await admin.submitReason('Reject', 'Write from the arena’s address.');

  await admin.open('audit-log');
  await expect(page.getByText('Write from the arena’s address.')).toBeVisible();
});

test('a rink that is edited and approved is found in the directory', async ({ admin, page }) => {
  await createPendingRink(await createTestUser(), { name: 'tamarak hollow' });
  await admin.openAsModerator('new-rinks');
  await admin.getCard('tamarak hollow').getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('Tamarack Hollow Rink');
  await page.getByRole('button', { name: 'Save' }).click();

  await admin.getCard('Tamarack Hollow Rink').getByRole('button', { name: 'Approve' }).click();

  await expect(admin.getCard('Tamarack Hollow Rink')).toBeHidden();
  await page.getByRole('link', { name: 'Rinks', exact: true }).click();
  await page.getByRole('searchbox').fill('tamarack hollow');
  await expect(page.getByRole('link', { name: /Tamarack Hollow Rink/ })).toBeVisible();
});

test('an edit saves only the fields that the moderator changed', async ({ admin, page }) => {
  const rink = await createTestRink();
  await admin.openAsModerator(`rinks/${rink.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await writeData(COLLECTIONS.rinks, rink.id, { ...rink, phone: '+14165550142' });

  await page.getByLabel('Hours are known').check();
  await page.getByRole('group', { name: 'Friday' }).getByLabel('Closes').fill('01:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toHaveText('Changes saved.');
  expect(await readData(COLLECTIONS.rinks, rink.id)).toMatchObject({
    phone: '+14165550142',
    hours: { fri: [{ openMinute: 540, closeMinute: 1530 }] },
  });
});

test('a duplicate flag lists the rinks nearby', async ({ admin }) => {
  const position = await reserveLocation();
  const rink = await createTestRink({ ...position, name: 'Birch Point Arena' });
  await createListedRink({ ...position, name: 'Birch Point Ice Arena' });
  const request = { rinkId: rink.id, reason: 'duplicate', details: null } as const;
  await flagRink(createTestContext(), await createTestUser(), request);

  await admin.openAsModerator('flags');

  const nearbyRinks = admin.getCard('Birch Point Arena').getByLabel('Nearby rinks');
  await expect(nearbyRinks).toContainText('Birch Point Ice Arena');
});

test('hiding a review changes the average', async ({ admin, page }) => {
  const rink = await createTestRink();
  for (const stars of [5, 5, 5, 1] as const) {
    await createTestReview({ rinkId: rink.id, stars });
  }
  await admin.openAsModerator(`rinks/${rink.id}?feed=reviews`);
  await expect(page.getByText('4.0 from 4 reviews')).toBeVisible();

  await admin.getCard('1 star').getByRole('button', { name: 'Hide review' }).click();

  await expect(page.getByText('5.0 from 3 reviews')).toBeVisible();
});

test('a suspended user is found by e-mail and reinstated', async ({ admin, page }) => {
  const user = await createTestUser({ displayName: 'Theo Lund', status: 'suspended' });
  await admin.openAsModerator('users');
  await page.getByRole('searchbox').fill(user.email);
  await page.keyboard.press('Enter');
  await page.getByRole('region', { name: 'Matches' }).getByRole('link').click();

  await page.getByRole('button', { name: 'Reinstate' }).click();

  const history = page.getByRole('region', { name: 'Moderation history' });
  await expect(history).toContainText('Reinstated user · Theo Lund');
});

test('Escape closes a dialog and returns the focus to its button', async ({ admin, page }) => {
  await admin.openAsModerator(`rinks/${SAMPLE_RINK_IDS.sparse}`);
  const button = page.getByRole('button', { name: 'Hide rink' });
  await button.press('Enter');
  await expect(page.getByLabel('Reason')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(button).toBeFocused();
});

test('shows markup in a name and a review as text', async ({ admin, page }) => {
  const author = await createTestUser({ displayName: '<b>Bold</b> Skater' });
  const review = buildReview({ userId: author.id, body: '<h1>Great</h1> ice &amp; staff' });
  await writeData(COLLECTIONS.reviews, review.id, review);

  await admin.openAsModerator(`users/${author.id}?feed=reviews`);

  await expect(page.getByRole('article')).toContainText('Review by <b>Bold</b> Skater');
  await expect(page.getByRole('article')).toContainText('<h1>Great</h1> ice &amp; staff');
});

/** Each page's path, and a text that shows that its sample data has loaded. */
const LOADED_TEXTS = {
  flags: 'Rink photo',
  claims: 'Contested',
  'new-rinks': 'Possible duplicate',
  'rinks?q=harbourview': 'Harbourview Arena',
  'rinks/unknown': 'No such rink',
  content: 'Hide report',
  'content?feed=hidden': 'PRO SKATES',
  users: 'Discount Skates',
  [`users/${OFFENDER_IDS.spammer}`]: 'only to post ads',
  'audit-log': 'Demolished',
  [`rinks/${SAMPLE_RINK_IDS.managed}?feed=reviews`]: "Manager's reply",
};

for (const colorScheme of ['light', 'dark'] as const) {
  test(`passes axe in the ${colorScheme} theme`, async ({ admin, page }) => {
    await page.emulateMedia({ colorScheme });
    await admin.open();
    await page.getByLabel('E-mail').waitFor();
    expect.soft(await listViolations(page), 'sign-in').toEqual([]);

    await admin.openAsModerator();
    for (const [path, loadedText] of Object.entries(LOADED_TEXTS)) {
      await admin.open(path);
      await page.getByText(loadedText).first().waitFor();
      expect.soft(await listViolations(page), path).toEqual([]);
    }

    for (const name of ['Edit', 'Hide rink']) {
      await page.getByRole('button', { name }).click();
      expect.soft(await listViolations(page), `${name} dialog`).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });
}
