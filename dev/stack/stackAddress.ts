/** The "demo-" prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-fresh-sheet';
export const LOOPBACK_HOST = '127.0.0.1';
export const FIREBASE_OPTIONS = { apiKey: 'demo-api-key', projectId: PROJECT_ID };

const BASE_PORT = 9410;

type PortName =
  | 'auth'
  | 'firestore'
  | 'firestoreWebsocket'
  | 'functions'
  | 'inspector'
  | 'hub'
  | 'logging'
  | 'eventarc'
  | 'tasks'
  | 'smtp'
  | 'mailInbox';

/** Where clients reach one stack: the emulators and the mail inbox. */
export interface StackAddress {
  portOffset: number;
  host: string;
  ports: Record<PortName, number>;
  functionsBaseUrl: string;
  firestoreUrl: string;
  mailInboxUrl: string;
}

/** Stacks whose `portOffset` values differ by a multiple of 20 can run side by side. */
export function getStackAddress(portOffset: number, host: string = LOOPBACK_HOST): StackAddress {
  const firstPort = BASE_PORT + portOffset;
  const ports = {
    auth: firstPort,
    firestore: firstPort + 1,
    firestoreWebsocket: firstPort + 2,
    functions: firstPort + 3,
    inspector: firstPort + 4,
    hub: firstPort + 5,
    logging: firstPort + 6,
    eventarc: firstPort + 7,
    tasks: firstPort + 8,
    smtp: firstPort + 9,
    mailInbox: firstPort + 10,
  };
  return {
    portOffset,
    host,
    ports,
    functionsBaseUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    mailInboxUrl: `http://${LOOPBACK_HOST}:${ports.mailInbox}`,
  };
}
