import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { FLOATING_SHADOW } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import type { Notice } from '@/hooks/map/useNoRinksNotice';
import { useTheme } from '@/lib/providers/ThemeProvider';

export function MapNoticeCard({ title, message, action }: Notice): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(`${title}\n${message}`);

  return (
    <Card style={[styles.card, !isLargeText && styles.row, { backgroundColor: colors.floating }]}>
      <View accessible role="status" style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {message}
        </AppText>
      </View>
      {action && <LinkButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    marginHorizontal: GUTTER,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACING.xxs },
  rowText: { flex: 1 },
});
