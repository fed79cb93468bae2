import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';

/** Goes last in a `TagRow`, where it aligns to the right. */
export function ListingFitLabel(): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name="flash" size="xs" color="link" />
      <AppText variant="secondaryStrong" color="link">
        Fits your listing
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, marginLeft: 'auto' },
});
