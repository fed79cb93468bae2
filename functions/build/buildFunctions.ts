import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { REQUIRED_PARAMETERS } from '@fresh-sheet/functions/parameters';
import { buildPackage } from './buildPackage';

const ENV_PATH = path.resolve(__dirname, '../.env');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');

function assertParametersSet(envText: string): void {
  const setNames = Object.entries(parseEnv(envText)).flatMap(([name, value]) =>
    value ? name : [],
  );
  const missingNames = Object.values(REQUIRED_PARAMETERS)
    .map(({ name }) => name)
    .filter((name) => !setNames.includes(name));
  if (missingNames.length === 0) return;
  throw new Error(
    `functions/.env must set ${missingNames.join(', ')}. See functions/.env.example.`,
  );
}

/** Builds the directory that `firebase deploy` uploads. */
async function buildFunctions(): Promise<void> {
  const envText = existsSync(ENV_PATH) ? await readFile(ENV_PATH, 'utf8') : '';
  assertParametersSet(envText);
  await buildPackage(OUTPUT_DIRECTORY);
  await writeFile(path.join(OUTPUT_DIRECTORY, '.env'), envText);
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
