import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getStackDirectory } from '../../dev/stack/directories';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';

// The emulator cannot list its projects, and the index check needs every one that ran a query.
const LOG_PATH = path.join(getStackDirectory(TEST_STACK_ADDRESS), 'isolated-projects.log');

export function clearIsolatedProjectIds(): void {
  writeFileSync(LOG_PATH, '');
}

export function recordIsolatedProjectId(projectId: string): void {
  appendFileSync(LOG_PATH, `${projectId}\n`);
}

export function readIsolatedProjectIds(): string[] {
  return readFileSync(LOG_PATH, 'utf8').split('\n').filter(Boolean);
}
