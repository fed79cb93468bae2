import type { ScheduledJob } from '../core/scheduledJob';
import { rebuildDirectoryShards } from './rebuildDirectoryShards';

export const DIRECTORY_JOBS: ScheduledJob[] = [
  {
    // Daily rather than on each review, because every phone downloads a changed shard again.
    name: 'refreshDirectoryRatings',
    schedule: 'every day 08:00',
    async run({ db }, now): Promise<void> {
      await rebuildDirectoryShards(db, now);
    },
  },
];
