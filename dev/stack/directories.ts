import path from 'node:path';
import type { StackAddress } from './stackAddress';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const RULES_PATH = path.join(ROOT_DIRECTORY, 'firestore.rules');

/** Holds a stack's generated configuration, functions bundle, logs and exported data. */
export function getStackDirectory({ portOffset }: StackAddress): string {
  return path.join(ROOT_DIRECTORY, '.dev-data', `stack-${portOffset}`);
}

export function getPackageBinaryPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
}
