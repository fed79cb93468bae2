import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type ServerProcess, startServerProcess } from '../serverProcess';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'server-process-'));
afterAll(() => rmSync(workingDirectory, { recursive: true }));

function startScript(script: string, signal: AbortSignal): Promise<ServerProcess> {
  return startServerProcess({
    command: process.execPath,
    args: ['--eval', script],
    workingDirectory,
    readyPattern: /ready/,
    signal,
  });
}

describe('startServerProcess', () => {
  it('interrupts the server when the signal aborts', async () => {
    const controller = new AbortController();
    const server = await startScript(
      'console.log("ready"); setTimeout(() => {}, 60_000)',
      controller.signal,
    );

    controller.abort();

    expect(await server.exited).toContain('node exited with status SIGINT');
  });

  it('names the log file of a server that exits before it is ready', async () => {
    const start = startScript('process.exit(3)', new AbortController().signal);

    await expect(start).rejects.toThrow(
      `node exited with status 3. See ${workingDirectory}/node.log.`,
    );
  });
});
