import { SingleBar } from 'cli-progress';
import { runWithDatabase } from '../core/database';
import { formatSaveResult, formatSkippedRows } from './importSummary';
import type { RinkOptions } from './rinkOptions';
import { readRecords } from './sources/readRecords';
import { saveRecords } from './storage/saveRecords';

export async function commitImport(filePaths: string[], options: RinkOptions): Promise<void> {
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
