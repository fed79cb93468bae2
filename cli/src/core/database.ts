import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { type App, deleteApp, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { ProjectOptions } from './projectOption';

/** The emulator addresses of `npm run dev`. */
const DEFAULT_EMULATOR_HOST = '127.0.0.1:9411';
const DEFAULT_AUTH_EMULATOR_HOST = '127.0.0.1:9410';
const EMULATOR_TIMEOUT_MS = 10 * SECOND_MS;

function getEmulatorHost(projectId: string): string | null {
  if (process.env.FIRESTORE_EMULATOR_HOST) return process.env.FIRESTORE_EMULATOR_HOST;
  return projectId.startsWith('demo-') ? DEFAULT_EMULATOR_HOST : null;
}

/** Checks the emulator first, because the SDK retries a refused connection for minutes. */
async function selectEmulator(emulatorHost: string): Promise<void> {
  try {
    await fetch(`http://${emulatorHost}`, { signal: AbortSignal.timeout(EMULATOR_TIMEOUT_MS) });
  } catch (cause) {
    throw new Error(
      `no Firestore emulator at ${emulatorHost}. Start "npm run dev", or pass --project <id>.`,
      { cause },
    );
  }
  process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ||= DEFAULT_AUTH_EMULATOR_HOST;
  // Without this, Google's auth library asks the cloud metadata address for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
}

/** Runs `action` on the selected project. A real one uses Application Default Credentials. */
export async function runWithDatabase<Result>(
  { project: projectId }: ProjectOptions,
  action: (db: Firestore, app: App) => Promise<Result>,
): Promise<Result> {
  const emulatorHost = getEmulatorHost(projectId);
  if (emulatorHost) await selectEmulator(emulatorHost);
  console.error(`Project ${projectId} (${emulatorHost ? `emulator at ${emulatorHost}` : 'live'})`);

  const app = initializeApp({ projectId });
  try {
    return await action(getFirestore(app), app);
  } finally {
    await deleteApp(app);
  }
}
