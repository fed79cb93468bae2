import type { SessionTime } from '@fresh-sheet/domain/schedules/session';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SessionForm } from '@/hooks/manager/useSessionForm';
import { TimeRangeFields } from './TimeRangeFields';

export function SessionTimeFields({ form: { control } }: { form: SessionForm }): ReactElement {
  const start = useController({ control, name: 'details.startMinute' });
  const duration = useController({ control, name: 'details.durationMinutes' });

  function changeTime({ startMinute, durationMinutes }: SessionTime): void {
    start.field.onChange(startMinute);
    duration.field.onChange(durationMinutes);
  }

  return (
    <TimeRangeFields
      value={{ startMinute: start.field.value, durationMinutes: duration.field.value }}
      errorMessage={duration.fieldState.error?.message}
      onChange={changeTime}
    />
  );
}
