import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { printLine } from '../../dev/stack/runCommand';
import { assertNoDevelopmentModule, assertNoTestLogin, readSourcePaths } from './productionBundle';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MB = 6.5;
const BYTES_PER_MB = 1_000_000;

// The Hermes compiler is not published for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

async function checkBytecodeSize(platform: string, bundlePath: string): Promise<void> {
  const sizeMb = (await stat(bundlePath)).size / BYTES_PER_MB;
  const description = `${platform}: ${sizeMb.toFixed(2)} MB of bytecode, limit ${MAX_BYTECODE_MB} MB`;
  assert(sizeMb <= MAX_BYTECODE_MB, description);
  printLine(description);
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
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const sourceUrls = await readSourcePaths(bundlePath);
    assertNoDevelopmentModule(
      sourceUrls.map((url) => url.replace(/^\//, '')),
      'index.ts',
    );
    await assertNoTestLogin(bundlePath);
    if (canCompileBytecode) await checkBytecodeSize(platform, bundlePath);
    else
      printLine(`${platform}: bytecode size not checked, as this machine has no Hermes compiler`);
  }
}
