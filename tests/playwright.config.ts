import { spawnSync } from 'node:child_process';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS } from './browser/chromiumArgs';
import { TEST_STACK_ADDRESS } from './support/emulatorAddresses';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  const executablePath = spawnSync(command, { shell: true, encoding: 'utf8' }).stdout.trim();
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. See the prerequisites in README.md.');
}

export default defineConfig({
  outputDir: `../test-results/playwright-${TEST_STACK_ADDRESS.portOffset}`,
  reporter: 'list',
  workers: 2,
  timeout: 300 * SECOND_MS,
  expect: { timeout: 30 * SECOND_MS },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    actionTimeout: 30 * SECOND_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'browser', testDir: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.scenes.ts' },
  ],
});
