import { resetStack } from '../../dev/stack/resetStack';
import { printLine } from '../../dev/stack/runCommand';
import { isStackRunning, startStack } from '../../dev/stack/startStack';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { clearIsolatedProjectIds } from '../support/isolatedProjectLog';

/** Runs `work` on the stack of `npm run test:emulators` if it is up, otherwise on a new one. */
export async function runWithTestStack<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  if (await isStackRunning(TEST_STACK_ADDRESS)) {
    await resetStack(TEST_STACK_ADDRESS);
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
