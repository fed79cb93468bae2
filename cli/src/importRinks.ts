import { Command } from 'commander';
import { runCommand } from './core/runCommand';
import { addRinkOptions, type RinkOptions } from './rinks/rinkOptions';

async function importRinks(filePaths: string[], options: RinkOptions): Promise<void> {
  if (filePaths.length === 0 && !options.overpassUrl) {
    throw new Error('pass at least one file, or --overpass-url');
  }
  if (options.json && !options.dryRun) throw new Error('--json requires --dry-run');
  if (options.creditUrl && !options.credit) throw new Error('--credit-url requires --credit');

  // Loaded here, so that --help does not wait for the gazetteer, nor a dry run for Firebase.
  if (options.dryRun) {
    const { previewImport } = await import('./rinks/previewImport');
    await previewImport(filePaths, options);
    return;
  }
  const { commitImport } = await import('./rinks/commitImport');
  await commitImport(filePaths, options);
}

runCommand(
  addRinkOptions(new Command('import:rinks'))
    .description('Adds rinks to the directory and updates those imported before.')
    .argument('[files...]', 'Overpass JSON, GeoJSON, CSV or .xlsx files')
    .action(importRinks),
);
