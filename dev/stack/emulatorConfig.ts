import { RULES_PATH } from './directories';
import { BUNDLE_DIRECTORY_NAME } from './functionsEmulator';
import { LOOPBACK_HOST, type StackAddress } from './stackAddress';

// The Firebase CLI binds the inspector to the Functions host, but maps this value to loopback.
// A specific network address here would expose the inspector.
const ALL_INTERFACES_HOST = '0.0.0.0';

/** Returns the content of firebase.json for the stack at `address`. */
export function buildEmulatorConfig({ host, ports }: StackAddress): object {
  const clientFacingHost = host === LOOPBACK_HOST ? LOOPBACK_HOST : ALL_INTERFACES_HOST;
  return {
    firestore: { rules: RULES_PATH },
    // `ignore` turns the emulator's file watcher off, in favor of `watchFunctions`.
    functions: { source: BUNDLE_DIRECTORY_NAME, ignore: ['*'] },
    emulators: {
      auth: { host: clientFacingHost, port: ports.auth },
      firestore: {
        host: clientFacingHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: clientFacingHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}
