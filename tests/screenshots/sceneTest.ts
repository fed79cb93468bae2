import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page, ViewportSize } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';
import { test as previewTest } from '../browser/previewTest';
import { type Screenshot, writeContactSheet } from './contactSheet';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const IDLE_DURATION_MS = 80;
/** A page that shows a countdown or a progress animation may never be idle. */
const IDLE_TIMEOUT_MS = 3000;

/** The viewport in which a scene runs, and a smaller one. */
type Viewports = Record<'large' | 'small', ViewportSize>;

/**
 * Captures the current screen as `stateName`: light and dark, in both viewports.
 * `target` is scrolled to the center of each.
 */
type Capture = (stateName: string, target?: Locator) => Promise<void>;

/** Resolves once the DOM has not changed for `IDLE_DURATION_MS` and two rendered frames. */
async function waitForIdleDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const deadline = Date.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => {
        hasChanged = true;
      });
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (hasChanged && Date.now() < deadline) {
        await new Promise(requestAnimationFrame);
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
}

async function takeScreenshot(
  page: Page,
  viewport: ViewportSize,
  target?: Locator,
): Promise<Screenshot> {
  await page.setViewportSize(viewport);
  await waitForIdleDom(page);
  if (target) {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await waitForIdleDom(page);
  }
  await page.locator('[data-map-state="drawing"]:visible').waitFor({ state: 'hidden' });
  return { png: await page.screenshot({ animations: 'disabled' }), ...viewport };
}

/** The order needs the fewest changes of theme and size, since each one renders the app again. */
async function captureVariants(
  page: Page,
  { large, small }: Viewports,
  target?: Locator,
): Promise<Screenshot[]> {
  await waitForImages(page);
  await page.emulateMedia({ colorScheme: 'light' });
  const largeLight = await takeScreenshot(page, large, target);
  const smallLight = await takeScreenshot(page, small, target);
  await page.emulateMedia({ colorScheme: 'dark' });
  const smallDark = await takeScreenshot(page, small, target);
  const largeDark = await takeScreenshot(page, large, target);
  return [largeLight, largeDark, smallLight, smallDark];
}

export const test = previewTest.extend<{ viewports: Viewports; capture: Capture }>({
  contextOptions: { reducedMotion: 'reduce' },
  viewports: [{ large: LARGE_PHONE, small: SMALL_PHONE }, { option: true }],
  capture: async ({ page, viewports }, use, testInfo) => {
    const { file, title } = testInfo;
    testInfo.slow();
    const areaName = path.basename(file, '.scenes.ts');
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', areaName);
    await mkdir(outputDirectory, { recursive: true });

    await use(async (stateName, target) => {
      const fileName = `${title}--${stateName}`.toLowerCase().replace(/[^\w-]+/g, '-');
      const screenshots = await captureVariants(page, viewports, target);
      await writeContactSheet(screenshots, path.join(outputDirectory, `${fileName}.png`));
    });
  },
});
