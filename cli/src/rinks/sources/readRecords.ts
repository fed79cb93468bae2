import path from 'node:path';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { parseInputFile } from '../../core/inputFiles';
import type { RinkOptions } from '../rinkOptions';
import type { Source } from '../sourceRecord';
import { type CollectedRecords, collectRecords } from './collectRecords';
import { fetchOverpassArea, OVERPASS_AREAS } from './overpassClient';
import { readMapFeatures } from './readMapFeatures';
import { readRinkFile } from './readRinkFile';

async function* iterateSources(filePaths: string[], options: RinkOptions): AsyncGenerator<Source> {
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

/** Reads every file and Overpass area that the command names, and logs its progress. */
export async function readRecords(
  filePaths: string[],
  options: RinkOptions,
): Promise<CollectedRecords> {
  const places = options.places ? await parseInputFile(options.places, readMapFeatures) : [];
  const sources: Source[] = [];
  for await (const source of iterateSources(filePaths, options)) {
    console.error(`Read ${formatCount(source.rows.length, 'row')} from ${source.sourceFile}`);
    sources.push(source);
  }
  return collectRecords(sources, places);
}
