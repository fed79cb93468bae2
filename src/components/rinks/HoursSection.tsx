import type { OpenInterval } from '@fresh-sheet/domain/rinks/hours';
import { formatDayHours } from '@fresh-sheet/domain/rinks/hoursFormat';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { WEEKDAYS, type Weekday } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface DayRowProps {
  weekday: Weekday;
  intervals: OpenInterval[];
  isToday: boolean;
}

function DayRow({ weekday, intervals, isToday }: DayRowProps): ReactElement {
  const { colors } = useTheme();
  const dayLabels = WEEKDAY_LABELS[weekday];
  const lines = formatDayHours(intervals);
  const variant = isToday ? 'bodyStrong' : 'body';

  return (
    <View
      accessible
      aria-label={`${isToday ? 'Today' : dayLabels.long}, ${lines.join(', ')}`}
      style={[styles.day, isToday && { backgroundColor: colors.control }]}
    >
      <AppText variant={variant} color={isToday ? 'foreground' : 'foregroundMuted'}>
        {dayLabels.short}
      </AppText>
      <AppText variant={variant} align="right" style={styles.times}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

/** Renders nothing when the hours are unknown. `VisitSection` then says so. */
export function HoursSection({ rink }: { rink: RinkDetail }): ReactElement | null {
  const now = useNow();
  const { hours, hoursNote, timeZone } = rink;

  if (!hours) return null;

  const today = getZonedTime(now, timeZone).weekday;
  const footnote = joinDetails(hoursNote, getRinkTimeLabel(timeZone, now));
  return (
    <Section title="Hours">
      <Card style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <DayRow
            key={weekday}
            weekday={weekday}
            intervals={hours[weekday]}
            isToday={weekday === today}
          />
        ))}
        {footnote ? (
          <AppText variant="secondary" color="foregroundMuted" style={styles.footnote}>
            {footnote}
          </AppText>
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { gap: 0, padding: SPACING.sm },
  day: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.tag,
  },
  times: { flex: 1, fontVariant: ['tabular-nums'] },
  footnote: { padding: SPACING.sm },
});
