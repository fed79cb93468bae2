import { writeFile } from 'node:fs/promises';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { Command } from 'commander';
import { runWithDatabase } from './core/database';
import { resolveArgumentPath } from './core/inputFiles';
import { createProjectOption, type ProjectOptions } from './core/projectOption';
import { runCommand } from './core/runCommand';
import { exportDirectory } from './rinks/storage/exportDirectory';

async function exportRinks(outputPath: string | undefined, options: ProjectOptions): Promise<void> {
  const directory = await runWithDatabase(options, exportDirectory);
  const geoJson = `${JSON.stringify(directory)}\n`;
  if (outputPath) await writeFile(resolveArgumentPath(outputPath), geoJson);
  else process.stdout.write(geoJson);
  console.error(`Exported ${formatCount(directory.features.length, 'rink')}.`);
}

runCommand(
  new Command('export:rinks')
    .description('Writes the active rinks as GeoJSON with their credits, as the ODbL requires.')
    .argument('[file]', 'output file (default: standard output)')
    .addOption(createProjectOption())
    .action(exportRinks),
);
