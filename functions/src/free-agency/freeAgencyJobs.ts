import type { ScheduledJob } from '../core/scheduledJob';
import { expireListings, sendListingReminders } from './listingExpiry';

export const FREE_AGENCY_JOBS: ScheduledJob[] = [
  { name: 'expireListings', schedule: 'every 60 minutes', run: expireListings },
  // 19:00 UTC is daytime from Hawaii to Newfoundland.
  { name: 'sendListingReminders', schedule: 'every day 19:00', run: sendListingReminders },
];
