import type { RefusalMessages } from '../refusals/refusalParams';
import { MAX_PHOTOS_PER_RINK } from './managerLimits';

export const MANAGER_REFUSALS = {
  too_many_photos: `A rink can have up to ${MAX_PHOTOS_PER_RINK} photos. Remove one first.`,
} satisfies RefusalMessages;
