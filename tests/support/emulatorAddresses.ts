import { getStackAddress, LOOPBACK_HOST, PROJECT_ID } from '../../dev/stack/stackAddress';

// `npm run dev` uses offset 0.
const DEFAULT_PORT_OFFSET = 20;

export const TEST_STACK_ADDRESS = getStackAddress(
  Number(process.env.TEST_PORT_OFFSET ?? DEFAULT_PORT_OFFSET),
);
export const TEST_PROJECT_ID = PROJECT_ID;
export const EMULATOR_HOST = LOOPBACK_HOST;
export const TEST_PORTS = TEST_STACK_ADDRESS.ports;
export const FUNCTIONS_BASE_URL = TEST_STACK_ADDRESS.functionsBaseUrl;
