import type { Page } from '@playwright/test';
import { test } from './sceneTest';

/** Where the two stacked sample rinks appear when the map opens on Toronto. */
const STACKED_RINKS_POINT = { x: 314, y: 347 };

function waitForMap(page: Page) {
  return page.locator('[data-map-state="idle"]').waitFor();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Firestore gives up on a stalled request after 10 s, and a busy machine captures more slowly. */
function disableLongTimeouts(page: Page) {
  return page.addInitScript(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs = 0, ...args) =>
      delayMs < 10_000 ? startTimer(handler, delayMs, ...args) : 0;
  });
}

test('map', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('heading', { name: /Best \w+ nearby/ }).waitFor();
  await waitForMap(page);
  await page.mouse.click(STACKED_RINKS_POINT.x, STACKED_RINKS_POINT.y);
  await page.getByRole('heading', { name: '2 rinks here' }).waitFor();
  await capture('stacked rinks');

  await pressButton(page, 'Close');
  await page.getByRole('heading', { name: '2 rinks here' }).waitFor({ state: 'hidden' });
  await capture('content');

  await pressButton(page, 'Filters');
  await page.getByRole('heading', { name: 'Amenities' }).waitFor();
  await page.getByRole('checkbox', { name: 'Roller' }).last().click();
  await page.getByRole('checkbox', { name: 'Outdoor' }).last().click();
  await capture('filters');

  await page.getByRole('checkbox', { name: 'Sharpening' }).click();
  await pressButton(page, 'No rinks match');
  await page.getByRole('heading', { name: 'Amenities' }).waitFor({ state: 'hidden' });
  await capture('empty');

  await pressButton(page, 'Clear filters');
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await capture('open now');

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await app.setNetwork('offline');
  await capture('offline');
});

test('list', async ({ app, page, capture }) => {
  await app.open();
  await pressButton(page, 'List');
  await page.getByRole('heading', { name: /Nearest first/ }).waitFor();
  await capture('content');

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await capture('open now');

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await app.setNetwork('offline');
  await capture('offline');

  await app.setNetwork('online');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Sharpening' }).click();
  await page.getByRole('checkbox', { name: 'Roller' }).last().click();
  await pressButton(page, 'No rinks match');
  await page.getByRole('heading', { name: 'Amenities' }).waitFor({ state: 'hidden' });
  await capture('empty');
});

test('search', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('searchbox').fill('mineapolis');
  await page.getByRole('heading', { name: 'Cities' }).waitFor();
  await capture('results');

  await pressButton(page, /^Minneapolis, MN/);
  await page.getByRole('heading', { name: /Best \w+ nearby/ }).waitFor();
  await waitForMap(page);
  await capture('chosen city');

  await page.getByRole('searchbox').click();
  await page.getByRole('heading', { name: 'Recent' }).waitFor();
  await capture('recent');

  await page.getByRole('searchbox').fill('Zamboni Flats');
  await capture('empty');
});

test('location denied', async ({ app, page, capture }) => {
  await app.open('', { location: 'denied' });
  await page.getByText('Location is off').waitFor();
  await waitForMap(page);
  await capture('map');

  await pressButton(page, 'List');
  await capture('list');
});

test('town picker', async ({ app, page, capture }) => {
  await app.open('events', { location: 'denied' });
  await pressButton(page, 'Choose a town');
  await page.getByRole('heading', { name: 'Most rinks' }).waitFor();
  await capture('content');

  await page.getByRole('searchbox', { name: 'Search towns' }).fill('Zamboni Flats');
  await capture('empty');
});

test('first load', async ({ app, page, capture }) => {
  await disableLongTimeouts(page);
  await app.open('', { network: 'stalled' });
  await page.getByText('Loading rinks…').waitFor();
  await capture('loading');

  await pressButton(page, 'List');
  await capture('list loading');

  await app.open('', { network: 'dead' });
  await page.getByText("Can't reach Fresh Sheet").waitFor();
  await capture('error');

  await pressButton(page, 'List');
  await capture('list error');

  await app.open('', { network: 'offline' });
  await page.getByText("You're offline").waitFor();
  await capture('offline');
});

test('unavailable map', async ({ app, page, capture }) => {
  await app.open('', { map: 'noTiles' });
  await page.getByText("The map didn't load").waitFor();
  await capture('no tiles');

  await app.open('', { map: 'noToken' });
  await page.getByRole('heading', { name: /Nearest first/ }).waitFor();
  await capture('no token');

  await app.open('add-rink', { map: 'noTiles', login: 'goalie' });
  await page.getByLabel('Rink name').fill('Hillside Rink');
  await page.getByLabel('Street address').fill('12 Lake Avenue');
  await page.getByLabel('City and state or province').fill('Toronto, ON');
  await pressButton(page, 'Find on map');
  await page.getByText("If you're at the rink").waitFor();
  await capture('pin placement');
});
