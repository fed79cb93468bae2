import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { getPackageBinaryPath } from '../../dev/stack/directories';
import { runProcess } from './runProcess';
import type { TestCounts } from './testCounts';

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

/** `runSuite` writes a JSON report to `reportPath` and returns whether its process succeeded. */
async function countResults(
  reportSchema: z.ZodType<TestCounts>,
  runSuite: (reportPath: string) => Promise<boolean>,
): Promise<TestCounts> {
  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'fresh-sheet-report-'));
  const reportPath = path.join(reportDirectory, 'report.json');
  try {
    const hasSucceeded = await runSuite(reportPath);
    const counts = reportSchema.parse(JSON.parse(await readFile(reportPath, 'utf8')));
    // A runner can fail outside any test, as when its arguments match no file.
    return hasSucceeded ? counts : { ...counts, failedCount: Math.max(1, counts.failedCount) };
  } finally {
    await rm(reportDirectory, { recursive: true });
  }
}

export function runJestSuites(jestArgs: string[], signal: AbortSignal): Promise<TestCounts> {
  return countResults(jestReportSchema, (reportPath) =>
    runProcess(
      getPackageBinaryPath('jest'),
      ['--json', `--outputFile=${reportPath}`, ...jestArgs],
      {
        signal,
      },
    ),
  );
}
