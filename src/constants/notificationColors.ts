import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';

/** The tile behind each kind's icon. Each carries `onAccent` at a contrast above 4.5:1. */
export const NOTIFICATION_COLORS: Record<NotificationKind, string> = {
  ice_report: '#5FE3FF',
  schedule_change: '#FF9D5C',
  event_reminder: '#3FD6C5',
  opening_match: '#B99AFF',
  opening_offer: '#B99AFF',
  game_update: '#B99AFF',
  direct_message: '#6EA8FF',
  listing_expiry: '#FFC23D',
  review_reply: '#6EA8FF',
  request_decision: '#FFC23D',
  manager_review: '#FFC23D',
  manager_favorite: '#FF8FC7',
};
