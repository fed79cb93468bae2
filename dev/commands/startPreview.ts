import { Command } from 'commander';
import { getPreviewUrl } from '../stack/metro';
import { runCommand } from '../stack/runCommand';
import { getStackAddress } from '../stack/stackAddress';
import { PORT_OFFSET_OPTION } from './portOffsetOption';
import { runDevServers } from './runDevServers';

const { portOffset, reset, samples } = new Command('npm run dev --')
  .option('--reset', 'discard the saved data', false)
  .option('--no-samples', 'give a new or reset database only the test logins')
  .addOption(PORT_OFFSET_OPTION)
  .parse()
  .opts<{ portOffset: number; reset: boolean; samples: boolean }>();

runCommand((signal) =>
  runDevServers(getStackAddress(portOffset), {
    signal,
    shouldReset: reset,
    shouldAddSamples: samples,
    appUrl: getPreviewUrl(portOffset),
  }),
);
