import type { RefusalMessages } from '../refusals/refusalParams';

export const SCHEDULE_REFUSALS = {} satisfies RefusalMessages;
