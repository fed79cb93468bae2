import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getPackageBinaryPath, getStackDirectory } from './directories';
import { buildEmulatorConfig } from './emulatorConfig';
import { buildFunctionsBundle } from './functionsEmulator';
import { assertPortsFree, assertPrerequisitesInstalled } from './prerequisites';
import { type ServerControls, type ServerProcess, startServerProcess } from './serverProcess';
import { LOOPBACK_HOST, PROJECT_ID, type StackAddress } from './stackAddress';

const JAVA_OPTIONS = '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

interface StackOptions extends ServerControls {
  /** Holds the data with which the emulators start. */
  importDirectory?: string;
  /** Receives the emulators' data when they stop. */
  exportDirectory?: string;
}

/** The Firebase CLI finds its hub through a file in TMPDIR, so each stack needs its own. */
function getTemporaryDirectory({ portOffset }: StackAddress): string {
  return path.join(tmpdir(), `fresh-sheet-${portOffset}`);
}

function startEmulators(address: StackAddress, options: StackOptions): Promise<ServerProcess> {
  const { importDirectory, exportDirectory, ...controls } = options;
  return startServerProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // All functions then share one process and run in sequence, instead of 150 MB each.
      `--inspect-functions=${address.ports.inspector}`,
      ...(importDirectory ? [`--import=${importDirectory}`] : []),
      ...(exportDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
    ],
    workingDirectory: getStackDirectory(address),
    environment: {
      STACK_HOST: address.host,
      STACK_PORT_OFFSET: String(address.portOffset),
      TMPDIR: getTemporaryDirectory(address),
      JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // These three stop the CLI's requests to the metadata server and the npm registry.
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
    readyPattern: /All emulators ready/,
    ...controls,
  });
}

function startMailInbox(address: StackAddress, signal: AbortSignal): Promise<ServerProcess> {
  const { smtp, mailInbox } = address.ports;
  return startServerProcess({
    command: getPackageBinaryPath('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${smtp}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${mailInbox}`,
    ],
    workingDirectory: getStackDirectory(address),
    readyPattern: new RegExp(`:${mailInbox}`),
    signal,
  });
}

/** Starts the Auth, Firestore and Functions emulators and the mail inbox at `address`. */
export async function startStack(
  address: StackAddress,
  options: StackOptions,
): Promise<ServerProcess> {
  assertPrerequisitesInstalled();
  await assertPortsFree(address.ports);
  await buildFunctionsBundle(address);
  await mkdir(getTemporaryDirectory(address), { recursive: true });
  await writeFile(
    path.join(getStackDirectory(address), 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(address), null, 2),
  );

  const servers = await Promise.all([
    startEmulators(address, options),
    startMailInbox(address, options.signal),
  ]);
  return {
    exited: Promise.race(servers.map((server) => server.exited)),
    async stop(): Promise<void> {
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}

export async function isStackRunning({ ports }: StackAddress): Promise<boolean> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.hub}/emulators`).catch(() => null);
  return response?.ok ?? false;
}
