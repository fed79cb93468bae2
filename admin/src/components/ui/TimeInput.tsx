import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import type { ReactElement } from 'react';

const valueFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'UTC' });

interface TimeInputProps {
  label: string;
  /** Minutes after midnight. A value past one day wraps around. */
  minute: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeInput({ label, minute, onChange }: TimeInputProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={valueFormat.format(minute * MINUTE_MS)}
      onChange={({ target }) => {
        if (target.value) onChange(target.valueAsNumber / MINUTE_MS);
      }}
    />
  );
}
