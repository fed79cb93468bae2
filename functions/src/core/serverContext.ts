import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Geocoder } from '../geocoding/geocoder';
import type { Mailer } from '../mail/mailer';
import type { PushSender } from '../push/pushSender';

export interface ServerConfig {
  /** The key of every stored hash: e-mailed codes, e-mail addresses, IP addresses, device ids. */
  hashSecret: string;
  /** The address under which the HTTP functions are served, without a trailing slash. */
  functionsBaseUrl: string;
  supportEmail: string;
  /** The app's page in each store, or an empty string while it is not listed there. */
  appStoreUrl: string;
  googlePlayUrl: string;
  /** What the admin view needs to reach Firebase from a browser. */
  webApiKey: string;
  projectId: string;
}

/** The services that an entry point passes to `createFunctions`. Every handler receives them. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  pushSender: PushSender;
  geocoder: Geocoder;
  clock: { now(): number };
  /** Call it inside a handler: secrets are unreadable while the module loads. */
  getConfig(): ServerConfig;
}
