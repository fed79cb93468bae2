import { type Condition, getConditionLevel } from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONDITION_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';

const MARKER_SIZES = {
  tiny: { diameter: 20, ringWidth: 2, textVariant: 'tabLabel' },
  small: { diameter: 26, ringWidth: 2, textVariant: 'secondaryStrong' },
  medium: { diameter: 40, ringWidth: 3, textVariant: 'subheading' },
  large: { diameter: 52, ringWidth: 4, textVariant: 'heading' },
} as const;

interface ConditionMarkerProps {
  /** Null draws the grey dot of a rink with no report. */
  condition: Condition | null;
  size: keyof typeof MARKER_SIZES;
}

/** A report as its pin shows it: solid when fresh, a ring when aging, a grey ring when stale. */
export function ConditionMarker({ condition, size }: ConditionMarkerProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { diameter, ringWidth, textVariant } = MARKER_SIZES[size];
  const shapeStyle = [styles.marker, { width: diameter, height: diameter }];

  if (!condition) return <View style={[shapeStyle, { backgroundColor: CONDITION_COLORS.none }]} />;

  const freshness = getReportFreshness(condition.observedAt, now);
  const hue = CONDITION_COLORS[freshness === 'stale' ? 'none' : getConditionLevel(condition)];
  const isSolid = freshness === 'fresh';
  const backgroundColor = isSolid ? hue : colors.background;

  return (
    <View
      aria-hidden
      style={[shapeStyle, { backgroundColor, borderColor: hue, borderWidth: ringWidth }]}
    >
      <AppText
        variant={textVariant}
        color={isSolid ? 'onAccent' : 'foreground'}
        allowFontScaling={false}
      >
        {condition.isClosed ? '×' : condition.rating}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
