import type { NotificationKind } from './notification';

/** The names of the Android notification channels, by channel id. */
export const PUSH_CHANNEL_NAMES = {
  'ice-reports': 'Ice reports',
  schedules: 'Schedules',
  'free-agency': 'Free Agency',
  activity: 'Replies and decisions',
  'managed-rinks': 'Rinks I manage',
};

export const PUSH_CHANNEL_IDS: Record<NotificationKind, keyof typeof PUSH_CHANNEL_NAMES> = {
  ice_report: 'ice-reports',
  schedule_change: 'schedules',
  event_reminder: 'schedules',
  opening_match: 'free-agency',
  opening_offer: 'free-agency',
  game_update: 'free-agency',
  direct_message: 'free-agency',
  listing_expiry: 'free-agency',
  review_reply: 'activity',
  request_decision: 'activity',
  manager_review: 'managed-rinks',
  manager_favorite: 'managed-rinks',
};
