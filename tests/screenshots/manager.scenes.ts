import type { Page } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

const DASHBOARD_PATH = `manage/${SAMPLE_RINK_IDS.managed}`;
const EMPTY_DASHBOARD_PATH = `manage/${SAMPLE_RINK_IDS.stackedOutdoor}`;

const HEADER_ROW = 'Title,Days,Start Time,End Time,Sheet,Ages,Price';
const FIRST_SEASON_ROWS = [
  HEADER_ROW,
  'Public Skate,Sat Sun,1:00 PM,2:50 PM,Pad A,All ages,$4',
  'Seniors Skate,Thursday,10:00 AM,11:30 AM,Pad A,60+,Free',
];
const SECOND_SEASON_ROWS = [
  HEADER_ROW,
  'Public Skate,Sat Sun,1:00 PM,3:20 PM,Pad A,All ages,$5',
  'Stick & Puck,Mon Wed Fri,7:00 AM,8:00 AM,Pad B,13+,$8',
  'Night Owls,Tuesday,10:15 PM,11:45 PM,Pad A,18+,$12',
  'Learn to Skate,Saturday,9:00 AM,9:50 AM,Pad B,4-8,',
  'Ringette,Sunday,TBD,,Pad B,,',
];

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function clickLastClose(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Close', exact: true }).last().click();
}

async function chooseFile(page: Page, buttonName: RegExp, rows: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  const buffer = Buffer.from(rows.join('\n'));
  await chooser.setFiles({ name: 'winter-season.csv', mimeType: 'text/csv', buffer });
}

test('dashboard', async ({ app, page, capture }) => {
  await app.open(DASHBOARD_PATH, { login: 'manager' });
  await page.getByRole('slider', { name: 'Views per day' }).click({ position: { x: 250, y: 60 } });
  await capture('overview');

  await clickButton(page, /^Manager dashboard/);
  await page.getByRole('radio', { name: /Twin Pines/ }).waitFor();
  await capture('rink-chooser');
  await clickLastClose(page);

  await clickButton(page, 'All reviews');
  await capture('reviews-waiting');

  await page.getByRole('radio', { name: 'Replied' }).click();
  await page.getByText('Reply from the rink').first().waitFor();
  await capture('reviews-replied');

  await clickButton(page, /^Edit reply/);
  await capture('reply-form');
});

test('dashboard states', async ({ app, page, capture }) => {
  await app.open(EMPTY_DASHBOARD_PATH, { login: 'manager' });
  await page.getByText('No visits counted yet').waitFor();
  await capture('empty-overview');

  for (const tab of ['schedule', 'reviews', 'listing']) {
    await app.openLink(`${EMPTY_DASHBOARD_PATH}?tab=${tab}`);
    await capture(`empty-${tab}`);
  }

  await app.openLink(`manage/${SAMPLE_RINK_IDS.unclaimed}`);
  await page.getByText("You don't manage this rink").waitFor();
  await capture('role-removed');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page.getByRole('button', { name: /^Manage this rink/ }).waitFor();
  await capture('rink-shortcut');

  await app.setNetwork('stalled');
  await clickButton(page, /^Manage this rink/);
  await capture('loading');

  await app.setNetwork('offline');
  await page.getByText("We couldn't load your numbers").waitFor();
  await capture('offline');
});

test('schedule editor', async ({ app, page, capture }) => {
  await app.open(`${DASHBOARD_PATH}?tab=schedule`, { login: 'manager' });
  await clickButton(page, 'Next week');
  await capture('week');

  await clickButton(page, /^Drop-in hockey, /);
  await capture('actions');

  await clickButton(page, 'Change the time');
  await capture('reschedule');
  await clickLastClose(page);

  await clickButton(page, /^Drop-in hockey, /);
  await clickButton(page, 'Cancel this date');
  await capture('cancel');
  await clickLastClose(page);

  await clickButton(page, 'Close a day');
  await capture('close-day');
  await clickLastClose(page);

  await clickButton(page, 'Add session');
  await capture('form');

  await page.getByRole('switch', { name: 'Repeat weekly' }).first().click();
  await capture('repeat', page.getByText('Repeats on'));

  await page.getByLabel('Title').fill('');
  await clickButton(page, 'Publish session');
  await page.getByText('Fill this in').waitFor();
  await capture('invalid');
  await clickLastClose(page);
  await clickButton(page, 'Discard');

  await clickButton(page, /^Drop-in hockey, /);
  await clickButton(page, 'Duplicate series');
  await capture('overlap', page.getByText(/^Overlaps/));
});

