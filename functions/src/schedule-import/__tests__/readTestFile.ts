import type { ReadOptions, ScheduleFile } from '../fileSession';
import { readScheduleFile } from '../readScheduleFile';

/** Reads `content` as a Toronto rink's CSV file on 2027-01-08, unless `options` say otherwise. */
export function readTestFile(
  content: string | Uint8Array,
  options: Partial<ReadOptions> = {},
): Promise<ScheduleFile> {
  return readScheduleFile(Buffer.from(content), {
    fileName: 'schedule.csv',
    range: { fromDate: '2027-01-08', toDate: '2027-03-31' },
    getTimeZone: () => 'America/Toronto',
    ...options,
  });
}
