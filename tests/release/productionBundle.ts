import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { TEST_LOGINS } from '../../dev/sample-data/testLogins';
import { PROJECT_ID } from '../../dev/stack/stackAddress';

const DEVELOPMENT_PATH_PATTERN = /^(benchmarks|dev|tests)\/|^(?!node_modules).*\/__tests__\//;

const DEVELOPMENT_STRINGS = [
  PROJECT_ID,
  ...Object.values(TEST_LOGINS).flatMap(({ uid, email }) => [uid, email]),
];

export async function readSourcePaths(bundlePath: string): Promise<string[]> {
  return JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
}

/** All paths are relative to the repository. Finding `entryPath` proves that they are. */
export function assertNoDevelopmentModule(sourcePaths: string[], entryPath: string): void {
  assert(sourcePaths.includes(entryPath), `the source map does not list ${entryPath}`);
  const foundPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  assert(foundPaths.length === 0, `the bundle of ${entryPath} includes ${foundPaths.join(', ')}`);
}

/** Also works on Hermes bytecode, which stores ASCII strings unchanged. */
export async function assertNoTestLogin(bundlePath: string): Promise<void> {
  const bundle = await readFile(bundlePath);
  const foundStrings = DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text));
  assert(foundStrings.length === 0, `${bundlePath} contains ${foundStrings.join(', ')}`);
}
