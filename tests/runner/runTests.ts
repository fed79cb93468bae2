import { printLine, runCommand } from '../../dev/stack/runCommand';
import { runWithTestStack } from './testStack';
import { runJestSuites } from './testSuites';

runCommand(async (signal) => {
  const jestArgs = process.argv.slice(2);
  const { passedCount, failedCount } = await runWithTestStack(signal, () =>
    runJestSuites(jestArgs, signal),
  );
  printLine(`${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
});
