import type { WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { DEFAULT_HOURS } from '@fresh-sheet/domain/rinks/hoursEditing';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { FieldError } from '../ui/FieldError';
import { DayHoursField } from './DayHoursField';

interface HoursFieldProps {
  /** Null means unknown. */
  hours: WeeklyHours | null;
  errorMessage?: string;
  onChange: (hours: WeeklyHours | null) => void;
}

export function HoursField({ hours, errorMessage, onChange }: HoursFieldProps): ReactElement {
  return (
    <fieldset className="stack">
      <legend className="label">Hours</legend>
      <div className="chips">
        <label className="chip">
          <input
            type="checkbox"
            checked={hours !== null}
            onChange={({ target }) => onChange(target.checked ? DEFAULT_HOURS : null)}
          />
          Hours are known
        </label>
      </div>
      {hours &&
        WEEKDAYS.map((weekday) => (
          <DayHoursField
            key={weekday}
            dayName={WEEKDAY_LABELS[weekday].long}
            intervals={hours[weekday]}
            onChange={(intervals) => onChange({ ...hours, [weekday]: intervals })}
          />
        ))}
      <FieldError message={errorMessage} />
    </fieldset>
  );
}
