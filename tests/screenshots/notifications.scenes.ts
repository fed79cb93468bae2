import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

test('inbox', async ({ app, page, capture }) => {
  const bell = page.getByRole('button', { name: /^Inbox, / });
  await app.open('profile', { login: 'skater' });
  await bell.waitFor();
  await capture('bell');

  await app.setNetwork('stalled');
  await bell.click();
  await capture('loading');

  await app.setNetwork('dead');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await app.setNetwork('online');
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await capture('content');

  await app.setNetwork('offline');
  await capture('offline');
});

test('empty inbox', async ({ app, page, capture }) => {
  await app.open('inbox', { login: 'moderator' });
  await page.getByText('No updates yet').waitFor();
  await capture('empty');
});

test('notifications for a guest', async ({ app, page, capture }) => {
  await app.open('inbox');
  await page.getByText('Hear from your rinks').waitFor();
  await capture('inbox');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await capture('settings');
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
