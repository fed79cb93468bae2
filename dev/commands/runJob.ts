import { SCHEDULED_JOBS } from '@fresh-sheet/functions/scheduledJobs';
import { Command, InvalidArgumentError } from 'commander';
import { createDevContext } from '../functions/devContext';
import { printLine, runCommand } from '../stack/runCommand';
import { getStackAddress } from '../stack/stackAddress';
import { isStackRunning } from '../stack/startStack';
import { PORT_OFFSET_OPTION } from './portOffsetOption';

const JOB_NAMES = SCHEDULED_JOBS.map(({ name }) => name).join(', ');

function parseInstant(text: string): number {
  // Date.parse alone would read "9" as a day in 2001.
  const instant = /^\d{4}-\d{2}-\d{2}/.test(text) ? Date.parse(text) : Number.NaN;
  if (Number.isNaN(instant))
    throw new InvalidArgumentError('Expected a time such as 2027-01-09T18:00-05:00.');
  return instant;
}

const command = new Command('npm run dev:job --')
  .argument('<name>', JOB_NAMES)
  .option('--at <time>', 'the ISO 8601 time that the job takes as now', parseInstant)
  .addOption(PORT_OFFSET_OPTION)
  .showHelpAfterError()
  .parse();

runCommand(async () => {
  const [jobName] = command.args;
  const { portOffset, at: now = Date.now() } = command.opts<{ portOffset: number; at?: number }>();
  const job = SCHEDULED_JOBS.find(({ name }) => name === jobName);
  if (!job) throw new Error(`Job "${jobName}" does not exist. The jobs are: ${JOB_NAMES}.`);
  const address = getStackAddress(portOffset);
  if (!(await isStackRunning(address)))
    throw new Error('The emulators are not running. Start `npm run dev` first.');

  await job.run({ ...createDevContext(address), clock: { now: () => now } }, now);
  printLine(`Ran ${job.name} at ${new Date(now).toISOString()}.`);
});
