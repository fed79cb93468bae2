import path from 'node:path';
import { getPackageBinaryPath, getStackDirectory, ROOT_DIRECTORY } from './directories';
import { assertPortsFree } from './prerequisites';
import { type ServerControls, type ServerProcess, startServerProcess } from './serverProcess';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

const BASE_PORT = 9421;

export function getAdminUrl({ portOffset }: StackAddress): string {
  return `http://${LOOPBACK_HOST}:${BASE_PORT + portOffset}`;
}

/** Serves the admin view from its source, connected to the stack at `address`. */
export async function startAdminServer(
  address: StackAddress,
  controls: ServerControls,
): Promise<ServerProcess> {
  const port = BASE_PORT + address.portOffset;
  await assertPortsFree({ admin: port });

  return startServerProcess({
    command: getPackageBinaryPath('vite'),
    args: [
      path.join(ROOT_DIRECTORY, 'dev/admin'),
      `--config=${path.join(ROOT_DIRECTORY, 'admin/vite.config.ts')}`,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
    ],
    workingDirectory: getStackDirectory(address),
    environment: { VITE_PORT_OFFSET: String(address.portOffset) },
    readyPattern: /Local:/,
    ...controls,
  });
}
