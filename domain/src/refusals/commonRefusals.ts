import { formatRetryDelay, type RefusalMessages } from './refusalParams';

export const COMMON_REFUSALS = {
  invalid_request: ({ reason }): string =>
    reason ?? "Something in that doesn't look right. Check it and try again.",
  sign_in_required: 'Sign in to do that.',
  account_deleted: 'This account has been deleted.',
  account_suspended: "Your account is suspended. Contact support if you think that's a mistake.",
  manager_required: "Only this rink's manager can do that.",
  moderator_required: 'Only a moderator can do that.',
  rink_not_found: 'This rink is no longer listed.',
  content_not_found: 'That is no longer available.',
  rate_limited: (params): string =>
    `That's a lot in a short time. Try again in ${formatRetryDelay(params)}.`,
} satisfies RefusalMessages;
