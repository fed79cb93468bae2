import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

test('inbox', async ({ app, page, capture }) => {
  await app.open('inbox', { login: 'skater' });
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await capture('content');
});

test('notification settings', async ({ app, page, capture }) => {
  await app.open('settings/notifications', { login: 'skater', pushPermission: 'undetermined' });
  await page.getByText('Rink by rink').waitFor();
  await capture('undetermined');

  await page.getByText('Muted').scrollIntoViewIfNeeded();
  await capture('favorites');
});

test('notification settings of a manager', async ({ app, page, capture }) => {
  await app.open('settings/notifications', { login: 'manager', pushPermission: 'denied' });
  await page.getByText('Rinks I manage').waitFor();
  await capture('denied');
});

test('push explanation', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.roller}`, {
    login: 'captain',
    pushPermission: 'undetermined',
  });
  await page.getByRole('button', { name: /^Add .* to favorites$/ }).click();
  await page.getByText('Know before you go').waitFor();
  await capture('favorite');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: /^Remove .* from favorites$/ }).click();
});
