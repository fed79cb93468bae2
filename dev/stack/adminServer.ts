import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getPackageBinaryPath, getStackDirectory, ROOT_DIRECTORY } from './directories';
import { assertPortsFree } from './prerequisites';
import { type ServerControls, type ServerProcess, startServerProcess } from './serverProcess';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

const BASE_PORT = 9421;
const PROJECT_ARGS = [
  path.join(ROOT_DIRECTORY, 'dev/admin'),
  `--config=${path.join(ROOT_DIRECTORY, 'admin/vite.config.ts')}`,
];

export function getAdminUrl({ portOffset }: StackAddress): string {
  return `http://${LOOPBACK_HOST}:${BASE_PORT + portOffset}`;
}

export function getAdminBuildDirectory(address: StackAddress): string {
  return path.join(getStackDirectory(address), 'admin');
}

/** Builds the admin view for the stack at `address`. */
export function buildAdminView(address: StackAddress): void {
  const outputDirectory = getAdminBuildDirectory(address);
  execFileSync(
    getPackageBinaryPath('vite'),
    ['build', ...PROJECT_ARGS, `--outDir=${outputDirectory}`, '--emptyOutDir', '--logLevel=error'],
    { env: { ...process.env, VITE_PORT_OFFSET: String(address.portOffset) } },
  );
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
    args: [...PROJECT_ARGS, `--host=${LOOPBACK_HOST}`, `--port=${port}`, '--strictPort'],
    workingDirectory: getStackDirectory(address),
    environment: { VITE_PORT_OFFSET: String(address.portOffset) },
    readyPattern: /Local:/,
    ...controls,
  });
}
