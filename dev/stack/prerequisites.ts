import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './stackAddress';

// macOS has a `java` command even when no runtime is installed, so that one must be run.
const PREREQUISITES = [
  { name: 'Java', checkCommand: 'java -version' },
  { name: 'The Firebase CLI', checkCommand: 'command -v firebase' },
];

export function assertPrerequisitesInstalled(): void {
  for (const { name, checkCommand } of PREREQUISITES) {
    if (spawnSync(checkCommand, { shell: true }).status !== 0) {
      throw new Error(`${name} is not on PATH. See the prerequisites in README.md.`);
    }
  }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((cause) => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that holds it.`, {
        cause,
      });
    });
    await once(server.close(), 'close');
  }
}
