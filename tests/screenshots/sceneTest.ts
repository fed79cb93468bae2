import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';
import { test as previewTest } from '../browser/previewTest';
import { type Screenshot, writeContactSheet } from './contactSheet';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const SETTLE_INTERVAL_MS = 150;
/** A skeleton or spinner never settles. */
const MAX_SETTLE_ATTEMPT_COUNT = 5;

/** The viewport in which a scene runs, and a smaller one. */
type Viewports = Record<'large' | 'small', ViewportSize>;

/** Captures the current screen as `stateName`: light and dark, in both viewports. */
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

async function captureVariants(page: Page, { large, small }: Viewports): Promise<Screenshot[]> {
  await waitForImages(page);
  const screenshots: Screenshot[] = [];
  for (const viewport of [large, small]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      screenshots.push({ png: await takeSettledScreenshot(page), ...viewport });
    }
  }
  await page.setViewportSize(large);
  return screenshots;
}

export const test = previewTest.extend<{ viewports: Viewports; capture: Capture }>({
  viewports: [{ large: LARGE_PHONE, small: SMALL_PHONE }, { option: true }],
  capture: async ({ page, viewports }, use, { file, title }) => {
    const areaName = path.basename(file, '.scenes.ts');
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', areaName);
    await mkdir(outputDirectory, { recursive: true });

    await use(async (stateName) => {
      const fileName = `${title}--${stateName}`.toLowerCase().replace(/[^\w-]+/g, '-');
      const screenshots = await captureVariants(page, viewports);
      await writeContactSheet(screenshots, path.join(outputDirectory, `${fileName}.png`));
    });
  },
});
