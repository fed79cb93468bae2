import type { RequestFactories } from './callableScenario';
import { FREE_AGENCY_REQUESTS } from './freeAgencyRequests';
import { MANAGER_REQUESTS } from './managerRequests';
import { MODERATION_REQUESTS } from './moderationRequests';
import { SKATER_REQUESTS } from './skaterRequests';

/** One entry per callable. Each request succeeds on its own, and also after those before it. */
export const REQUEST_FACTORIES: RequestFactories = {
  ...SKATER_REQUESTS,
  ...FREE_AGENCY_REQUESTS,
  ...MANAGER_REQUESTS,
  ...MODERATION_REQUESTS,
};
