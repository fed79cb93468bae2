import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { rebuildReadModels } from '@fresh-sheet/functions/rebuildReadModels';
import { Command } from 'commander';
import { runWithDatabase } from './core/database';
import { createProjectOption, type ProjectOptions } from './core/projectOption';
import { runCommand } from './core/runCommand';

async function rebuildProject(options: ProjectOptions): Promise<void> {
  const counts = await runWithDatabase(options, (db) => rebuildReadModels(db, Date.now()));
  console.log(`Summaries and condition cells: ${formatCount(counts.summaryCount, 'rink')}`);
  console.log(`Schedules: ${formatCount(counts.scheduleCount, 'rink')}`);
  console.log(`Directory shards: ${formatCount(counts.rinkCount, 'rink')}`);
}

runCommand(
  new Command('rebuild:read-models')
    .description('Derives the directory shards, condition cells, summaries and schedules again.')
    .addOption(createProjectOption())
    .action(rebuildProject),
);
