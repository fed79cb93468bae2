import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { formatSkippedRows } from './importSummary';
import { buildImportedRink } from './merging/buildImportedRink';
import { groupRecords } from './merging/groupRecords';
import type { RinkOptions } from './rinkOptions';
import { readRecords } from './sources/readRecords';

export async function previewImport(filePaths: string[], options: RinkOptions): Promise<void> {
  const { records, skippedRows } = await readRecords(filePaths, options);
  const rinks = groupRecords(records).map((site) => buildImportedRink(site.records));
  if (options.json) {
    console.log(JSON.stringify({ rinks, skippedRows }, null, 2));
    return;
  }
  console.log(formatSkippedRows(skippedRows));
  console.log(`Dry run: ${formatCount(rinks.length, 'rink')} found, nothing written.`);
}
