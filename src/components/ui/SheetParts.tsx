// The library presents these parts to screen readers as controls, which do nothing when activated.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.divider };

  return <View style={[style, styles.background, colorStyle]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.switchTrackOff }]} />;
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'box-none' },
  background: { borderRadius: RADII.sheet, borderTopWidth: SIZES.border, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: SIZES.chip,
    height: SPACING.xs,
    marginVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.round,
  },
});
