import { MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const DEFAULT_MINUTE_OF_DAY = 19 * MINUTES_PER_HOUR;
/** The picker needs a full date. No zone changes its clocks on this one. */
const REFERENCE_MIDNIGHT = new Date(2026, 0, 15);

interface TimeFieldProps extends FieldProps {
  /** Minutes after midnight. */
  value: number | null;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      icon="time-outline"
      placeholder="Choose"
      valueText={value === null ? null : formatClockTime(value)}
      initialValue={addMinutes(REFERENCE_MIDNIGHT, value ?? DEFAULT_MINUTE_OF_DAY)}
      onChange={(date) => onChange(date.getHours() * MINUTES_PER_HOUR + date.getMinutes())}
    />
  );
}
