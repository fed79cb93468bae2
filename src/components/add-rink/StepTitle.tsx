import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';

interface StepTitleProps {
  title: string;
  hint: string;
}

export function StepTitle({ title, hint }: StepTitleProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.lines}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="foregroundMuted">{hint}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs },
});
