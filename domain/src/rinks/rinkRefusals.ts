import type { RefusalMessages } from '../refusals/refusalParams';

export const RINK_REFUSALS = {} satisfies RefusalMessages;
