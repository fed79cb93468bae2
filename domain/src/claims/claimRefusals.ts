import type { RefusalMessages } from '../refusals/refusalParams';

export const CLAIM_REFUSALS = {
  already_manager: 'You already manage this rink.',
  claim_in_review: 'A moderator is already reviewing your claim on this rink.',
  claim_not_started: 'That claim is no longer open. Start a new one.',
} satisfies RefusalMessages;
