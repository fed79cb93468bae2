import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { createSmtpMailer } from '@fresh-sheet/functions/mail/smtpMailer';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { sendFakePush } from '../push/fakePushChannel';
import { LOOPBACK_HOST, PROJECT_ID, type StackAddress } from '../stack/stackAddress';
import { buildDevConfig } from './devConfig';
import { gazetteerGeocoder } from './gazetteerGeocoder';

/** The Admin SDK is configured through the environment, so a process can use only one stack. */
export function createDevContext(address: StackAddress): ServerContext {
  const { ports } = address;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  // With this and `serviceAccountId`, Google's auth library skips the cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'dev@example.com' });

  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(() => ({
      host: LOOPBACK_HOST,
      port: ports.smtp,
      from: 'Fresh Sheet <hello@freshsheet.example>',
    })),
    pushSender: {
      send: async ({ token }, message) => {
        await sendFakePush(address, token, message);
        return 'sent';
      },
    },
    geocoder: gazetteerGeocoder,
    clock: { now: () => Date.now() },
    getConfig: () => buildDevConfig(address),
  };
}
