import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';

/** Opens a report or review form, and says who can read the post before anything is written. */
export function PublicPostHeading({ question }: { question: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {question}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted">
        This is public, with your name and the time.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
