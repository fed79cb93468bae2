import type { Firestore } from 'firebase-admin/firestore';
import { rebuildDirectoryShards } from './directory/rebuildDirectoryShards';
import { rebuildSchedules } from './schedules/scheduleMaintenance';
import { rebuildSummaries } from './summaries/rebuildSummaries';

interface RebuildCounts {
  summaryCount: number;
  scheduleCount: number;
  rinkCount: number;
}

/** Derives all four read models from their sources. */
export async function rebuildReadModels(db: Firestore, now: number): Promise<RebuildCounts> {
  const summaryCount = await rebuildSummaries(db, now);
  const scheduleCount = await rebuildSchedules(db, now);
  // Last, because a shard holds the star averages and `hasSchedule` that the steps above derive.
  const { rinkCount } = await rebuildDirectoryShards(db, now);
  return { summaryCount, scheduleCount, rinkCount };
}
