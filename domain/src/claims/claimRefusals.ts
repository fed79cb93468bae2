import type { RefusalMessages } from '../refusals/refusalParams';

export const CLAIM_REFUSALS = {} satisfies RefusalMessages;
