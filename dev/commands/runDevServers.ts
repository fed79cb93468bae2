import { getAdminUrl, startAdminServer } from '../stack/adminServer';
import { getStackDirectory } from '../stack/directories';
import { startMetro } from '../stack/metro';
import { printLine } from '../stack/runCommand';
import type { StackAddress } from '../stack/stackAddress';
import { type BackendOptions, startBackend } from './startBackend';

interface DevServerOptions extends BackendOptions {
  /** Printed once everything is ready. */
  appUrl: string;
}

/** Offline, Expo cannot resolve the manifest's icon. Metro still serves the app's icons and fonts. */
const METRO_NOISE_PATTERN =
  /^$|^Skipping web setup|^Waiting on|^Logs for|Unable to resolve manifest assets/;

/** Prints bundling results and errors, and what the app logs. */
function printMetroLog(line: string): void {
  if (!METRO_NOISE_PATTERN.test(line)) printLine(line);
}

/** Runs the emulators, the mail inbox, the jobs, the admin view and Metro until `signal` aborts. */
export async function runDevServers(
  address: StackAddress,
  options: DevServerOptions,
): Promise<void> {
  printLine('Starting the emulators, the mail inbox, the admin view and Metro…');
  const servers = await Promise.all([
    startMetro(address, { signal: options.signal, onOutputLine: printMetroLog }),
    startAdminServer(address, { signal: options.signal }),
    startBackend(address, options),
  ]);

  printLine(`
Fresh Sheet is ready. Ctrl-C saves the data and stops it.

  App         ${options.appUrl}
  Admin view  ${getAdminUrl(address)}
  Mail inbox  ${address.mailInboxUrl}
  Functions   ${address.functionsBaseUrl}
  Firestore   ${address.firestoreUrl}
  Logs        ${getStackDirectory(address)}
`);
  const exitDescription = await Promise.race(servers.map((server) => server.exited));
  if (!options.signal.aborted) throw new Error(exitDescription);
}
