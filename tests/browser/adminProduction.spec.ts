import { createAdminRoutes } from '@fresh-sheet/functions/web/adminRoutes';
import { expect, type Page, type Route, test } from '@playwright/test';
import { Hono } from 'hono';
import { buildDevConfig } from '../../dev/functions/devConfig';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { buildAdminBundle } from '../../functions/build/buildPackage';
import { EMULATOR_HOST, TEST_PORTS, TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { AdminView, serveApp } from './adminTest';

async function forwardRequest(route: Route, url: string): Promise<void> {
  // The Firestore emulator sometimes resets a connection, the only failure that this retries.
  await route.fulfill({ response: await route.fetch({ url, timeout: 0, maxRetries: 3 }) });
}

/** The production build knows only Google's hosts, so the emulators answer in their place. */
async function routeFirebaseToEmulators(page: Page): Promise<void> {
  await page.route('https://identitytoolkit.googleapis.com/**', (route) => {
    const { host, pathname, search } = new URL(route.request().url());
    return forwardRequest(
      route,
      `http://${EMULATOR_HOST}:${TEST_PORTS.auth}/${host}${pathname}${search}`,
    );
  });
  await page.route('https://firestore.googleapis.com/**', (route) => {
    const { pathname, search } = new URL(route.request().url());
    // A route cannot stream a response, and `CI=1` selects long polling.
    const query = search.replace('CI=0', 'CI=1');
    return forwardRequest(
      route,
      `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}${pathname}${query}`,
    );
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('the production build runs under its own headers without an error', async ({ page }) => {
  const buildDirectory = test.info().outputPath('admin');
  buildAdminBundle(buildDirectory);
  const getConfig = () => buildDevConfig(TEST_STACK_ADDRESS);
  const app = new Hono().route('/web/admin', createAdminRoutes({ getConfig }, buildDirectory));
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // A violation that a script catches, such as a probe for `eval`, reaches only this event.
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => console.error(event.blockedURI)),
  );
  await routeFirebaseToEmulators(page);

  await serveApp(app, async (origin) => {
    const admin = new AdminView(page, `${origin}/web/admin/index.html`);
    await admin.openAsModerator(`rinks/${SAMPLE_RINK_IDS.managed}`);
    await page.getByRole('button', { name: 'Hide photo' }).first().waitFor();
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByLabel('Note on hours').waitFor();
  });

  expect(errors).toEqual([]);
});
