import { expect, type FrameLocator, type Page } from '@playwright/test';
import { sendFakePush } from '../../dev/push/fakePushChannel';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { test } from './previewTest';

const RINK_PATH = `rinks/${SAMPLE_RINK_IDS.managed}`;

function getPhone(page: Page): FrameLocator {
  return page.getByTitle('Phone').contentFrame();
}

/** Requests `imageUrl` again, past the browser's cache. */
function canLoadImage(page: Page, imageUrl: string): Promise<boolean> {
  return page.evaluate((url) => {
    const image = Object.assign(new Image(), { src: `${url}&nonce=${Math.random()}` });
    return image.decode().then(
      () => true,
      () => false,
    );
  }, imageUrl);
}

test.describe('a narrow window', () => {
  test('lets a guest find a sample rink and get directions', async ({ app, page }) => {
    const openedUrls: string[] = [];
    // Replaces window.open, so that no maps site is requested.
    await page.exposeFunction('open', (url: string) => openedUrls.push(url));
    await app.open();
    await page.getByRole('searchbox').fill('harbourview');
    await page
      .getByRole('button', { name: /^Harbourview Arena/ })
      .last()
      .click();

    await page.getByRole('button', { name: 'Directions', exact: true }).click();

    await expect
      .poll(() => openedUrls)
      .toEqual([expect.stringContaining('destination=43.6449,-79.3921')]);
  });

  test('moves an open sheet to the top when the window gets too short for it', async ({
    app,
    page,
  }) => {
    await app.open('free-agency', { login: 'captain' });
    await page.getByRole('button', { name: 'Day: Any day' }).click();
    const firstOption = page.getByRole('radio', { name: 'Any day' });
    await expect(page.getByRole('radio', { name: 'Sunday' })).toBeInViewport({ ratio: 1 });

    await page.setViewportSize({ width: 390, height: 300 });

    await expect(firstOption).toBeInViewport({ ratio: 1 });
  });

  test('loads no photo while offline', async ({ app, page }) => {
    const photoResponse = page.waitForResponse(/\/photo\//);
    await app.open(RINK_PATH);
    const photoUrl = (await photoResponse).url();
    expect(await canLoadImage(page, photoUrl)).toBe(true);

    await app.setNetwork('offline');

    await expect.poll(() => canLoadImage(page, photoUrl)).toBe(false);
  });
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('moves the phone to the chosen location', async ({ app, page }) => {
    await app.open();
    await getPhone(page)
      .getByRole('heading', { name: /Best \w+ nearby/ })
      .waitFor();

    await page.getByRole('button', { name: 'Minneapolis' }).click();
    await getPhone(page).getByRole('button', { name: 'List', exact: true }).click();

    await expect(getPhone(page).getByText('Mill City Commons Rink').last()).toBeVisible();
  });

  test('reaches Firestore only once the network is switched on', async ({ app, page }) => {
    await app.open(RINK_PATH, { network: 'offline' });
    await getPhone(page).getByRole('button', { name: 'Retry' }).last().waitFor();

    await page.getByRole('button', { name: 'Online' }).click();

    await expect(getPhone(page).getByText('210 Harbourview Blvd')).toBeVisible();
  });

  test('signs the phone in with the e-mailed code of a test login', async ({ app, page }) => {
    await app.open('profile');

    await page.getByRole('button', { name: 'goalie@example.com' }).click();

    await expect(page.getByRole('region', { name: 'Latest e-mailed code' })).toContainText(
      /\d{6} goalie@example.com/,
    );
    await expect(getPhone(page).getByText('Jordan Okafor')).toBeVisible();
  });

  test('shows a delivered push on the phone', async ({ app, page }) => {
    const firstPoll = page.waitForResponse(
      (response) => response.url().endsWith(':runQuery') && response.frame() !== page.mainFrame(),
    );
    await app.open('profile', { pushPermission: 'granted', pushToken: 'test-device' });
    await firstPoll;

    await sendFakePush(TEST_STACK_ADDRESS, 'test-device', {
      title: 'Fresh ice at Harbourview Arena',
      body: 'Rated 5 just now.',
      collapseKey: 'report',
      data: { notificationId: 'notification-1', kind: 'ice_report', path: RINK_PATH },
    });

    await expect(
      getPhone(page).getByRole('button', { name: 'Fresh ice at Harbourview' }),
    ).toBeVisible();
  });
});
