import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { NotificationSummary } from './NotificationSummary';

interface InboxCardProps {
  entry: InboxEntry;
  onPress: (entry: InboxEntry) => void;
}

/** An unread entry is filled and marked "New". A read one is only outlined. */
export function InboxCard({ entry, onPress }: InboxCardProps): ReactElement {
  const { colors } = useTheme();
  const { title, body, isRead, createdAt } = entry;
  const timeText = formatRelativeTime(createdAt, useNow());
  const surfaceStyle = isRead
    ? { backgroundColor: colors.background, borderColor: colors.control }
    : { borderColor: colors.card };

  return (
    <Card
      aria-label={`${isRead ? '' : 'Unread, '}${title}, ${body}, ${timeText}`}
      onPress={() => onPress(entry)}
      style={[styles.card, surfaceStyle]}
    >
      <NotificationSummary content={entry}>
        <View style={styles.footer}>
          <AppText variant="secondary" color="foregroundMuted" style={styles.time}>
            {timeText}
          </AppText>
          {!isRead && (
            <>
              <View style={[styles.dot, { backgroundColor: colors.link }]} />
              <AppText variant="secondaryStrong" color="link">
                New
              </AppText>
            </>
          )}
        </View>
      </NotificationSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: SIZES.border, padding: SPACING.md, paddingRight: SPACING.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xxs },
  time: { flex: 1 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.round },
});
