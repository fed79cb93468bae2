import type { RefusalMessages } from '../refusals/refusalParams';

export const MODERATION_REFUSALS = {
  already_handled: 'That has already been dealt with.',
  content_not_visible: 'That has already been deleted or hidden.',
  manager_changed: "This rink's manager has just changed. Take another look before you decide.",
  claimant_not_active: "The claimant's account is suspended or deleted.",
  author_suspended: 'Its author is suspended. Reinstate them first.',
  reply_replaced: 'The rink has posted a new reply, so this one stays hidden.',
  photo_restore_limit: 'This rink already has as many photos as it can show.',
  cannot_suspend_self: "You can't suspend your own account.",
} satisfies RefusalMessages;
