import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { NotificationContent } from '@fresh-sheet/domain/notifications/notificationContent';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MediaRow } from '@/components/ui/MediaRow';
import { NOTIFICATION_COLORS } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/spacing';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  ice_report: 'snow',
  schedule_change: 'calendar',
  event_reminder: 'alarm',
  opening_match: 'people',
  opening_offer: 'hand-right',
  game_update: 'flag',
  direct_message: 'chatbubble',
  listing_expiry: 'hourglass',
  review_reply: 'arrow-undo',
  request_decision: 'shield',
  manager_review: 'star',
  manager_favorite: 'heart',
};

interface NotificationSummaryProps extends PropsWithChildren {
  content: Omit<NotificationContent, 'path'>;
}

/** The icon, title and body of a notification. `children` goes below the body. */
export function NotificationSummary({ content, children }: NotificationSummaryProps): ReactElement {
  return (
    <MediaRow
      media={
        <View style={[styles.tile, { backgroundColor: NOTIFICATION_COLORS[content.kind] }]}>
          <Icon name={KIND_ICONS[content.kind]} color="onAccent" />
        </View>
      }
      style={styles.summary}
    >
      <AppText variant="rowTitle">{content.title}</AppText>
      <AppText>{content.body}</AppText>
      {children}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
