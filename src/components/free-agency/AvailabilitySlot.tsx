import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface AvailabilitySlotProps {
  isAvailable: boolean;
}

/** One tile of an availability grid. It fills its parent. */
export function AvailabilitySlot({ isAvailable }: AvailabilitySlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.slot, { backgroundColor: isAvailable ? colors.accent : colors.control }]}>
      {isAvailable && <Icon name="checkmark" size="sm" color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tag },
});
