import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { ROOT_DIRECTORY } from '../stack/directories';
import { getMetroPort } from '../stack/metro';
import { printLine, runCommand } from '../stack/runCommand';
import { getStackAddress } from '../stack/stackAddress';
import { findLanAddress } from './lanAddress';
import { PORT_OFFSET_OPTION } from './portOffsetOption';
import { runDevServers } from './runDevServers';

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

const options = new Command('npm run dev:phone --')
  .option('--host <address>', 'the address at which the phone reaches this computer')
  .addOption(PORT_OFFSET_OPTION)
  .parse()
  .opts<{ portOffset: number; host?: string }>();

runCommand(async (signal) => {
  const { portOffset, host = findLanAddress(networkInterfaces()) } = options;
  printLine(
    'Listening on the local network: anyone on it can read and change the emulators’ data.',
  );
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  if (!process.env.MAPBOX_ACCESS_TOKEN) {
    printLine('MAPBOX_ACCESS_TOKEN is not set, so the Map tab shows only the list.');
  }

  await runDevServers(getStackAddress(portOffset, host), {
    signal,
    shouldReset: false,
    shouldAddSamples: true,
    appUrl: `http://${host}:${getMetroPort(portOffset)}`,
  });
});
