import { drawRinkPhoto } from '../../dev/sample-data/photos/drawRinkPhoto';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { refuseCallable } from './refuseCallable';
import { test } from './sceneTest';

const OUTDOOR_REPORTS_PATH = `rinks/${SAMPLE_RINK_IDS.outdoor}/reports`;

test('report list', async ({ app, page, capture }) => {
  await app.open(OUTDOOR_REPORTS_PATH);
  await page.getByText('Last 7 days').waitFor();
  await capture('content');

  await page.getByRole('button', { name: 'View photo' }).click();
  await capture('photo viewer');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.managed}/reports`);
  await page.getByText('Official').waitFor();
  await capture('official');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.sparse}/reports`);
  await page.getByText('No reports yet').waitFor();
  await capture('empty');
});

test('report form', async ({ app, page, capture }) => {
  const sendButton = page.getByRole('button', { name: 'Send report' });
  await app.open(OUTDOOR_REPORTS_PATH, { login: 'goalie' });
  await page.getByText('Last 7 days').waitFor();
  await page.getByRole('button', { name: 'File report' }).click();
  await sendButton.click();
  await capture('invalid');

  await page.getByRole('radio', { name: '2, Poor' }).click();
  await page.getByRole('checkbox', { name: 'Slushy' }).click();
  await page.getByRole('checkbox', { name: 'Puddles' }).click();
  await page
    .getByLabel('Note (optional)')
    .fill('Water along the south boards. The far end is still skateable.');
  await capture('filled');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  const buffer = await drawRinkPhoto('outdoor', 3);
  await (await fileChooser).setFiles({ name: 'rink.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).scrollIntoViewIfNeeded();
  await capture('photo');

  await app.setNetwork('offline');
  await sendButton.click();
  await page.getByText('Pending').waitFor();
  await capture('pending');

  await page.getByRole('button', { name: 'File report' }).click();
  await page.getByText('You just reported here').waitFor();
  await capture('cooldown');

  await page.getByRole('button', { name: 'Close' }).click();
  await refuseCallable(page, 'submitReport', { errorCode: 'report_cooldown_elapsed' });
  await app.setNetwork('online');
  await page.getByText("wasn't posted").waitFor();
  await capture('refused');
});

test('camera denied', async ({ app, page, capture }) => {
  await app.open(OUTDOOR_REPORTS_PATH, { login: 'goalie', isCameraAllowed: false });
  await page.getByRole('button', { name: 'File report' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByText('Camera access is off').waitFor();
  await capture('report form');
});

test('roller report form', async ({ app, page, capture }) => {
  await refuseCallable(page, 'submitReport', { errorCode: 'rate_limited', retryAfterSeconds: 600 });
  await app.open(`rinks/${SAMPLE_RINK_IDS.roller}`, { login: 'goalie' });
  await page.getByRole('button', { name: 'File report' }).click();
  await page.getByRole('radio', { name: '4, Good' }).click();
  await capture('filled');

  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('a little later').waitFor();
  await capture('rate limited');
});

test('latest report', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page.getByText('Official').waitFor();
  await capture('official');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.unclaimed}`);
  await page.getByText('over a day old').waitFor();
  await capture('stale');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.sparse}`);
  await page.getByText('No reports yet').waitFor();
  await capture('empty');
});

test('my reports', async ({ app, page, capture }) => {
  await app.open('my/reports', { login: 'skater' });
  await page.getByRole('button', { name: 'View photo' }).waitFor();
  await capture('content');

  await page.getByRole('button', { name: 'More options' }).first().click();
  await capture('menu');

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).waitFor();
  await capture('confirmation');
});
