import { test } from './sceneTest';

test('preview frame', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  // An emulated color scheme would override the frame's theme switch.
  await page.emulateMedia({ colorScheme: null });
  await app.open();
  await page.getByRole('button', { name: 'skater@example.com' }).click();
  await page.getByRole('button', { name: 'skater@example.com', pressed: true }).waitFor();
  await page.getByRole('button', { name: 'Dark' }).click();
  const phone = page.getByTitle('Phone').contentFrame();
  await phone.getByRole('heading', { name: /Best \w+ nearby/ }).waitFor();
  await phone.locator('[data-map-state="idle"]').waitFor();
  await page.screenshot({ path: 'screenshots/preview/frame.png' });
});
