import { printLine, runCommand } from '../../dev/stack/runCommand';
import { startStack } from '../../dev/stack/startStack';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';

runCommand(async (signal) => {
  const stack = await startStack(TEST_STACK_ADDRESS, { signal });
  printLine('The test emulators are ready. `npm test` reuses them until you press Ctrl-C.');
  const exitDescription = await stack.exited;
  if (!signal.aborted) throw new Error(exitDescription);
});
