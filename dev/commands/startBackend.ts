import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { SCHEDULED_JOBS } from '@fresh-sheet/functions/scheduledJobs';
import { createDevContext } from '../functions/devContext';
import { seedDatabase } from '../sample-data/seedDatabase';
import { getStackDirectory } from '../stack/directories';
import { runWithoutTriggers, warmUpFunctions, watchFunctions } from '../stack/functionsEmulator';
import { resetStack } from '../stack/resetStack';
import { printLine } from '../stack/runCommand';
import type { ServerProcess } from '../stack/serverProcess';
import type { StackAddress } from '../stack/stackAddress';
import { startStack } from '../stack/startStack';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

export interface BackendOptions {
  signal: AbortSignal;
  shouldReset: boolean;
  shouldAddSamples: boolean;
}

/** Prints load failures and what the functions log, which the emulator prefixes with ">". */
function printFunctionLog(line: string): void {
  const isNoise = /Callable request verification|Debugger listening|docs\/inspector/.test(line);
  if (/^>|Failed to load/.test(line) && !isNoise) printLine(line);
}

/** The emulator fires no schedule. Jobs are safe to run again, so all share one short interval. */
function startJobTimer(context: ServerContext, signal: AbortSignal): void {
  const timer = setInterval(async () => {
    for (const job of SCHEDULED_JOBS) {
      await job
        .run(context, context.clock.now())
        .catch((error) => printLine(`Job ${job.name} failed: ${error}`));
    }
  }, JOB_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}

function replaceDirectory(sourceDirectory: string, targetDirectory: string): void {
  if (!existsSync(sourceDirectory)) return;
  rmSync(targetDirectory, { recursive: true, force: true });
  renameSync(sourceDirectory, targetDirectory);
}

/** Starts a seeded stack that keeps its data, follows the source and runs the scheduled jobs. */
export async function startBackend(
  address: StackAddress,
  { signal, shouldReset, shouldAddSamples }: BackendOptions,
): Promise<ServerProcess> {
  const dataDirectory = path.join(getStackDirectory(address), 'data');
  const exportDirectory = path.join(getStackDirectory(address), 'export');
  const shouldKeepData = existsSync(dataDirectory) && !shouldReset;
  const stack = await startStack(address, {
    signal,
    importDirectory: shouldKeepData ? dataDirectory : undefined,
    exportDirectory,
    onOutputLine: printFunctionLog,
  });

  const context = createDevContext(address);
  const seed = (): Promise<void> => seedDatabase(context, { shouldAddSamples });
  await (shouldKeepData ? runWithoutTriggers(address, seed) : resetStack(address, seed));

  // A stack that is stopped before this point exports partial data, which must not be kept.
  rmSync(exportDirectory, { recursive: true, force: true });
  stack.exited.then(stack.stop).then(() => replaceDirectory(exportDirectory, dataDirectory));

  await Promise.all([warmUpFunctions(address), watchFunctions(address, signal)]);
  startJobTimer(context, signal);
  return stack;
}
