import {
  type Availability,
  DAY_PART_LABELS,
  DAY_PARTS,
  type DayPart,
} from '@fresh-sheet/domain/free-agency/availability';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { AvailabilitySlot } from './AvailabilitySlot';

const ROW_LABEL_WIDTH = 70;
const LABEL_PROPS = {
  color: 'foregroundMuted',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface AvailabilityGridProps {
  availability: Availability;
}

function describeDayPart(availability: Availability, dayPart: DayPart): string {
  const dayNames = WEEKDAYS.filter((weekday) => availability[weekday].includes(dayPart)).map(
    (weekday) => WEEKDAY_LABELS[weekday].long,
  );
  return `${DAY_PART_LABELS[dayPart]}: ${dayNames.join(', ') || 'not available'}`;
}

export function AvailabilityGrid({ availability }: AvailabilityGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelStyle = { width: ROW_LABEL_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE) };

  return (
    <Card style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="secondaryStrong"
            align="center"
            style={styles.heading}
            {...LABEL_PROPS}
          >
            {WEEKDAY_LABELS[weekday].short.charAt(0)}
          </AppText>
        ))}
      </View>
      {DAY_PARTS.map((dayPart) => (
        <View
          key={dayPart}
          accessible
          aria-label={describeDayPart(availability, dayPart)}
          style={styles.row}
        >
          <AppText variant="secondary" style={labelStyle} {...LABEL_PROPS}>
            {DAY_PART_LABELS[dayPart]}
          </AppText>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.cell}>
              <AvailabilitySlot isAvailable={availability[weekday].includes(dayPart)} />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  heading: { flex: 1, paddingBottom: SPACING.xxs },
  cell: { flex: 1, aspectRatio: 1 },
});
