import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';

/** Goes last in a `TagRow`, where it aligns to the right unless it has to wrap. */
export function ListingFitLabel(): ReactElement {
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={[styles.label, !isNarrow && styles.alignedRight]}>
      <Icon name="flash" size="xs" color="link" />
      <AppText variant="secondaryStrong" color="link">
        Fits your listing
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  alignedRight: { marginLeft: 'auto' },
});
