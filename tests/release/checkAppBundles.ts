import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { printLine } from '../../dev/stack/runCommand';
import { assertNoDevelopmentModule, assertNoTestLogin, readSourcePaths } from './productionBundle';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
// package.json holds firebase at 12.14 and zod at 4.4 for this limit: later versions add 0.5 MB.
const MAX_BYTECODE_MB = 6.5;
const BYTES_PER_MB = 1_000_000;

/** These keep module-level state, and npm installs a second copy when version ranges conflict. */
const SINGLE_COPY_PACKAGE_PATTERN = /^.*node_modules\/(@firebase\/[^/]+|zod)\//;

// The Hermes compiler is not published for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

interface AppBundle {
  platform: string;
  bundlePath: string;
}

function assertSingleCopies(sourcePaths: string[]): void {
  const directoryByPackageName = new Map<string, string>();
  for (const sourcePath of sourcePaths) {
    const [directory, packageName] = sourcePath.match(SINGLE_COPY_PACKAGE_PATTERN) ?? [];
    if (!directory || !packageName) continue;
    const firstDirectory = directoryByPackageName.get(packageName) ?? directory;
    assert(directory === firstDirectory, `the bundle includes ${firstDirectory} and ${directory}`);
    directoryByPackageName.set(packageName, directory);
  }
}

async function checkBundleContent({ bundlePath }: AppBundle): Promise<void> {
  const sourcePaths = (await readSourcePaths(bundlePath)).map((url) => url.replace(/^\//, ''));
  assertNoDevelopmentModule(sourcePaths, 'index.ts');
  assertSingleCopies(sourcePaths);
  await assertNoTestLogin(bundlePath);
}

async function checkBytecodeSizes(bundles: AppBundle[]): Promise<void> {
  const oversizedPlatforms: string[] = [];
  for (const { platform, bundlePath } of bundles) {
    const sizeMb = (await stat(bundlePath)).size / BYTES_PER_MB;
    printLine(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode, limit ${MAX_BYTECODE_MB} MB`);
    if (sizeMb > MAX_BYTECODE_MB) oversizedPlatforms.push(platform);
  }
  assert(
    oversizedPlatforms.length === 0,
    `the bytecode exceeds ${MAX_BYTECODE_MB} MB on ${oversizedPlatforms.join(' and ')}`,
  );
}

/** Exports the iOS and Android bundles and checks their content and size. */
export async function checkAppBundles(
  temporaryDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  const exportArgs = [
    'export',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  await runExpo(exportArgs, temporaryDirectory, signal);

  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundles = PLATFORMS.map((platform) => ({
    platform,
    bundlePath: path.join(outputDirectory, metadata.fileMetadata[platform].bundle),
  }));
  await Promise.all(bundles.map(checkBundleContent));
  if (canCompileBytecode) await checkBytecodeSizes(bundles);
  else printLine('Bytecode size not checked, as this machine has no Hermes compiler.');
}
