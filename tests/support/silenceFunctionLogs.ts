import type { logger } from 'firebase-functions/logger';

/** Keeps the failures that a test file causes on purpose out of the test output. */
export function silenceFunctionLogs(): void {
  const loggerModule = jest.requireActual<typeof logger>('firebase-functions/logger');
  jest.spyOn(loggerModule, 'warn').mockImplementation();
  jest.spyOn(loggerModule, 'error').mockImplementation();
}
