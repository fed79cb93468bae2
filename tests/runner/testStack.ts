import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';
import { buildFunctionsBundle, runWithoutTriggers } from '../../dev/stack/functionsEmulator';
import { printLine } from '../../dev/stack/runCommand';
import { isStackRunning, startStack } from '../../dev/stack/startStack';
import {
  EMULATOR_HOST,
  TEST_PORTS,
  TEST_PROJECT_ID,
  TEST_STACK_ADDRESS,
} from '../support/emulatorAddresses';
import { clearIsolatedProjectIds } from '../support/isolatedProjectLog';

async function sendEmulatorRequest(
  port: number,
  resourcePath: string,
  request: RequestInit,
): Promise<void> {
  const url = `http://${EMULATOR_HOST}:${port}/emulator/v1/projects/${TEST_PROJECT_ID}${resourcePath}`;
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`${request.method} ${url} failed: ${await response.text()}`);
}

/** Gives a running stack the current functions and rules, and no data. */
async function resetStack(): Promise<void> {
  const rules = await readFile(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  await sendEmulatorRequest(TEST_PORTS.firestore, ':securityRules', {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content: rules }] } }),
  });
  // Enabling the triggers again also loads the new bundle.
  await runWithoutTriggers(TEST_STACK_ADDRESS, async () => {
    await buildFunctionsBundle(TEST_STACK_ADDRESS);
    await sendEmulatorRequest(TEST_PORTS.auth, '/accounts', { method: 'DELETE' });
    await sendEmulatorRequest(TEST_PORTS.firestore, '/databases/(default)/documents', {
      method: 'DELETE',
    });
  });
}

/** Runs `work` on the stack of `npm run test:emulators` if it is up, otherwise on a new one. */
export async function runWithTestStack<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  if (await isStackRunning(TEST_STACK_ADDRESS)) {
    await resetStack();
    clearIsolatedProjectIds();
    return work();
  }

  printLine('Starting the test emulators…');
  const stack = await startStack(TEST_STACK_ADDRESS, { signal });
  try {
    clearIsolatedProjectIds();
    return await work();
  } finally {
    await stack.stop();
  }
}
