import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** The largest scale at which four labels fit a screen 360 points wide. */
const MAX_LABEL_FONT_SCALE = 1.15;

// The iOS control finds a font only by its PostScript name, and drops the color along with a miss.
const fontFamily = Platform.OS === 'ios' ? 'Inter-SemiBold' : TYPOGRAPHY.controlStrong.fontFamily;

/** The control has no limit on text scaling. iOS never scales its text, and Android always does. */
function getFontSize(fontScale: number): number {
  const shownSize = TYPOGRAPHY.controlStrong.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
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
  const fontSize = getFontSize(useWindowDimensions().fontScale);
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
