import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

const BLOCKED_USERS_PATH = 'settings/blocked-users';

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
  await capture('details missing');
});

test('blocked users', async ({ app, page, capture }) => {
  await app.open(BLOCKED_USERS_PATH);
  await page.getByText('Choose who you hear from').waitFor();
  await capture('guest');

  await app.open(BLOCKED_USERS_PATH, { login: 'moderator' });
  await page.getByText("You haven't blocked anyone").waitFor();
  await capture('empty');

  await app.open(BLOCKED_USERS_PATH, { login: 'skater' });
  await page.getByText('Rick Dalton').waitFor();
  await capture('content');

  await app.setNetwork('offline');
  await capture('offline');
});
