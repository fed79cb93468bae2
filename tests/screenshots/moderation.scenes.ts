import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { TEST_LOGINS } from '../../dev/sample-data/testLogins';
import { createTestReport, createTestReview } from '../support/testContributions';
import { createTestRink } from '../support/testRinks';
import { test } from './sceneTest';

test('flag', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.minneapolisIndoor}/reviews`, { login: 'goalie' });
  await page.getByRole('button', { name: 'More options: Review by Rick Dalton' }).click();
  await capture('menu');

  await page.getByRole('button', { name: 'Flag review' }).click();
  await page.getByRole('radio', { name: 'Abusive or offensive' }).click();
  await capture('reasons');

  await app.setNetwork('dead');
  await page.getByRole('button', { name: 'Send flag' }).click();
  await page.getByText("We couldn't reach Fresh Sheet").waitFor();
  await capture('error');
});

test('report a problem', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.longName}`, { login: 'goalie' });
  await page.getByRole('button', { name: /^Report a problem/ }).click();
  await page.getByRole('radio', { name: /^Wrong details/ }).waitFor();
  await capture('empty');

  await page.getByRole('radio', { name: /^Wrong details/ }).click();
  await page.getByRole('button', { name: 'Send to moderators' }).click();
  await capture('details missing', page.getByText('Tell us what to correct'));
});

test('own hidden content', async ({ app, page, capture }) => {
  const rink = await createTestRink();
  const { uid, displayName } = TEST_LOGINS.manager;
  const fields = {
    rinkId: rink.id,
    userId: uid,
    authorName: displayName,
    status: 'hidden',
  } as const;
  await createTestReview(fields);
  await createTestReport(fields);

  await app.open(`rinks/${rink.id}`, { login: 'manager' });
  const reviewButton = page.getByRole('button', { name: 'See your hidden review' });
  await capture('rink detail', reviewButton);

  await reviewButton.click();
  await page.getByText('Hidden by a moderator').waitFor();
  await capture('review');

  await app.open('my/reports', { login: 'manager' });
  await page.getByText('Hidden by a moderator').waitFor();
  await capture('report');
});

test('blocked users', async ({ app, page, capture }) => {
  await app.open('settings/blocked-users', { login: 'skater' });
  await page.getByText('Rick Dalton').waitFor();
  await capture('content');
});
