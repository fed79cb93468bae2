import { MAX_INTERVALS_PER_DAY, type OpenInterval } from '@fresh-sheet/domain/rinks/hours';
import {
  appendInterval,
  buildInterval,
  DAY_MODE_INTERVALS,
  DAY_MODES,
  type DayMode,
  getDayMode,
} from '@fresh-sheet/domain/rinks/hoursEditing';
import { MINUTES_PER_DAY } from '@fresh-sheet/domain/time/durations';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { TimeField } from '@/components/ui/TimeField';

const MODE_LABELS: Record<DayMode, string> = { open: 'Open', allDay: '24 hours', closed: 'Closed' };

interface DayHoursEditorProps {
  intervals: OpenInterval[];
  onChange: (intervals: OpenInterval[]) => void;
}

export function DayHoursEditor({ intervals, onChange }: DayHoursEditorProps): ReactElement {
  const mode = getDayMode(intervals);

  function changeMode(nextMode: DayMode): void {
    if (nextMode !== mode) onChange(DAY_MODE_INTERVALS[nextMode]);
  }

  function renderInterval({ openMinute, closeMinute }: OpenInterval, index: number): ReactElement {
    const earlier = intervals.slice(0, index);
    const later = intervals.slice(index + 1);

    return (
      <View key={index}>
        <ButtonRow>
          <TimeField
            label={index === 0 ? 'Opens' : 'Opens again'}
            value={openMinute}
            onChange={(minute) =>
              onChange([...earlier, buildInterval(minute, closeMinute), ...later])
            }
          />
          <TimeField
            label={index === 0 ? 'Closes' : 'Closes again'}
            hint={closeMinute > MINUTES_PER_DAY ? 'The next day' : undefined}
            value={closeMinute % MINUTES_PER_DAY}
            onChange={(minute) =>
              onChange([...earlier, buildInterval(openMinute, minute), ...later])
            }
          />
        </ButtonRow>
        <View style={styles.links}>
          {later.length === 0 && intervals.length < MAX_INTERVALS_PER_DAY && (
            <LinkButton
              label="Add more hours"
              onPress={() => onChange(appendInterval(intervals))}
            />
          )}
          {intervals.length > 1 && (
            <LinkButton
              label="Remove"
              aria-label={`Remove the hours from ${formatClockTime(openMinute)}`}
              color="danger"
              onPress={() => onChange([...earlier, ...later])}
              style={styles.removeLink}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <>
      <OptionTiles
        role="radio"
        options={DAY_MODES}
        getLabel={(option) => MODE_LABELS[option]}
        isSelected={(option) => option === mode}
        onPress={changeMode}
      />
      {mode === 'open' && intervals.map(renderInterval)}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  removeLink: { marginLeft: 'auto' },
});
