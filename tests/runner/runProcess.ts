import { type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';

interface ProcessOptions extends Omit<SpawnOptions, 'env'> {
  env?: Record<string, string>;
}

/** Runs `command` to its end, with `options.env` added to the environment. True on exit code 0. */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<boolean> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}
