import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { FLOATING_SHADOW } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import type { Notice } from '@/hooks/map/useNoRinksNotice';
import { useTheme } from '@/lib/providers/ThemeProvider';

export function MapNoticeCard({ title, message, action }: Notice): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`${title}\n${message}`);

  return (
    <Card style={[styles.card, { backgroundColor: colors.floating }]}>
      <View accessible role="status" style={styles.text}>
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
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
