import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { getStackDirectory, ROOT_DIRECTORY } from './directories';
import { sendRequest } from './sendRequest';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

export const BUNDLE_DIRECTORY_NAME = 'functions';

// Workspaces are TypeScript source, so they are bundled. Other packages load from node_modules.
const EXTERNAL_PACKAGES = Object.keys(functionsPackage.dependencies).filter(
  (name) => !name.startsWith('@fresh-sheet/'),
);

function getBundlePath(address: StackAddress): string {
  return path.join(getStackDirectory(address), BUNDLE_DIRECTORY_NAME, 'index.js');
}

/** Bundles dev/functions into the directory from which the Functions emulator loads. */
export async function buildFunctionsBundle(address: StackAddress): Promise<void> {
  const bundlePath = getBundlePath(address);
  const bundleDirectory = path.dirname(bundlePath);
  const manifest = { engines: { node: '20' }, dependencies: functionsPackage.dependencies };
  await mkdir(bundleDirectory, { recursive: true });
  await writeFile(path.join(bundleDirectory, 'package.json'), JSON.stringify(manifest));
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    sourcemap: true,
    logLevel: 'silent',
  });
}

async function sendHubCommand(
  { ports }: StackAddress,
  command: 'disableBackgroundTriggers' | 'enableBackgroundTriggers',
): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${ports.hub}/functions/${command}`;
  await sendRequest(url, { method: 'PUT' });
}

/** Resolves once a running stack serves the current source. Does nothing if it already does. */
export async function reloadFunctions(address: StackAddress): Promise<void> {
  const previousBundle = await readFile(getBundlePath(address));
  await buildFunctionsBundle(address);
  const bundle = await readFile(getBundlePath(address));
  // This command loads the bundle again and, unlike the emulator's file watcher, reports when done.
  if (!bundle.equals(previousBundle)) await sendHubCommand(address, 'enableBackgroundTriggers');
}

/** No Firestore trigger runs for the documents that `writeDocuments` writes. */
export async function runWithoutTriggers(
  address: StackAddress,
  writeDocuments: () => Promise<void>,
): Promise<void> {
  await sendHubCommand(address, 'disableBackgroundTriggers');
  try {
    await writeDocuments();
  } finally {
    await sendHubCommand(address, 'enableBackgroundTriggers');
  }
}
