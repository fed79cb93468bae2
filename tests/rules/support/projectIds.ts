import { readdirSync } from 'node:fs';
import path from 'node:path';

const TEST_DIRECTORY = path.resolve(__dirname, '..');
const TEST_FILE_SUFFIX = '.test.ts';

/** Each test file has its own project, because files run in parallel and clear their data. */
export function getRulesProjectId(testFilePath: string): string {
  return `demo-rules-${path.basename(testFilePath, TEST_FILE_SUFFIX).toLowerCase()}`;
}

export function listRulesProjectIds(): string[] {
  return readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith(TEST_FILE_SUFFIX))
    .map(getRulesProjectId);
}
