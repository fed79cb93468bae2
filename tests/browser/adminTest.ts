import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { test as baseTest, type Locator, type Page } from '@playwright/test';
import { Hono } from 'hono';
import { getAdminBuildDirectory } from '../../dev/stack/adminServer';
import { LOOPBACK_HOST } from '../../dev/stack/stackAddress';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { waitForEmailCode } from '../support/inbox';
import { createTestModerator, type TestUser } from '../support/testUsers';

export const DESKTOP_VIEWPORT = { width: 1180, height: 860 };

/** Drives the admin view on the test stack. */
export class AdminView {
  private readonly page: Page;
  private readonly url: string;

  constructor(page: Page, url: string) {
    this.page = page;
    this.url = url;
  }

  async open(path = ''): Promise<void> {
    await this.page.goto(`${this.url}#/${path}`);
  }

  async requestCode(email: string): Promise<void> {
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.keyboard.press('Enter');
  }

  async enterCode(code: string): Promise<void> {
    await this.page.getByLabel('6-digit code').fill(code);
    await this.page.keyboard.press('Enter');
  }

  async signIn(email: string): Promise<void> {
    await this.requestCode(email);
    await this.enterCode(await waitForEmailCode(email));
  }

  /** Uses a new account each time, because one address may be sent only a few codes. */
  async openAsModerator(path = ''): Promise<TestUser> {
    const moderator = await createTestModerator({ displayName: 'Noor Haddad' });
    await this.open(path);
    await this.signIn(moderator.email);
    await this.page.getByRole('navigation').waitFor();
    return moderator;
  }

  getCard(text: string): Locator {
    return this.page.getByRole('article').filter({ hasText: text });
  }

  async submitReason(buttonName: string, reason: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByLabel('Reason').fill(reason);
    await dialog.getByRole('button', { name: buttonName }).click();
  }
}

/** Serves `app` on a free loopback port while `use` runs with its origin. */
export async function serveApp(app: Hono, use: (origin: string) => Promise<void>): Promise<void> {
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0 });
  await once(server, 'listening');
  await use(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
  server.close();
}

export const test = baseTest.extend<{ admin: AdminView }, { adminOrigin: string }>({
  viewport: DESKTOP_VIEWPORT,
  // Tests use a build, because Vite allows one dev server and `npm run dev` may be running it.
  adminOrigin: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructured parameter.
    async ({}, use) => {
      const app = new Hono().use(serveStatic({ root: getAdminBuildDirectory(TEST_STACK_ADDRESS) }));
      await serveApp(app, use);
    },
    { scope: 'worker', auto: true },
  ],
  admin: ({ page, adminOrigin }, use) => use(new AdminView(page, adminOrigin)),
});
