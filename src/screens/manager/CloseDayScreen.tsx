import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getDayClosure } from '@fresh-sheet/domain/schedules/dayClosure';
import { closeDayContract } from '@fresh-sheet/domain/schedules/scheduleContracts';
import { closeDayFormSchema } from '@fresh-sheet/domain/schedules/sessionForms';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { ReasonField } from '@/components/schedule-editor/ReasonField';
import { SessionSummary } from '@/components/schedule-editor/SessionSummary';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import { useNow } from '@/hooks/core/useNow';
import { useToday } from '@/hooks/core/useToday';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface CloseDayFormProps {
  rink: Rink;
  initialDate: LocalDate;
}

function CloseDayForm({ rink, initialDate }: CloseDayFormProps): ReactElement {
  const now = useNow();
  const today = useToday(rink.timeZone);
  const sessions = useSchedule(rink.id).data?.sessions ?? [];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(closeDayFormSchema),
    defaultValues: { date: initialDate, reason: '' },
  });
  const { field: dateField } = useController({ control, name: 'date' });
  const { isClosed, activeOccurrences: occurrences } = getDayClosure(
    sessions,
    rink.timeZone,
    dateField.value,
    now,
  );
  const mutation = useFormCallable(closeDayContract, {
    hasUnsavedChanges: formState.isDirty,
    successMessage: 'Day closed',
  });

  return (
    <FormScreen
      footer={
        <SubmitBar
          variant="danger"
          label={`Close ${formatLocalDate(dateField.value)}`}
          mutation={mutation}
          isDisabled={occurrences.length === 0}
          onPress={handleSubmit((values) => mutation.mutate({ rinkId: rink.id, ...values }))}
        />
      }
    >
      <ScreenHeader title="Close a day" subtitle={rink.name} />
      <DateField
        label="Date"
        value={dateField.value}
        minDate={today}
        errorMessage={formState.errors.date?.message}
        onChange={dateField.onChange}
      />
      <ReasonField control={control} name="reason" />
      {occurrences.length > 0 ? (
        <Section title={`Cancels ${formatCount(occurrences.length, 'session')}`}>
          <Card>
            {occurrences.map((occurrence) => (
              <SessionSummary
                key={occurrence.key}
                session={occurrence.session}
                occurrence={occurrence}
              />
            ))}
          </Card>
        </Section>
      ) : (
        <Banner
          variant="neutral"
          icon="calendar-clear-outline"
          title={isClosed ? 'That day is already closed' : 'No sessions to cancel that day'}
          message="Choose another date."
        />
      )}
    </FormScreen>
  );
}

export function CloseDayScreen({ route }: RootScreenProps<'CloseDay'>): ReactElement {
  const { rinkId, date } = route.params;

  return (
    <ManagedRinkLoader rinkId={rinkId}>
      {(rink) => <CloseDayForm rink={rink} initialDate={date} />}
    </ManagedRinkLoader>
  );
}
