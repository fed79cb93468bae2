import { test as baseTest, type Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewSettings';
import { TEST_LOGINS, type TestLoginName } from '../../dev/sample-data/testLogins';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';

interface OpenOptions
  extends Partial<Omit<PreviewSettings, 'portOffset' | 'initialUid' | 'hasSystemBars'>> {
  /** Without it, the app opens for a guest. */
  login?: TestLoginName;
}

/** Drives the app in the browser preview, on the test stack. */
class PreviewApp {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Starts the app at the deep link `path`. A second call is a cold start with the same storage. */
  async open(path = '', { login, ...settings }: OpenOptions = {}): Promise<void> {
    // Settings can be stored only from a page of the preview's origin, and this one is tiny.
    await this.page.goto('/imageBlocker.js');
    await this.storeSettings({
      ...settings,
      portOffset: TEST_STACK_ADDRESS.portOffset,
      initialUid: login ? TEST_LOGINS[login].uid : null,
      hasSystemBars: true,
    });
    await this.page.goto(`/${path}`);
  }

  /** Follows the deep link `path` in the running app. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/${path}`);
  }

  setNetwork(network: PreviewSettings['network']): Promise<void> {
    return this.storeSettings({ network });
  }

  private storeSettings(settings: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate((entries) => {
      for (const [name, value] of entries) {
        const change = { key: `preview.${name}`, newValue: JSON.stringify(value) };
        localStorage.setItem(change.key, change.newValue);
        dispatchEvent(new StorageEvent('storage', { ...change, storageArea: localStorage }));
      }
    }, Object.entries(settings));
  }
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, use) => {
    // Without Metro's sockets, an edit to the source cannot reload a page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    page.on('pageerror', (error) => process.stderr.write(`Uncaught in the page: ${error.stack}\n`));
    await use(new PreviewApp(page));
  },
});
