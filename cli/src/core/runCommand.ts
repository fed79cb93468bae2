import type { Command } from 'commander';

/** Runs `command` on the process arguments. A failure prints one line and exits with status 1. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => {
    command.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  });
}
