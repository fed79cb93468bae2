import type { RefusalMessages } from '../refusals/refusalParams';

export const MANAGER_REFUSALS = {} satisfies RefusalMessages;
