import type { RefusalMessages } from '../refusals/refusalParams';

export const MODERATION_REFUSALS = {} satisfies RefusalMessages;
