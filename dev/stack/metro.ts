import { once } from 'node:events';
import http from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { getPackageBinaryPath, getStackDirectory, ROOT_DIRECTORY } from './directories';
import { assertPortsFree } from './prerequisites';
import { type ServerControls, type ServerProcess, startServerProcess } from './serverProcess';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

const BASE_PORT = 8081;
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PREVIEW_ARGS = [PREVIEW_DIRECTORY, '--web', '--localhost'];
const PHONE_ARGS = [path.join(ROOT_DIRECTORY, 'dev/phone'), '--dev-client', '--lan'];

export function getMetroPort(portOffset: number): number {
  return BASE_PORT + portOffset;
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
async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = html.match(/<script src="(.+?)"/)?.[1];
  // `fetch` times out after 5 minutes, which a cold build on a busy machine can exceed.
  const [response] = await once(http.get(`${previewUrl}${bundlePath}`), 'response');
  await finished(response.resume());
}

/** Serves dev/ to a browser when `address` is on loopback, otherwise dev/phone/ to a phone. */
export async function startMetro(
  address: StackAddress,
  controls: ServerControls,
): Promise<ServerProcess> {
  const { host, portOffset } = address;
  const isPreview = host === LOOPBACK_HOST;
  const port = getMetroPort(portOffset);
  await assertPortsFree({ metro: port });

  const metro = await startServerProcess({
    command: getPackageBinaryPath('expo'),
    args: [
      'start',
      ...(isPreview ? PREVIEW_ARGS : PHONE_ARGS),
      `--port=${port}`,
      // Metro leaves a core free by default, which slows the first build on a small machine.
      `--max-workers=${availableParallelism()}`,
    ],
    workingDirectory: getStackDirectory(address),
    environment: {
      EXPO_PUBLIC_STACK_HOST: host,
      EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
      BROWSER: 'none',
      // These three stop Expo's requests to its servers and its broadcasts on the local network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    readyPattern: /Waiting on http/,
    ...controls,
  });
  if (isPreview) await buildPreviewBundle(getPreviewUrl(portOffset));
  return metro;
}
