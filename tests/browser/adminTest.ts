import { extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import { type ServerType, serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { test as baseTest, type Locator, type Page } from '@playwright/test';
import { Hono } from 'hono';
import { buildAdminView, getAdminUrl } from '../../dev/stack/adminServer';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { waitForMail } from '../support/inbox';
import { createTestModerator, type TestUser } from '../support/testUsers';

const ADMIN_URL = new URL(getAdminUrl(TEST_STACK_ADDRESS));

export const DESKTOP_VIEWPORT = { width: 1180, height: 860 };

/** Drives the admin view on the test stack. */
class AdminView {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async open(path = ''): Promise<void> {
    await this.page.goto(`${ADMIN_URL.origin}/#/${path}`);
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
    await this.enterCode(extractEmailCode((await waitForMail(email)).subject));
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

export const test = baseTest.extend<{ admin: AdminView }, { adminServer: ServerType }>({
  viewport: DESKTOP_VIEWPORT,
  // Tests use a build, because Vite allows one dev server and `npm run dev` may be running it.
  adminServer: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructured parameter.
    async ({}, use) => {
      const app = new Hono().use(serveStatic({ root: buildAdminView(TEST_STACK_ADDRESS) }));
      const server = serve({
        fetch: app.fetch,
        hostname: ADMIN_URL.hostname,
        port: Number(ADMIN_URL.port),
      });
      await use(server);
      server.close();
    },
    { scope: 'worker', auto: true },
  ],
  admin: ({ page }, use) => use(new AdminView(page)),
});
