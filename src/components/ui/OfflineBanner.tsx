import { preventLineBreaks } from '@fresh-sheet/domain/text/preventLineBreaks';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { CompactText } from './CompactText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  /** What the screen shows, as in "Showing rinks saved at 4:10 PM". */
  subject: string;
  query: { error: unknown; dataUpdatedAt: number };
  style?: StyleProp<ViewStyle>;
}

/** Labels cached data while it cannot be refreshed. Otherwise it renders nothing. */
export function OfflineBanner({ subject, query, style }: OfflineBannerProps): ReactElement | null {
  const { colors } = useTheme();
  const now = useNow();
  const { error, dataUpdatedAt } = query;
  const isOffline = useIsOffline(error);
  const isShown = dataUpdatedAt > 0 && (isOffline || Boolean(error));
  const title = isOffline ? 'Offline' : 'Not updated';
  useAnnouncement(isShown ? title : null);

  if (!isShown) return null;

  const pattern = isSameDay(dataUpdatedAt, now) ? "'at' h:mm a" : "'on' MMM d";
  return (
    <View
      accessible
      role="status"
      style={[styles.banner, { backgroundColor: colors.noticeBackground }, style]}
    >
      <Icon name="cloud-offline-outline" size="sm" />
      <CompactText>
        <AppText variant="secondaryStrong">{title}</AppText>
        <AppText variant="secondary" style={styles.message}>
          Showing {subject} saved {preventLineBreaks(format(dataUpdatedAt, pattern))}
        </AppText>
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
