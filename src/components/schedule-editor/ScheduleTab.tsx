import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SessionListSkeleton } from '@/components/schedules/SessionRowsSkeleton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import { useSelectedDay } from '@/hooks/schedules/useSelectedDay';
import { EditableWeek } from './EditableWeek';

export function ScheduleTab({ rink }: { rink: Rink }): ReactElement {
  const { navigate } = useNavigation();
  const query = useSchedule(rink.id);
  const [day, selectDate] = useSelectedDay(rink.timeZone);
  const { data: schedule, refetch } = query;

  if (schedule === undefined) {
    return <QueryFallback query={query} skeleton={<SessionListSkeleton />} />;
  }

  return (
    <>
      {schedule ? (
        <EditableWeek
          rink={rink}
          schedule={schedule}
          query={query}
          day={day}
          onSelectDate={selectDate}
        />
      ) : (
        <ScrollScreen onRefresh={refetch}>
          <OfflineBanner subject="details" query={query} />
          <EmptyState
            title="Publish your season"
            message="Import a spreadsheet or calendar, or add sessions one at a time."
          />
        </ScrollScreen>
      )}
      <ActionBar>
        <Button
          variant="secondary"
          label="Import file"
          onPress={() => navigate('ScheduleImport', { rinkId: rink.id })}
        />
        <Button
          label="Add session"
          onPress={() =>
            navigate('SessionForm', { rinkId: rink.id, initialDetails: { date: day.date } })
          }
        />
      </ActionBar>
    </>
  );
}
