import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

const { fontFamily, fontSize } = TYPOGRAPHY.controlStrong;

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
