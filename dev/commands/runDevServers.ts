import { existsSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { SCHEDULED_JOBS } from '@fresh-sheet/functions/scheduledJobs';
import { createDevContext } from '../functions/devContext';
import { getStackDirectory } from '../stack/directories';
import { runWithoutTriggers, warmUpFunctions, watchFunctions } from '../stack/functionsEmulator';
import { startMetro } from '../stack/metro';
import { resetStack } from '../stack/resetStack';
import { printLine } from '../stack/runCommand';
import type { ServerProcess } from '../stack/serverProcess';
import type { StackAddress } from '../stack/stackAddress';
import { startStack } from '../stack/startStack';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

interface DevServerOptions {
  signal: AbortSignal;
  shouldReset: boolean;
  shouldAddSamples: boolean;
  /** Printed once everything is ready. */
  appUrl: string;
}

/** Prints what the functions log, which the emulator prefixes with ">". */
function printFunctionLog(line: string): void {
  const isNoise = /Callable request verification|Debugger listening|docs\/inspector/.test(line);
  if (line.startsWith('>') && !isNoise) printLine(line);
}

/** Prints bundling results and errors, and what the app logs. */
function printMetroLog(line: string): void {
  if (!/^$|^Skipping web setup|^Waiting on|^Logs for/.test(line)) printLine(line);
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

async function startBackend(
  address: StackAddress,
  options: DevServerOptions,
): Promise<ServerProcess> {
  const { signal, shouldReset, shouldAddSamples } = options;
  const dataDirectory = path.join(getStackDirectory(address), 'data');
  const shouldKeepData = existsSync(dataDirectory) && !shouldReset;
  const [stack, { seedDatabase }] = await Promise.all([
    startStack(address, { signal, dataDirectory, onOutputLine: printFunctionLog }),
    // This module takes seconds to load the gazetteer, which it does while the emulators start.
    import('../sample-data/seedDatabase'),
  ]);

  const context = createDevContext(address);
  const seed = (): Promise<void> => seedDatabase(context, { shouldAddSamples });
  await (shouldKeepData ? runWithoutTriggers(address, seed) : resetStack(address, seed));
  await Promise.all([warmUpFunctions(address), watchFunctions(address, signal)]);
  startJobTimer(context, signal);
  return stack;
}

/** Runs the emulators, the mail inbox, the scheduled jobs and Metro until `signal` aborts. */
export async function runDevServers(
  address: StackAddress,
  options: DevServerOptions,
): Promise<void> {
  printLine('Starting the emulators, the mail inbox and Metro…');
  const servers = await Promise.all([
    startMetro(address, { signal: options.signal, onOutputLine: printMetroLog }),
    startBackend(address, options),
  ]);

  printLine(`
Fresh Sheet is ready. Ctrl-C saves the data and stops it.

  App         ${options.appUrl}
  Mail inbox  ${address.mailInboxUrl}
  Functions   ${address.functionsBaseUrl}
  Firestore   ${address.firestoreUrl}
  Logs        ${getStackDirectory(address)}
`);
  const exitDescription = await Promise.race(servers.map((server) => server.exited));
  if (!options.signal.aborted) throw new Error(exitDescription);
}
