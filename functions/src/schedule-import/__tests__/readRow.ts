import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import Papa from 'papaparse';
import { readTestFile } from './readTestFile';

export const ROW = { Title: 'Public Skate', Date: '2027-01-16', Start: '13:00', End: '14:30' };

/** Reads a file whose only row is `ROW` with `cells` added or replaced. */
export async function readRow(cells: Record<string, string>): Promise<SessionDetails | undefined> {
  const { sessions } = await readTestFile(Papa.unparse([{ ...ROW, ...cells }]));
  return sessions[0]?.details;
}
