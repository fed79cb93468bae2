import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

test('schedule', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page
    .getByRole('button', { name: /^Community skate/ })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await capture('next-sessions');

  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await page.getByRole('button', { name: 'Next week' }).waitFor();
  await capture('content');

  await page
    .getByRole('button', { name: /^Drop-in hockey, / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Add to calendar' }).waitFor();
  await capture('session');
  await page.getByRole('button', { name: 'Close' }).click();

  await page
    .getByRole('button', { name: /Cancelled/ })
    .first()
    .click();
  await page.getByText('This session is cancelled').waitFor();
  await capture('cancelled-session');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Subscribe in your calendar' }).click();
  await page.getByRole('button', { name: 'Google Calendar' }).waitFor();
  await capture('subscribe');
});

test('schedule states', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.unclaimed}`);
  await page
    .getByRole('button', { name: /^Call Maplegate/ })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await capture('unpublished-section');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.unclaimed}/schedule`);
  await page
    .getByRole('button', { name: /Call the rink/ })
    .last()
    .waitFor();
  await capture('unpublished');
});

test('events', async ({ app, page, capture }) => {
  await app.open('events', { login: 'skater' });
  await page.getByRole('heading', { name: 'On now' }).waitFor();
  await capture('favorites');

  await page.getByRole('button', { name: /^Rinks:/ }).click();
  await page.getByRole('radio', { name: 'Nearby' }).waitFor();
  await capture('source');
  await page.getByRole('radio', { name: 'Nearby' }).click();

  await page.getByRole('button', { name: /^Age:/ }).click();
  await page.getByRole('radio', { name: /^Child/ }).waitFor();
  await capture('age');
  await page.getByRole('radio', { name: /^Child/ }).click();
  await page
    .getByRole('radio', { name: /^Saturday/ })
    .first()
    .click();
  await capture('nearby-saturday');

  await page
    .getByRole('radio', { name: /^Monday/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Lessons' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).waitFor();
  await capture('empty');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await app.setNetwork('offline');
  await capture('offline');
});

test('events without a location', async ({ app, page, capture }) => {
  await app.open('events', { location: 'denied' });
  await page.getByRole('button', { name: 'Choose a town' }).waitFor();
  await capture('choose-town');

  await page.getByRole('button', { name: 'Choose a town' }).click();
  await page.getByRole('searchbox', { name: 'Search towns' }).fill('Chicago');
  await page
    .getByRole('button', { name: /^Chicago/ })
    .first()
    .click();
  await page.getByText('No schedules published yet').waitFor();
  await capture('no-schedules');

  await page.getByRole('button', { name: /^Rinks:/ }).click();
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await page.getByText('No favorites yet').waitFor();
  await capture('no-favorites');
});

test('events loading', async ({ app, page, capture }) => {
  await app.open('events', { network: 'stalled' });
  await page.getByRole('progressbar').waitFor();
  await capture('skeleton');

  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});
