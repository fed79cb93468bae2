import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

const MAX_LABEL_FONT_SCALE = 1.15;
/** The largest font size, as a fraction of a segment's width, at which a label has a margin. */
const MAX_FONT_SIZE_RATIO = 0.175;

// The iOS control finds a font only by its PostScript name, and drops the color along with a miss.
const fontFamily = Platform.OS === 'ios' ? 'Inter-SemiBold' : TYPOGRAPHY.controlStrong.fontFamily;

/** The control has no limit on text scaling. iOS never scales its text, and Android always does. */
function getFontSize(fontScale: number, segmentWidth: number): number {
  const shownSize = Math.min(
    TYPOGRAPHY.controlStrong.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE),
    segmentWidth * MAX_FONT_SIZE_RATIO,
  );
  return Platform.OS === 'ios' ? shownSize : shownSize / fontScale;
}

interface SegmentedTabsProps<Value extends string> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = getFontSize(fontScale, (width - 2 * GUTTER) / options.length);
  const labels = options.map(getLabel);

  return (
    <SegmentedControl
      values={labels}
      // On Android the library uses each segment's test id as its accessibility label.
      testIDS={labels}
      selectedIndex={options.indexOf(value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex] ?? value)}
      appearance={colorScheme}
      backgroundColor={colors.card}
      tintColor={colors.accent}
      fontStyle={{ fontFamily, fontSize, color: colors.foregroundMuted }}
      activeFontStyle={{ fontFamily, fontSize, fontWeight: 'normal', color: colors.onAccent }}
      style={styles.control}
      sliderStyle={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.control },
  slider: { borderRadius: RADII.control - SPACING.xxs, borderWidth: 0, elevation: 0 },
});
