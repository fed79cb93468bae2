import { MAX_INTERVALS_PER_DAY, type OpenInterval } from '@fresh-sheet/domain/rinks/hours';
import {
  appendInterval,
  buildInterval,
  DAY_MODE_INTERVALS,
} from '@fresh-sheet/domain/rinks/hoursEditing';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { TimeInput } from '../ui/TimeInput';

interface DayHoursFieldProps {
  dayName: string;
  intervals: OpenInterval[];
  onChange: (intervals: OpenInterval[]) => void;
}

export function DayHoursField({ dayName, intervals, onChange }: DayHoursFieldProps): ReactElement {
  const isClosed = intervals.length === 0;

  function renderInterval({ openMinute, closeMinute }: OpenInterval, index: number): ReactElement {
    return (
      <div key={index} className="interval">
        <TimeInput
          label="Opens"
          minute={openMinute}
          onChange={(minute) => onChange(intervals.with(index, buildInterval(minute, closeMinute)))}
        />
        <TimeInput
          label="Closes"
          minute={closeMinute}
          onChange={(minute) => onChange(intervals.with(index, buildInterval(openMinute, minute)))}
        />
        <Button
          label="Remove"
          variant="link"
          onClick={() => onChange(intervals.toSpliced(index, 1))}
        />
      </div>
    );
  }

  return (
    <fieldset aria-label={dayName} className="day-hours">
      <strong>{dayName}</strong>
      <div className="stack">
        {isClosed ? <p className="interval muted">Closed</p> : intervals.map(renderInterval)}
      </div>
      {intervals.length < MAX_INTERVALS_PER_DAY && (
        <Button
          label="Add hours"
          variant="link"
          onClick={() => onChange(isClosed ? DAY_MODE_INTERVALS.open : appendInterval(intervals))}
        />
      )}
    </fieldset>
  );
}
