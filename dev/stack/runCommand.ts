import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { waitForServersToExit } from './serverProcess';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const EXIT_TIMEOUT_MS = 3 * SECOND_MS;

export function printLine(line: string): void {
  process.stdout.write(`${line}\n`);
}

/**
 * Runs a command that starts servers. Ctrl-C aborts `signal` instead of ending the process, so
 * that the command can stop them. A failure is printed without its stack trace.
 */
export function runCommand(command: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => controller.abort());
  controller.signal.addEventListener('abort', async () => {
    await waitForServersToExit();
    // An interrupted Firestore request would otherwise be retried for minutes.
    await setTimeout(EXIT_TIMEOUT_MS, undefined, { ref: false });
    process.exit();
  });

  command(controller.signal)
    .catch((error: Error) => {
      if (!controller.signal.aborted) process.stderr.write(`${error.message}\n`);
      process.exitCode = 1;
    })
    .finally(() => controller.abort());
}
