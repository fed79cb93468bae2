import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { getPackageBinaryPath } from '../../dev/stack/directories';
import { printLine } from '../../dev/stack/runCommand';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { clearIsolatedProjectIds } from '../support/isolatedProjectLog';
import { runPlaywright } from './runPlaywright';
import { runProcess } from './runProcess';
import { runInTemporaryDirectory } from './temporaryDirectory';
import type { TestCounts } from './testCounts';

/** A larger young generation makes garbage collection cheaper for Babel and React. */
const JEST_NODE_ARGS = ['--max-semi-space-size=64', getPackageBinaryPath('jest')];

const jestReportSchema = z
  .object({
    numPassedTests: z.number(),
    numFailedTests: z.number(),
    numRuntimeErrorTestSuites: z.number(),
  })
  .transform((report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

/**
 * `runSuite` writes a JSON report to `reportPath` and returns whether it succeeded. A failure
 * outside any test, such as a crash or a filter that matches no file, counts as one failed test.
 */
function countResults(
  reportSchema: z.ZodType<TestCounts>,
  runSuite: (reportPath: string) => Promise<boolean>,
): Promise<TestCounts> {
  return runInTemporaryDirectory(async (directory) => {
    const reportPath = path.join(directory, 'report.json');
    const hasSucceeded = await runSuite(reportPath);
    const reportText = await readFile(reportPath, 'utf8').catch(() => null);
    if (reportText === null) return { passedCount: 0, failedCount: 1 };
    const counts = reportSchema.parse(JSON.parse(reportText));
    return hasSucceeded ? counts : { ...counts, failedCount: Math.max(1, counts.failedCount) };
  });
}

export function runJestSuites(jestArgs: string[], signal: AbortSignal): Promise<TestCounts> {
  return countResults(jestReportSchema, (reportPath) => {
    const args = [...JEST_NODE_ARGS, '--json', `--outputFile=${reportPath}`, ...jestArgs];
    return runProcess(process.execPath, args, { signal });
  });
}

export function runBrowserSuite(
  playwrightArgs: string[],
  signal: AbortSignal,
): Promise<TestCounts> {
  // `runPlaywright` deletes these projects, and the index check would slowly create each again.
  clearIsolatedProjectIds();
  return countResults(playwrightReportSchema, async (reportPath) => {
    process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = reportPath;
    const args = [...playwrightArgs, '--reporter=list,json', '--project=browser'];
    try {
      await runPlaywright(TEST_STACK_ADDRESS, args, signal);
      return true;
    } catch (error) {
      printLine(String(error));
      return false;
    }
  });
}
