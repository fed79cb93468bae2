import type { RefusalMessages } from '../refusals/refusalParams';

export const ACCOUNT_REFUSALS = {} satisfies RefusalMessages;
