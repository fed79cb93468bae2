import type { DailyCount } from '@fresh-sheet/domain/metrics/metricSummary';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { type ReactElement, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

export const PLOT_HEIGHT = 128;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DailyChartProps {
  title: string;
  /** Oldest first, ending today. */
  dailyCounts: DailyCount[];
}

/** A bar for each day. A touch, a drag or a screen reader's swipe selects the day to read. */
export function DailyChart({ title, dailyCounts }: DailyChartProps): ReactElement {
  const { colors } = useTheme();
  const lastIndex = dailyCounts.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const [plotWidth, setPlotWidth] = useState(1);

  const maxCount = Math.max(1, ...dailyCounts.map(({ count }) => count));
  const selected = dailyCounts[selectedIndex];
  const dayText = selected && selectedIndex < lastIndex ? formatLocalDate(selected.day) : 'Today';
  const countText = formatNumber(selected?.count ?? 0);
  const axisIndexes = [0, Math.round(lastIndex / 2), lastIndex];
  const axisDays = axisIndexes.flatMap((index) => dailyCounts[index]?.day ?? []);

  function selectIndex(index: number): void {
    setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.locationX / plotWidth) * dailyCounts.length));
  }

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <Card>
      <View style={styles.textRow}>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {dayText} · <AppText variant="secondaryStrong">{countText}</AppText>
        </AppText>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
        aria-label={title}
        aria-valuetext={`${dayText}: ${countText}`}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        style={styles.plot}
      >
        {dailyCounts.map(({ day, count }, index) => (
          <View
            key={day}
            style={[
              styles.bar,
              {
                height: (count / maxCount) * PLOT_HEIGHT,
                backgroundColor: index === selectedIndex ? colors.link : colors.chartBar,
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.textRow}>
        {axisDays.map((day) => (
          <AppText key={day} variant="caption" color="foregroundMuted">
            {formatLocalDate(day, 'MMM d')}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  // With 'box-only', a touch's locationX is relative to the plot rather than to one bar.
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xxs + SIZES.border,
    height: PLOT_HEIGHT,
    pointerEvents: 'box-only',
  },
  bar: { flex: 1, minHeight: SPACING.xxs, borderRadius: SPACING.xxs },
});
