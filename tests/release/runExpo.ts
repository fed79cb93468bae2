import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getPackageBinaryPath } from '../../dev/stack/directories';
import { runProcess } from '../runner/runProcess';

/** Runs the Expo CLI offline, with an example value for each production setting. */
export async function runExpo(
  args: string[],
  temporaryDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  const googleServicesPath = path.join(temporaryDirectory, 'google-services.json');
  await writeFile(googleServicesPath, '{}');
  const hasSucceeded = await runProcess(getPackageBinaryPath('expo'), args, {
    env: {
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      FIREBASE_API_KEY: 'example-api-key',
      FIREBASE_APP_ID: 'example-app-id',
      FIREBASE_PROJECT_ID: 'example-project',
      FUNCTIONS_BASE_URL: 'https://functions.example',
      GOOGLE_SERVICES_FILE: googleServicesPath,
      MAPBOX_ACCESS_TOKEN: 'pk.example',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    signal,
  });
  assert(hasSucceeded, `expo ${args.join(' ')} failed`);
}
