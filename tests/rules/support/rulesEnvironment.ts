import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { RULES_PATH } from '../../../dev/stack/directories';
import { EMULATOR_HOST, TEST_PORTS } from '../../support/emulatorAddresses';

/** Loads the current firestore.rules into the emulator's project `projectId`. */
export function createRulesEnvironment(projectId: string): Promise<RulesTestEnvironment> {
  const rules = readFileSync(RULES_PATH, 'utf8');
  return initializeTestEnvironment({
    projectId,
    firestore: { host: EMULATOR_HOST, port: TEST_PORTS.firestore, rules },
  });
}
