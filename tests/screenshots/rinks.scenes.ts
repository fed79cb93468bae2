import type { Page } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './sceneTest';

async function scrollToSection(page: Page, title: string): Promise<void> {
  await page
    .getByRole('heading', { name: title, exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function submitAddress(page: Page, rinkName: string, town: string): Promise<void> {
  await page.getByLabel('Rink name').fill(rinkName);
  await page.getByLabel('Street address').fill('12 Lake Avenue');
  await page.getByLabel('City and state or province').fill(town);
  await page.getByRole('button', { name: 'Find on map' }).click();
}

test('rink detail', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}`, { login: 'skater' });
  await page.getByRole('button', { name: /^Remove .* from favorites/ }).waitFor();
  await page.getByText('Managed by the rink').waitFor();
  await capture('content');
  await page.getByRole('button', { name: /^Open photo 1/ }).click();
  await capture('photo');
  await page.getByRole('button', { name: 'Close photo' }).click();
  await scrollToSection(page, 'Amenities');
  await capture('hours');
  await scrollToSection(page, 'More');
  await capture('end');
});

test('sparse rink', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.sparse}`);
  await page.getByText('Rink data:').waitFor();
  await capture('content');
  await scrollToSection(page, 'More');
  await capture('end');
  await app.openLink('rinks/deleted-rink');
  await page.getByText('This rink is no longer listed').waitFor();
  await capture('removed');
  await app.setNetwork('offline');
  await app.openLink(`rinks/${SAMPLE_RINK_IDS.longName}`);
  await page.getByText('Showing details saved').waitFor();
  await capture('offline');
});

test('rink known only from the map', async ({ app, page, capture }) => {
  await app.open();
  const rinkCard = page.getByRole('button', { name: /Cedar Park Rink/ });
  await rinkCard.waitFor();
  await app.setNetwork('offline');
  await rinkCard.click();
  await page.getByText('Showing details saved').waitFor();
  await capture('offline');
});

test('unloaded rink', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.roller}`, { network: 'stalled' });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await capture('loading');
  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

test('my rinks', async ({ app, page, capture }) => {
  await app.open('my/favorites', { login: 'skater' });
  const optionsButton = page.getByRole('button', { name: /2 session types/ });
  await optionsButton.waitFor();
  await capture('favorites');
  await optionsButton.click();
  await capture('favorite options');

  await page.getByRole('button', { name: 'Close' }).click();
  await app.openLink('my/rinks');
  const pendingCard = page.getByRole('button', { name: /Alder Green/ });
  await pendingCard.waitFor();
  await capture('requests');
  await pendingCard.click();
  await page.getByText('Only you can see this rink').waitFor();
  await capture('pending rink');
  await app.openLink(`rinks/${SAMPLE_RINK_IDS.outdoor}/claim`);
  await page.getByText('Claim not approved').waitFor();
  await capture('rejected claim');
});

test('claim', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}/claim`, { login: 'captain' });
  await page.getByText('Your claim is in review').waitFor();
  await capture('in review');
  await app.openLink(`rinks/${SAMPLE_RINK_IDS.unclaimed}/claim`);
  await page.getByLabel('Business e-mail').waitFor();
  await capture('form');
  await page.getByLabel('Your role').fill('I manage the front desk and the ice bookings.');
  await page.getByLabel('Business e-mail').fill('luc@maplegate-arena.example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await capture('code');
});

test('approved claim', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}/claim`, { login: 'manager' });
  await page.getByText('You manage this rink').waitFor();
  await capture('content');
});

test('add rink', async ({ app, page, capture }) => {
  await app.open('add-rink', { login: 'goalie' });
  await page.getByLabel('Rink name').waitFor();
  await capture('address');
  await page.getByRole('button', { name: 'Find on map' }).click();
  await page.getByRole('alert').first().waitFor();
  await capture('invalid');
  await submitAddress(page, 'Hillside Rink', 'Xyzzyville');
  await page.getByRole('button', { name: 'Place the pin' }).waitFor();
  await capture('no match');
  await submitAddress(page, 'Hillside Rink', 'Toronto, ON');
  await page.getByText('Is the pin on the rink?').waitFor();
  await capture('pin');
  await page.getByRole('button', { name: 'Confirm pin' }).click();
  await page.getByRole('radio', { name: 'Outdoor' }).click();
  await capture('type');
});

test('similar rink', async ({ app, page, capture }) => {
  // The dev geocoder knows only town centers, and this state needs a pin beside Maplegate Arena.
  await page.route('**/geocodeAddress', (route) =>
    route.fulfill({ json: { result: { lat: 43.6773, lng: -79.3842 } } }),
  );
  await app.open('add-rink', { login: 'goalie' });
  await submitAddress(page, 'Maplegate Ice Arena', 'Toronto, ON');
  await page.getByRole('button', { name: 'Confirm pin' }).click();
  await page.getByText('Is it already listed?').waitFor();
  await capture('content');
});
