import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { ReviewBody } from './ReviewBody';

interface ManagerReplyProps {
  text: string;
  replyAt: number | null;
}

export function ManagerReply({ text, replyAt }: ManagerReplyProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();

  return (
    <View style={[styles.reply, { backgroundColor: colors.control }]}>
      <View style={styles.header}>
        <Icon name="checkmark-circle" size="sm" color="link" />
        <AppText variant="secondaryStrong" style={styles.title}>
          Reply from the rink
        </AppText>
        {replyAt !== null && (
          <AppText variant="caption" color="foregroundMuted">
            {formatRelativeTime(replyAt, now)}
          </AppText>
        )}
      </View>
      <ReviewBody text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.control },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  title: { flexGrow: 1 },
});
