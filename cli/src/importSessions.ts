import { Command } from 'commander';
import { runCommand } from './core/runCommand';
import { formatListing, formatTotals } from './sessions/formatResults';
import { listOccurrences } from './sessions/listOccurrences';
import { addSessionOptions, type SessionOptions } from './sessions/sessionOptions';

async function importSessions(fileName: string, options: SessionOptions): Promise<void> {
  const { dryRun: isDryRun = false, json: isJson, timeZone } = options;
  const now = Date.now();

  if (isDryRun && timeZone) {
    const listing = await listOccurrences(fileName, timeZone, options, now);
    console.log(isJson ? JSON.stringify(listing, null, 2) : formatListing(listing));
    return;
  }
  if (timeZone || options.from || options.to) {
    throw new Error('--time-zone, --from and --to apply only to "--dry-run --time-zone ZONE".');
  }

  // Loaded here, so that a run without a database does not wait for the Firebase libraries.
  const { runWithDatabase } = await import('./core/database');
  const { importSessionFile } = await import('./sessions/importSessionFile');
  const totals = await runWithDatabase(options, (db) =>
    importSessionFile(db, fileName, options, now),
  );
  console.log(isJson ? JSON.stringify(totals, null, 2) : formatTotals(totals, isDryRun));
}

runCommand(
  addSessionOptions(new Command('import:sessions'))
    .description('Imports the schedules of one or many rinks. A second run changes nothing.')
    .argument('<file>', 'an .ics, .csv or .xlsx file of at most 5 MB')
    .action(importSessions),
);