test('schedule import', async ({ app, page, capture }) => {
  await app.open(`${DASHBOARD_PATH}?tab=schedule`, { login: 'manager' });
  await clickButton(page, 'Import file');
  await capture('introduction');

  await app.setNetwork('stalled');
  await chooseFile(page, /Choose a file/, FIRST_SEASON_ROWS);
  await capture('reading');

  await app.setNetwork('offline');
  await page.getByText("The file didn't upload").waitFor();
  await capture('offline');

  await app.setNetwork('online');
  await chooseFile(page, /winter-season/, ['Ice times are on the lobby board']);
  await page.getByText("We can't use this file").waitFor();
  await capture('unreadable');

  await chooseFile(page, /winter-season/, [
    'Title,Date,Start,End',
    'Shinny,03/04/2090,19:00,20:00',
  ]);
  await page.getByText('Month or day first?').waitFor();
  await capture('date-order');

  await chooseFile(page, /winter-season/, FIRST_SEASON_ROWS);
  await clickButton(page, /^Publish/);
  await clickButton(page, 'Import file');
  await chooseFile(page, /Choose a file/, SECOND_SEASON_ROWS);
  for (const category of ['Added', 'Changed', 'Removed', 'Skipped']) {
    await page.getByRole('radio', { name: category }).click();
    await capture(category.toLowerCase());
  }

  await clickButton(page, 'Choose a type');
  await capture('type');
});

test('listing editor', async ({ app, page, capture }) => {
  await app.open(`${DASHBOARD_PATH}?tab=listing`, { login: 'manager' });
  await page.getByText('Cover', { exact: true }).waitFor();
  await capture('content');

  const buttonNames = {
    photo: /^Photo 3/,
    'add photo': /^Add photo/,
    details: /^Name and address/,
    amenities: /^Amenities/,
    contact: /^Phone and website/,
    type: /^Type of rink/,
    pin: /^Map pin/,
  };
  for (const [stateName, buttonName] of Object.entries(buttonNames)) {
    await clickButton(page, buttonName);
    await capture(stateName);
    await clickLastClose(page);
  }

  await clickButton(page, /^Hours/);
  await clickButton(page, 'Add more hours');
  await capture('hours');

  await clickButton(page, 'Copy to other days');
  await capture('copy-hours');

  await clickButton(page, 'Every day');
  await app.setNetwork('offline');
  await clickButton(page, 'Save');
  await page.getByText('Check your connection').waitFor();
  await capture('offline');
});

test('tab connection', async ({ app, page, capture }) => {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await app.open(`${DASHBOARD_PATH}?tab=listing`, { login: 'manager' });
  await page.getByText('Cover', { exact: true }).waitFor();

  for (const tab of ['reviews', 'schedule']) {
    await app.setNetwork('stalled');
    await app.openLink(`${DASHBOARD_PATH}?tab=${tab}`);
    await capture(`${tab} loading`);

    await app.setNetwork('offline');
    await retryButton.waitFor();
    await capture(`${tab} error`);

    await app.setNetwork('online');
    await retryButton.or(page.getByRole('progressbar')).first().waitFor({ state: 'hidden' });
  }

  await app.openLink(`${DASHBOARD_PATH}?tab=overview`);
  await page.getByText('Views per day').waitFor();
  await app.setNetwork('offline');
  for (const tab of ['overview', 'schedule', 'reviews', 'listing']) {
    await app.openLink(`${DASHBOARD_PATH}?tab=${tab}`);
    await capture(`${tab} offline`);
  }
});
