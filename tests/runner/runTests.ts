import { printLine, runCommand } from '../../dev/stack/runCommand';
import { checkIndexes } from './checkIndexes';
import { checkRuleCoverage } from './checkRuleCoverage';
import { sumTestCounts, type TestCounts } from './testCounts';
import { runWithTestStack } from './testStack';
import { runBrowserSuite, runJestSuites } from './testSuites';

// The Functions emulator runs one call at a time, so more workers would only queue behind it.
const FULL_RUN_JEST_ARGS = ['--maxWorkers=2', '--workerIdleMemoryLimit=1GB'];

/** `args` go to Playwright when the first is a path in tests/browser, otherwise to Jest. */
async function runSuites(args: string[], signal: AbortSignal): Promise<TestCounts> {
  if (args[0]?.startsWith('tests/browser')) return runBrowserSuite(args, signal);
  if (args.length > 0) return runJestSuites(args, signal);

  return sumTestCounts([
    await runJestSuites(FULL_RUN_JEST_ARGS, signal),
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
