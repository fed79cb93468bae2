import { printLine, runCommand } from '../../dev/stack/runCommand';
import { isStackRunning, startStack } from '../../dev/stack/startStack';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { runPlaywright } from './runPlaywright';

/** Reuses the data and functions that the previous run left in `npm run test:emulators`. */
const KEEP_DATA_FLAG = '--keep-data';

runCommand(async (signal) => {
  const wasStackRunning = await isStackRunning(TEST_STACK_ADDRESS);
  if (!wasStackRunning) await startStack(TEST_STACK_ADDRESS, { signal });

  const filterArgs = process.argv.slice(2).filter((arg) => arg !== KEEP_DATA_FLAG);
  await runPlaywright(TEST_STACK_ADDRESS, [...filterArgs, '--project=screenshots'], signal, {
    shouldKeepData: wasStackRunning && process.argv.includes(KEEP_DATA_FLAG),
  });
  printLine('The contact sheets are in screenshots/.');
});
