const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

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

  command(controller.signal)
    .catch((error: Error) => {
      if (controller.signal.aborted) return;
      process.stderr.write(`${error.message}\n`);
      process.exitCode = 1;
    })
    .finally(() => controller.abort());
}
