import path from 'node:path';
import { getPackageBinaryPath, getStackDirectory, ROOT_DIRECTORY } from './directories';
import { type ServerControls, type ServerProcess, startServerProcess } from './serverProcess';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

const BASE_PORT = 8081;
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export function getMetroPort(portOffset: number): number {
  return BASE_PORT + portOffset;
}

/** Serves dev/ to a browser when `address` is on loopback, otherwise dev/phone/ to a phone. */
export function startMetro(address: StackAddress, controls: ServerControls): ServerProcess {
  const projectArgs =
    address.host === LOOPBACK_HOST
      ? [PREVIEW_DIRECTORY, '--web', '--localhost']
      : [path.join(PREVIEW_DIRECTORY, 'phone'), '--dev-client', '--lan'];

  return startServerProcess({
    command: getPackageBinaryPath('expo'),
    args: ['start', ...projectArgs, `--port=${getMetroPort(address.portOffset)}`],
    workingDirectory: ROOT_DIRECTORY,
    logDirectory: getStackDirectory(address),
    environment: {
      EXPO_PUBLIC_STACK_HOST: address.host,
      EXPO_PUBLIC_PORT_OFFSET: String(address.portOffset),
      BROWSER: 'none',
      // These three stop Expo's requests to its servers and its broadcasts on the local network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    readyPattern: /Waiting on http/,
    ...controls,
  });
}

export function getPreviewUrl(portOffset: number): string {
  return `http://localhost:${getMetroPort(portOffset)}`;
}

/** False also when `previewUrl` serves another project or another checkout of this one. */
export async function isPreviewRunning(previewUrl: string): Promise<boolean> {
  const response = await fetch(`${previewUrl}/status`).catch(() => null);
  return response?.headers.get('X-React-Native-Project-Root') === encodeURI(PREVIEW_DIRECTORY);
}

/** Metro bundles on the first request, so this makes that request before a browser does. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = html.match(/<script src="(.+?)"/)?.[1];
  await (await fetch(`${previewUrl}${bundlePath}`)).arrayBuffer();
}
