import { DateOrderError } from '@fresh-sheet/functions/schedule-import/dateOrderError';
import type { ReadOptions, ScheduleFile } from '@fresh-sheet/functions/schedule-import/fileSession';
import { readScheduleFile } from '@fresh-sheet/functions/schedule-import/readScheduleFile';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';
import { parseInputFile } from '../core/inputFiles';

export function readSessionFile(options: ReadOptions): Promise<ScheduleFile> {
  return parseInputFile(options.fileName, async (bytes) => {
    try {
      return await readScheduleFile(bytes, options);
    } catch (error) {
      if (!(error instanceof DateOrderError)) throw error;
      throw new InputFileError(`${error.message} Pass --date-order month-first or day-first.`);
    }
  });
}
