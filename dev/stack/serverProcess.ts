import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';

const STOP_TIMEOUT_MS = 60 * SECOND_MS;

export interface ServerControls {
  /** Aborting it stops the server, also while it starts. */
  signal: AbortSignal;
  onOutputLine?: (line: string) => void;
}

interface ServerProcessOptions extends ServerControls {
  command: string;
  args: string[];
  /** Also receives the server's log file. */
  workingDirectory: string;
  environment?: Record<string, string>;
  /** Matches the output line that the server prints once it accepts requests. */
  readyPattern: RegExp;
}

export interface ServerProcess {
  /** Resolves, with a description for the developer, when the process has exited. */
  exited: Promise<string>;
  stop(): Promise<void>;
}

const serverExits: Promise<string>[] = [];

export async function waitForServersToExit(): Promise<void> {
  await Promise.all(serverExits);
}

function killProcessGroup(pid: number | undefined): void {
  try {
    if (pid !== undefined) process.kill(-pid, 'SIGKILL');
  } catch {
    // The group has no process left.
  }
}

/**
 * Resolves once the server is ready. It gets its own process group, so that Ctrl-C reaches only
 * this process, which signals it once: the Firebase CLI abandons its export on a second signal.
 */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  options.signal.throwIfAborted();
  mkdirSync(options.workingDirectory, { recursive: true });
  const name = path.basename(options.command);
  const logPath = path.join(options.workingDirectory, `${name}.log`);
  const logFile = createWriteStream(logPath);
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });

  const exited = new Promise<string>((resolve) => {
    child.once('error', (error) => resolve(`${name} did not start: ${error.message}`));
    child.once('exit', (code, signal) => {
      killProcessGroup(child.pid);
      resolve(`${name} exited with status ${code ?? signal}. See ${logPath}.`);
    });
  });
  serverExits.push(exited);

  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (styledLine) => {
        const line = stripVTControlCharacters(styledLine);
        logFile.write(`${line}\n`);
        options.onOutputLine?.(line);
        if (options.readyPattern.test(line)) resolve();
      });
    }
    exited.then((description) => reject(new Error(description)));
  });

  async function stopProcess(): Promise<void> {
    const timeout = setTimeout(() => killProcessGroup(child.pid), STOP_TIMEOUT_MS);
    if (!child.killed) child.kill('SIGINT');
    await exited;
    clearTimeout(timeout);
  }

  options.signal.addEventListener('abort', stopProcess);
  await ready;
  return { exited, stop: stopProcess };
}
