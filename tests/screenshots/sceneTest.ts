import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';
import { test as previewTest } from '../browser/previewTest';
import { type Screenshot, writeContactSheet } from './contactSheet';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const SETTLE_INTERVAL_MS = 150;
/** A skeleton or spinner never settles. */
const MAX_SETTLE_ATTEMPT_COUNT = 5;

/** Captures the current screen as `stateName`: light and dark, on a large and a small phone. */
type Capture = (stateName: string) => Promise<void>;

/** Returns a screenshot once two in a row are equal, so that animations have ended. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let png: Buffer = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_SETTLE_ATTEMPT_COUNT; attemptCount++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const previousPng = png;
    png = await page.screenshot();
    if (png.equals(previousPng)) break;
  }
  return png;
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
}

async function captureVariants(page: Page): Promise<Screenshot[]> {
  await waitForImages(page);
  const screenshots: Screenshot[] = [];
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      screenshots.push({ png: await takeSettledScreenshot(page), ...viewport });
    }
  }
  await page.setViewportSize(LARGE_PHONE);
  return screenshots;
}

export const test = previewTest.extend<{ capture: Capture }>({
  capture: async ({ page }, use, { file, title }) => {
    const areaName = path.basename(file, '.scenes.ts');
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', areaName);
    await mkdir(outputDirectory, { recursive: true });

    await use(async (stateName) => {
      const fileName = `${title}--${stateName}`.toLowerCase().replace(/[^\w-]+/g, '-');
      const screenshots = await captureVariants(page);
      await writeContactSheet(screenshots, path.join(outputDirectory, `${fileName}.png`));
    });
  },
});
