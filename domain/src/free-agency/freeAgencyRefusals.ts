import type { RefusalMessages } from '../refusals/refusalParams';

export const FREE_AGENCY_REFUSALS = {} satisfies RefusalMessages;
