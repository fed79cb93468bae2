import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getOccurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { cancelSessionContract } from '@fresh-sheet/domain/schedules/scheduleContracts';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { cancellationFormSchema } from '@fresh-sheet/domain/schedules/sessionForms';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { ReasonField } from '@/components/schedule-editor/ReasonField';
import { SessionSummary } from '@/components/schedule-editor/SessionSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface CancellationFormProps {
  rink: Rink;
  session: Session;
  /** Null cancels every date of the session. */
  date: LocalDate | null;
}

function CancellationForm({ rink, session, date }: CancellationFormProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { reason: '' },
  });
  const mutation = useFormCallable(cancelSessionContract, {
    hasUnsavedChanges: formState.isDirty,
    successMessage: 'Session cancelled',
  });
  const submitForm = handleSubmit(({ reason }) =>
    mutation.mutate({ rinkId: rink.id, sessionId: session.id, date, reason }),
  );
  const label =
    session.repeatWeekly && !date
      ? 'Cancel every date'
      : `Cancel on ${formatLocalDate(date ?? session.date)}`;

  return (
    <FormScreen
      footer={<SubmitBar variant="danger" label={label} mutation={mutation} onPress={submitForm} />}
    >
      <Card>
        <SessionSummary
          session={session}
          occurrence={date ? getOccurrence(session, date, rink.timeZone) : null}
        />
      </Card>
      <ReasonField control={control} name="reason" />
      <AppText variant="secondary" color="foregroundMuted">
        Your followers are told right away. It stays on the schedule, marked as cancelled, and you
        can restore it.
      </AppText>
    </FormScreen>
  );
}

export function CancelSessionScreen({ route }: RootScreenProps<'CancelSession'>): ReactElement {
  const { rinkId, ...target } = route.params;

  return (
    <ManagedRinkLoader rinkId={rinkId}>
      {(rink) => <CancellationForm rink={rink} {...target} />}
    </ManagedRinkLoader>
  );
}
