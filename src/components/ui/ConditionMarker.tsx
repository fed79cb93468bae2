import { type Condition, getConditionLevel } from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONDITION_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MARKER_SIZES = {
  tiny: { diameter: 20, ringWidth: 2, textVariant: 'tabLabel', iconSize: 'xs' },
  small: { diameter: 26, ringWidth: 2, textVariant: 'secondaryStrong', iconSize: 'sm' },
  medium: { diameter: 40, ringWidth: 3, textVariant: 'subheading', iconSize: 'lg' },
  large: { diameter: 52, ringWidth: 4, textVariant: 'heading', iconSize: 'xl' },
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
  const { diameter, ringWidth, textVariant, iconSize } = MARKER_SIZES[size];
  const shapeStyle = [styles.marker, { width: diameter, height: diameter }];

  if (!condition) return <View style={[shapeStyle, { backgroundColor: CONDITION_COLORS.none }]} />;

  const freshness = getReportFreshness(condition.observedAt, now);
  const hue = CONDITION_COLORS[freshness === 'stale' ? 'none' : getConditionLevel(condition)];
  const isSolid = freshness === 'fresh';
  const backgroundColor = isSolid ? hue : colors.background;
  const contentColor = isSolid ? 'onAccent' : 'foreground';

  return (
    <View
      aria-hidden
      style={[shapeStyle, { backgroundColor, borderColor: hue, borderWidth: ringWidth }]}
    >
      {condition.isClosed ? (
        <Icon name="close" size={iconSize} color={contentColor} />
      ) : (
        <AppText variant={textVariant} color={contentColor} allowFontScaling={false}>
          {condition.rating}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
