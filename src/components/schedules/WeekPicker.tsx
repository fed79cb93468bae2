import {
  DAYS_PER_WEEK,
  formatDateRange,
  getWeekRange,
} from '@fresh-sheet/domain/schedules/scheduleWeek';
import { addLocalDays, type LocalDate, listLocalDates } from '@fresh-sheet/domain/time/localDate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { DayStrip } from './DayStrip';

interface WeekPickerProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The week of `selectedDate`, with arrows to other weeks. It brings its own gutter. */
export function WeekPicker({ today, selectedDate, onSelect }: WeekPickerProps): ReactElement {
  const week = getWeekRange(selectedDate, today);

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {formatDateRange(week)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="filled"
          isDisabled={week.fromDate === today}
          onPress={() => onSelect(addLocalDays(week.fromDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="filled"
          onPress={() => onSelect(addLocalDays(week.fromDate, DAYS_PER_WEEK))}
        />
      </View>
      <DayStrip
        dates={listLocalDates(week.fromDate, DAYS_PER_WEEK)}
        selectedDate={selectedDate}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
