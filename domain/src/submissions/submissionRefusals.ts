import { formatRetryDelay, type RefusalMessages } from '../refusals/refusalParams';

export const SUBMISSION_REFUSALS = {
  account_mismatch: 'That was written under another account. Sign in with it to send it.',
  submission_id_conflict: "That couldn't be saved. Please send it again.",
  report_cooldown: (params): string =>
    `You can file one report per rink every 30 minutes. Try again in ${formatRetryDelay(params)}.`,
  report_cooldown_elapsed: 'You filed another report for this rink within 30 minutes of this one.',
  manager_cannot_review: "You manage this rink, so you can't review it.",
  review_hidden: "A moderator hid your review of this rink, so it can't be edited.",
  visit_date_in_future: "The visit date can't be in the future.",
  photo_unreadable: "That photo couldn't be read. Try another one.",
} satisfies RefusalMessages;
