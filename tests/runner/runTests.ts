import { printLine, runCommand } from '../../dev/stack/runCommand';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { checkIndexes } from './checkIndexes';
import { checkRuleCoverage } from './checkRuleCoverage';
import { preparePreview } from './runPlaywright';
import { sumTestCounts, type TestCounts } from './testCounts';
import { runWithTestStack } from './testStack';
import { runBrowserSuite, runJestSuites } from './testSuites';

// A third worker uses the time that two spend waiting for the emulators. More would only queue
// behind the Functions emulator, which runs one call at a time.
const FULL_RUN_JEST_ARGS = ['--maxWorkers=3', '--workerIdleMemoryLimit=1500MB'];

/** `args` go to Playwright when the first is a path in tests/browser, otherwise to Jest. */
async function runSuites(args: string[], signal: AbortSignal): Promise<TestCounts> {
  if (args[0]?.startsWith('tests/browser')) return runBrowserSuite(args, signal);
  if (args.length > 0) return runJestSuites(args, signal);

  const [jestCounts] = await Promise.all([
    runJestSuites(FULL_RUN_JEST_ARGS, signal),
    // Metro bundles for the browser suite while Jest's workers wait for the emulators.
    preparePreview(TEST_STACK_ADDRESS, signal),
  ]);
  return sumTestCounts([
    jestCounts,
    await checkRuleCoverage(),
    await checkIndexes(),
    // The browser suite resets the emulator, and with it the record of used indexes.
    await runBrowserSuite([], signal),
    await checkIndexes(),
  ]);
}

runCommand(async (signal) => {
  const { passedCount, failedCount } = await runWithTestStack(signal, () =>
    runSuites(process.argv.slice(2), signal),
  );
  printLine(`${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
});
