import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Sample } from './sample';
import { seedClaims } from './seedClaims';
import { seedFavorites } from './seedFavorites';
import { seedListings } from './seedListings';
import { seedMetrics } from './seedMetrics';
import { seedModeration } from './seedModeration';
import { seedNotes } from './seedNotes';
import { seedNotifications } from './seedNotifications';
import { seedOpenings } from './seedOpenings';
import { seedReports } from './seedReports';
import { seedReviews } from './seedReviews';
import { seedRewards } from './seedRewards';
import { seedRinkRequests } from './seedRinkRequests';
import { seedSchedules } from './seedSchedules';

type AreaSeeder = (context: ServerContext, sample: Sample, now: number) => Promise<void>;

/** Run in this order at every start. Each overwrites only its own documents, under stable ids. */
export const AREA_SEEDERS: AreaSeeder[] = [
  seedReports,
  seedReviews,
  seedRewards,
  seedFavorites,
  seedClaims,
  seedRinkRequests,
  seedMetrics,
  seedSchedules,
  seedNotifications,
  seedListings,
  seedNotes,
  seedOpenings,
  seedModeration,
];
