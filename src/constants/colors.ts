import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { ConditionLevel } from '@fresh-sheet/domain/reports/condition';
import type { BadgeCode } from '@fresh-sheet/domain/rewards/badge';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { type ColorScheme, THEME_COLORS } from '@fresh-sheet/domain/theme/themeColors';

// The theme is in domain, because the admin view and the public pages share it.
export {
  type ColorScheme,
  type ColorToken,
  THEME_COLORS,
  type ThemeColors,
} from '@fresh-sheet/domain/theme/themeColors';

/** Colors that lie over photos and art, so they are the same in both themes. */
export const OVERLAY_COLORS = {
  backdrop: '#000000',
  control: '#0B1117CC',
  border: '#FFFFFF2E',
  foreground: '#FFFFFF',
};

export const FLOATING_SHADOW = '0 1px 4px #00000038';

/** The gradient of a highlighted card, from its top left to its bottom right. */
export const HIGHLIGHT_GRADIENT = ['#17466B', '#0E2438'] as const;

/** A secondary control on a `HighlightCard`. It is translucent, so that it follows the gradient. */
export const HIGHLIGHT_CONTROL_COLOR = '#FFFFFF24';

export const CONDITION_COLORS: Record<ConditionLevel | 'none', string> = {
  good: '#35D07F',
  fair: '#FFC23D',
  poor: '#FF6B5E',
  none: '#8494A3',
};

export const SESSION_TYPE_COLORS: Record<SessionType, string> = {
  drop_in_hockey: '#6EA8FF',
  stick_and_puck: '#B99AFF',
  open_skate: '#3FD6C5',
  league: '#FF9D5C',
  lessons: '#FF8FC7',
  other: '#8494A3',
};

/** Each of these carries `onAccent` text at a contrast above 4.5:1. */
export const AVATAR_COLORS = ['#B99AFF', '#6EA8FF', '#3FD6C5', '#FF9D5C', '#FF8FC7', '#FFC23D'];

export const RINK_ART_COLORS = {
  indoor: { top: '#17466B', bottom: '#0C2135', surface: '#EAF7FE' },
  outdoor: { top: '#1F6B66', bottom: '#0F3436', surface: '#E3FBFA' },
  roller: { top: '#4B3A94', bottom: '#251C52', surface: '#93B4FF' },
};

export const RINK_MARKING_COLORS = {
  boards: '#FFFFFF2E',
  red: '#E5484D',
  blue: '#2F7BE0',
  crease: '#9FD4F5',
};

/** Each of these carries an `onAccent` icon, in both themes. */
export const BADGE_COLORS: Record<BadgeCode, string> = {
  first_report: '#5FE3FF',
  ice_scout: '#35D07F',
  reviewer: '#FFC23D',
  recruiter: '#B99AFF',
};

/** Colors of marks on the map that are the same in both themes. */
export const MAP_MARK_COLORS = { outline: '#FFFFFF', userPosition: '#2F7BE0' };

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

/** The condition hues as text on a card. The pin hues lack the contrast on a light one. */
export const CONDITION_TEXT_COLORS: Record<ColorScheme, Record<ConditionLevel, string>> = {
  dark: CONDITION_COLORS,
  light: { good: THEME_COLORS.light.positive, fair: '#946200', poor: '#C4362A' },
};
