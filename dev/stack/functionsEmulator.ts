import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as esbuild from 'esbuild';
import { getBundleOptions } from '../../functions/build/bundleOptions';
import functionsPackage from '../../functions/package.json';
import { getStackDirectory, ROOT_DIRECTORY } from './directories';
import { sendRequest } from './sendRequest';
import { getStackAddress, LOOPBACK_HOST, type StackAddress } from './stackAddress';

export const BUNDLE_DIRECTORY_NAME = 'functions';

function getBundleDirectory(address: StackAddress): string {
  return path.join(getStackDirectory(address), BUNDLE_DIRECTORY_NAME);
}

function getDevBundleOptions(address: StackAddress): esbuild.BuildOptions {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  return getBundleOptions(entryPath, path.join(getBundleDirectory(address), 'index.js'));
}

/** Bundles dev/functions into the directory from which the Functions emulator loads. */
export async function buildFunctionsBundle(address: StackAddress): Promise<void> {
  const bundleDirectory = getBundleDirectory(address);
  const manifest = { engines: { node: '20' }, dependencies: functionsPackage.dependencies };
  await mkdir(bundleDirectory, { recursive: true });
  await writeFile(path.join(bundleDirectory, 'package.json'), JSON.stringify(manifest));
  await esbuild.build(getDevBundleOptions(address));
}

/** 'enableBackgroundTriggers' also loads the bundle again, and resolves once it is served. */
async function sendHubCommand(
  { ports }: StackAddress,
  command: 'disableBackgroundTriggers' | 'enableBackgroundTriggers',
): Promise<void> {
  await sendRequest(`http://${LOOPBACK_HOST}:${ports.hub}/functions/${command}`, { method: 'PUT' });
}

/** Until `signal` aborts, gives the running stack a new bundle after each change to its source. */
export async function watchFunctions(address: StackAddress, signal: AbortSignal): Promise<void> {
  let isInitialBuild = true;
  async function reloadBundle({ errors }: esbuild.BuildResult): Promise<void> {
    const shouldReload = !isInitialBuild && errors.length === 0;
    isInitialBuild = false;
    if (shouldReload) await sendHubCommand(address, 'enableBackgroundTriggers');
  }

  const buildContext = await esbuild.context({
    ...getDevBundleOptions(address),
    logLevel: 'error',
    plugins: [{ name: 'reload-bundle', setup: (build) => build.onEnd(reloadBundle) }],
  });
  if (signal.aborted) return buildContext.dispose();
  signal.addEventListener('abort', () => buildContext.dispose());
  await buildContext.watch();
}

/** Makes the first call, which takes seconds to load the bundle, before the preview does. */
export async function warmUpFunctions({ portOffset }: StackAddress): Promise<void> {
  await sendRequest(`${getStackAddress(portOffset).functionsBaseUrl}/devTowns`, { method: 'HEAD' });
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
