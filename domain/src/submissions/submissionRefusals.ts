import type { RefusalMessages } from '../refusals/refusalParams';

export const SUBMISSION_REFUSALS = {} satisfies RefusalMessages;
