import type { ReactElement } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';

interface StepTitleProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  title: string;
  hint: string;
}

export function StepTitle({ title, hint, ...textProps }: StepTitleProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.lines}>
      <AppText role="heading" variant="heading" {...textProps}>
        {title}
      </AppText>
      <AppText color="foregroundMuted" {...textProps}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs },
});
