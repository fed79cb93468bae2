import { type SpawnSyncReturns, spawnSync } from 'node:child_process';
import { EMULATOR_HOST, TEST_PORTS } from './emulatorAddresses';

/** Runs an npm script as an operator would, against the test emulators. */
export function runScript(scriptName: string, args: string[]): SpawnSyncReturns<string> {
  return spawnSync('npm', ['run', '--silent', scriptName, '--', ...args], {
    encoding: 'utf8',
    env: {
      ...process.env,
      FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${TEST_PORTS.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${TEST_PORTS.auth}`,
    },
  });
}
