import type { WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { copyDayHours, hasOverlappingIntervals } from '@fresh-sheet/domain/rinks/hoursEditing';
import { formatDayHours } from '@fresh-sheet/domain/rinks/hoursFormat';
import { WEEKDAYS, type Weekday } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { CopyHoursButton } from './CopyHoursButton';
import { DayHoursEditor } from './DayHoursEditor';

interface WeeklyHoursEditorProps {
  hours: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}

/** Lists the week, with one day at a time expanded for editing. */
export function WeeklyHoursEditor({ hours, onChange }: WeeklyHoursEditorProps): ReactElement {
  const [expandedDay, setExpandedDay] = useState<Weekday | null>('mon');
  const isLargeText = useIsLargeText();

  function renderDay(weekday: Weekday): ReactElement {
    const isExpanded = weekday === expandedDay;
    const dayLabel = WEEKDAY_LABELS[weekday].long;
    const lines = formatDayHours(hours[weekday]);

    return (
      <View key={weekday}>
        <Touchable
          aria-label={[dayLabel, ...lines].join(', ')}
          aria-expanded={isExpanded}
          onPress={() => setExpandedDay(isExpanded ? null : weekday)}
          style={styles.header}
        >
          <View style={[styles.labels, !isLargeText && styles.labelRow]}>
            <AppText variant="rowTitle">{dayLabel}</AppText>
            <AppText
              variant="control"
              color={hasOverlappingIntervals(hours[weekday]) ? 'danger' : 'foregroundMuted'}
              style={!isLargeText && styles.summary}
            >
              {lines.join('\n')}
            </AppText>
          </View>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size="sm"
            color="foregroundMuted"
          />
        </Touchable>
        {isExpanded && (
          <View style={styles.editor}>
            <DayHoursEditor
              intervals={hours[weekday]}
              onChange={(intervals) => onChange({ ...hours, [weekday]: intervals })}
            />
            <CopyHoursButton
              source={weekday}
              onCopy={(targets) => onChange(copyDayHours(hours, weekday, targets))}
            />
          </View>
        )}
        <Divider />
      </View>
    );
  }

  return <View>{WEEKDAYS.map(renderDay)}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1, textAlign: 'right' },
  editor: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
