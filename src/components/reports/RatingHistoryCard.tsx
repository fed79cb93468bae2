import { getConditionLevel } from '@fresh-sheet/domain/reports/condition';
import {
  type DailyRating,
  getRatingHistory,
  getRoundedRating,
  HISTORY_DAY_COUNT,
} from '@fresh-sheet/domain/reports/dailyRatings';
import { RATING_LABELS } from '@fresh-sheet/domain/reports/reportLabels';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { getWeekday } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CONDITION_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';

const BAR_HEIGHT_PER_POINT = 12;
const TODAY_LABELS = { short: 'Today', long: 'Today' };

interface DayColumnProps {
  day: DailyRating;
  isToday: boolean;
}

function DayColumn({ day, isToday }: DayColumnProps): ReactElement {
  const { colors } = useTheme();
  const dayLabels = isToday ? TODAY_LABELS : WEEKDAY_LABELS[getWeekday(day.date)];
  const rating = getRoundedRating(day);
  const spokenValue = rating
    ? `${RATING_LABELS[rating]}, ${formatCount(day.reportCount, 'report')}`
    : 'no reports';
  const height = day.averageRating ? day.averageRating * BAR_HEIGHT_PER_POINT : SPACING.xs;
  const backgroundColor = rating
    ? CONDITION_COLORS[getConditionLevel({ rating, isClosed: false })]
    : colors.divider;

  return (
    <View
      accessible
      role="img"
      aria-label={`${dayLabels.long}: ${spokenValue}`}
      style={styles.column}
    >
      <View style={styles.barTrack}>
        <View style={[styles.bar, { height, backgroundColor }]} />
      </View>
      <AppText
        variant="tabLabel"
        color={isToday ? 'foreground' : 'foregroundMuted'}
        allowFontScaling={false}
      >
        {dayLabels.short}
      </AppText>
    </View>
  );
}

interface RatingHistoryCardProps {
  dailyRatings: DailyRating[];
  timeZone: string;
}

/** A bar for the mean rating on each of the last seven rink-local days. */
export function RatingHistoryCard({
  dailyRatings,
  timeZone,
}: RatingHistoryCardProps): ReactElement {
  const days = getRatingHistory(dailyRatings, useNow(), timeZone);
  const reportCount = days.reduce((sum, day) => sum + day.reportCount, 0);

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="foregroundMuted">
          Last {HISTORY_DAY_COUNT} days
        </AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {reportCount > 0 ? formatCount(reportCount, 'report') : 'No reports'}
        </AppText>
      </View>
      <View style={styles.chart}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} isToday={day === days.at(-1)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chart: { flexDirection: 'row', justifyContent: 'space-around' },
  column: { alignItems: 'center', gap: SPACING.xs },
  barTrack: { height: 5 * BAR_HEIGHT_PER_POINT, justifyContent: 'flex-end' },
  bar: { width: SPACING.xxl + SPACING.xxs, borderRadius: SPACING.xs + SPACING.xxs },
});
