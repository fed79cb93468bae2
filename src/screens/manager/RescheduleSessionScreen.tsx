import { getOccurrence, type Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { rescheduleOccurrenceContract } from '@fresh-sheet/domain/schedules/scheduleContracts';
import { formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { rescheduleFormSchema } from '@fresh-sheet/domain/schedules/sessionForms';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { ReasonField } from '@/components/schedule-editor/ReasonField';
import { SessionSummary } from '@/components/schedule-editor/SessionSummary';
import { TimeRangeFields } from '@/components/schedule-editor/TimeRangeFields';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface RescheduleFormProps {
  rinkId: string;
  occurrence: Occurrence;
}

function RescheduleForm({ rinkId, occurrence }: RescheduleFormProps): ReactElement {
  const { session, date, startMinute, durationMinutes, reason } = occurrence;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(rescheduleFormSchema),
    defaultValues: { time: { startMinute, durationMinutes }, reason: reason ?? '' },
  });
  const { field: timeField } = useController({ control, name: 'time' });
  const mutation = useFormCallable(rescheduleOccurrenceContract, {
    hasUnsavedChanges: formState.isDirty,
    successMessage: 'Time changed',
  });
  const submitForm = handleSubmit((values) =>
    mutation.mutate({ rinkId, sessionId: session.id, date, ...values }),
  );

  return (
    <FormScreen
      footer={<SubmitBar label="Change this date only" mutation={mutation} onPress={submitForm} />}
    >
      <Card>
        <SessionSummary session={session} occurrence={occurrence} />
      </Card>
      <TimeRangeFields
        value={timeField.value}
        errorMessage={formState.errors.time?.durationMinutes?.message}
        onChange={timeField.onChange}
      />
      <ReasonField control={control} name="reason" />
      <AppText variant="secondary" color="foregroundMuted">
        The other dates stay at {formatTimeRange(session)}.
      </AppText>
    </FormScreen>
  );
}

export function RescheduleSessionScreen({
  route,
}: RootScreenProps<'RescheduleSession'>): ReactElement {
  const { rinkId, session, date } = route.params;

  return (
    <ManagedRinkLoader rinkId={rinkId}>
      {({ timeZone }) => (
        <RescheduleForm rinkId={rinkId} occurrence={getOccurrence(session, date, timeZone)} />
      )}
    </ManagedRinkLoader>
  );
}
