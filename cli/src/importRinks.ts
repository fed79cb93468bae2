import path from 'node:path';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { createProjectOption, type ProjectOptions, runWithDatabase } from './core/database';
import { parseInputFile } from './core/inputFiles';
import { runCommand } from './core/runCommand';
import { formatSaveResult, formatSkippedRows } from './rinks/importSummary';
import { buildImportedRink } from './rinks/merging/buildImportedRink';
import { groupRecords } from './rinks/merging/groupRecords';
import type { Source } from './rinks/sourceRecord';
import { type CollectedRecords, collectRecords } from './rinks/sources/collectRecords';
import { fetchOverpassArea, OVERPASS_AREAS } from './rinks/sources/overpassClient';
import { readMapFeatures } from './rinks/sources/readMapFeatures';
import { readRinkFile } from './rinks/sources/readRinkFile';
import { saveRecords } from './rinks/storage/saveRecords';

interface ImportOptions extends ProjectOptions {
  overpassUrl?: string;
  places?: string;
  credit?: string;
  creditUrl?: string;
  dryRun?: boolean;
  json?: boolean;
}

function createUrlParser(schema: z.ZodURL): (value: string) => string {
  return (value) => {
    if (schema.safeParse(value).success) return value;
    throw new InvalidArgumentError('Expected an http or https URL.');
  };
}

async function* iterateSources(
  filePaths: string[],
  options: ImportOptions,
): AsyncGenerator<Source> {
  const credit = options.credit ? { text: options.credit, url: options.creditUrl ?? null } : null;
  for (const sourceFile of filePaths) {
    const source = { sourceName: path.basename(sourceFile), credit };
    const rows = await parseInputFile(sourceFile, (bytes) => readRinkFile(bytes, source));
    yield { sourceFile, rows };
  }
  if (!options.overpassUrl) return;
  // One at a time, as the usage policy of the public servers asks.
  for (const area of OVERPASS_AREAS) yield await fetchOverpassArea(options.overpassUrl, area);
}

async function readRecords(filePaths: string[], options: ImportOptions): Promise<CollectedRecords> {
  const places = options.places ? await parseInputFile(options.places, readMapFeatures) : [];
  const sources: Source[] = [];
  for await (const source of iterateSources(filePaths, options)) {
    console.error(`Read ${formatCount(source.rows.length, 'row')} from ${source.sourceFile}`);
    sources.push(source);
  }
  return collectRecords(sources, places);
}

async function previewImport(filePaths: string[], options: ImportOptions): Promise<void> {
  const { records, skippedRows } = await readRecords(filePaths, options);
  const rinks = groupRecords(records).map((site) => buildImportedRink(site.records));
  if (options.json) {
    console.log(JSON.stringify({ rinks, skippedRows }, null, 2));
    return;
  }
  console.log(formatSkippedRows(skippedRows));
  console.log(`Dry run: ${formatCount(rinks.length, 'rink')} found, nothing written.`);
}

async function commitImport(filePaths: string[], options: ImportOptions): Promise<void> {
  await runWithDatabase(options, async (db) => {
    const { records, skippedRows } = await readRecords(filePaths, options);
    console.log(formatSkippedRows(skippedRows));

    const progressBar = new SingleBar({ format: 'Saving {bar} {percentage}%', noTTYOutput: true });
    progressBar.start(1, 0);
    const result = await saveRecords(db, records, {
      now: Date.now(),
      onProgress: (savedCount, totalCount) => progressBar.update(savedCount / totalCount),
    }).finally(() => progressBar.stop());
    console.log(formatSaveResult(result));
  });
}

async function importRinks(filePaths: string[], options: ImportOptions): Promise<void> {
  if (filePaths.length === 0 && !options.overpassUrl) {
    throw new Error('pass at least one file, or --overpass-url');
  }
  if (options.json && !options.dryRun) throw new Error('--json requires --dry-run');
  if (options.creditUrl && !options.credit) throw new Error('--credit-url requires --credit');

  await (options.dryRun ? previewImport(filePaths, options) : commitImport(filePaths, options));
}

runCommand(
  new Command('import:rinks')
    .description('Adds rinks to the directory and updates those imported before.')
    .argument('[files...]', 'Overpass JSON, GeoJSON, CSV or .xlsx files')
    .option(
      '--overpass-url <url>',
      'fetch every state and province from this Overpass endpoint',
      createUrlParser(z.url({ protocol: /^https?$/ })),
    )
    .option(
      '--places <file>',
      'parks and buildings that name unnamed rinks (Overpass JSON, GeoJSON)',
    )
    .option('--credit <text>', 'attribution for the files that are not from OpenStreetMap')
    .option('--credit-url <url>', 'link for --credit', createUrlParser(z.httpUrl()))
    .option('--dry-run', 'read and merge without a database')
    .option('--json', 'with --dry-run, print the rinks and skipped rows as JSON')
    .addOption(createProjectOption())
    .action(importRinks),
);
