import type { RefusalMessages } from '../refusals/refusalParams';

export const OPENING_REFUSALS = {} satisfies RefusalMessages;
