import type { SessionTime } from '@fresh-sheet/domain/schedules/session';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { countMinutesUntil } from '@fresh-sheet/domain/time/clockSpan';
import { MINUTES_PER_DAY } from '@fresh-sheet/domain/time/durations';
import { formatDuration } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TimeField } from '@/components/ui/TimeField';

interface TimeRangeFieldsProps {
  value: SessionTime;
  errorMessage?: string;
  onChange: (time: SessionTime) => void;
}

/** Moving the start keeps the duration. An end at or before the start falls on the next day. */
export function TimeRangeFields({
  value,
  errorMessage,
  onChange,
}: TimeRangeFieldsProps): ReactElement {
  const { startMinute, durationMinutes } = value;
  const endMinute = startMinute + durationMinutes;

  return (
    <ButtonRow>
      <TimeField
        label="Starts"
        value={startMinute}
        onChange={(minute) => onChange({ startMinute: minute, durationMinutes })}
      />
      <TimeField
        label="Ends"
        hint={joinDetails(
          formatDuration(durationMinutes),
          endMinute > MINUTES_PER_DAY && 'next day',
        )}
        errorMessage={errorMessage}
        value={endMinute % MINUTES_PER_DAY}
        onChange={(minute) =>
          onChange({ startMinute, durationMinutes: countMinutesUntil(startMinute, minute) })
        }
      />
    </ButtonRow>
  );
}
