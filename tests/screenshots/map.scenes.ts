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
  await app.open('', { network: 'stalled' });
  await page.getByText('Loading rinks…').waitFor();
  await capture('loading');

  await app.open('', { network: 'dead' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await pressButton(page, 'List');
  await capture('list error');

  await app.open('', { network: 'stalled' });
  await pressButton(page, 'List');
  await capture('list loading');
});
