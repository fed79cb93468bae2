import { expect, type Page } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { test } from './previewTest';

const VIEWPORT = { width: 390, height: 844 };
const CENTER = { x: 195, y: 422 };

async function getPhotoWidth(page: Page): Promise<number | undefined> {
  const photo = page.getByRole('dialog').getByRole('img').first();
  return (await photo.boundingBox())?.width;
}

/** Spreads two fingers from the center, far enough to reach the largest scale. */
async function spreadFingers(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const distances = [10, 15, 20, 25, 30, 60, 120, 190];
  for (const [index, distance] of distances.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: CENTER.x - distance, y: CENTER.y },
        { id: 1, x: CENTER.x + distance, y: CENTER.y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true, viewport: VIEWPORT });

test.beforeEach(async ({ app, page }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page.getByRole('button', { name: /^Open photo 1/ }).click();
  await expect.poll(() => getPhotoWidth(page)).toBe(390);
});

test('a pinch zooms a photo up to four times', async ({ page }) => {
  await spreadFingers(page);

  await expect.poll(() => getPhotoWidth(page)).toBe(1560);
});

test('a double tap zooms a photo', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getPhotoWidth(page)).toBe(975);
});
