import { printLine, runCommand } from '../../dev/stack/runCommand';
import { runInTemporaryDirectory } from '../runner/temporaryDirectory';
import { checkAppBundles } from './checkAppBundles';
import { checkFunctionsPackage } from './checkFunctionsPackage';
import { checkNativeProjects } from './checkNativeProjects';

const CHECKS = [
  { name: 'permissions', run: checkNativeProjects },
  { name: 'functions', run: checkFunctionsPackage },
  { name: 'bundles', run: checkAppBundles },
];

runCommand(async (signal) => {
  const nameFilter = process.argv[2] ?? '';
  const checks = CHECKS.filter(({ name }) => name.includes(nameFilter));
  if (checks.length === 0) throw new Error(`No release check name contains "${nameFilter}".`);

  for (const { name, run } of checks) {
    printLine(`\nChecking the ${name}…`);
    await runInTemporaryDirectory((directory) => run(directory, signal));
  }
  printLine('\nThe release checks passed.');
});
