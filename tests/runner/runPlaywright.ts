import { createDevContext } from '../../dev/functions/devContext';
import { seedDatabase } from '../../dev/sample-data/seedDatabase';
import { buildAdminView } from '../../dev/stack/adminServer';
import { getPackageBinaryPath } from '../../dev/stack/directories';
import { warmUpFunctions } from '../../dev/stack/functionsEmulator';
import { getPreviewUrl, isPreviewRunning, startMetro } from '../../dev/stack/metro';
import { resetStack } from '../../dev/stack/resetStack';
import { printLine } from '../../dev/stack/runCommand';
import type { StackAddress } from '../../dev/stack/stackAddress';
import { runProcess } from './runProcess';

/** Reuses a running preview, also that of `npm run dev`: a page chooses which stack it talks to. */
export async function preparePreview(address: StackAddress, signal: AbortSignal): Promise<string> {
  const testPreviewUrl = getPreviewUrl(address.portOffset);
  for (const previewUrl of [testPreviewUrl, getPreviewUrl(0)]) {
    if (await isPreviewRunning(previewUrl)) return previewUrl;
  }
  await startMetro(address, { signal });
  return testPreviewUrl;
}

/** Resets the stack at `address` to the sample data and runs Playwright with `args`. */
export async function runPlaywright(
  address: StackAddress,
  args: string[],
  signal: AbortSignal,
  { shouldKeepData = false } = {},
): Promise<void> {
  printLine('Preparing the sample data and the preview…');
  const context = createDevContext(address);
  const [previewUrl] = await Promise.all([
    preparePreview(address, signal),
    shouldKeepData
      ? null
      : resetStack(address, () => seedDatabase(context, { shouldAddSamples: true })),
  ]);
  await warmUpFunctions(address);
  buildAdminView(address);

  const hasPassed = await runProcess(
    getPackageBinaryPath('playwright'),
    ['test', '--config=tests/playwright.config.ts', ...args],
    { env: { PREVIEW_URL: previewUrl }, signal },
  );
  if (!hasPassed) throw new Error('Playwright reported failures.');
}
