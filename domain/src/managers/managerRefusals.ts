import type { RefusalMessages } from '../refusals/refusalParams';
import { MAX_PHOTOS_PER_RINK } from './managerLimits';

export const MANAGER_REFUSALS = {
  photo_hidden: "A moderator removed this photo, so it can't be added again.",
  too_many_photos: `A rink can have up to ${MAX_PHOTOS_PER_RINK} photos. Remove one first.`,
} satisfies RefusalMessages;
