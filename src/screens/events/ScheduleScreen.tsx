import { listSessionTypes } from '@fresh-sheet/domain/schedules/sessionFilters';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { type ReactElement, useState } from 'react';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import { NoScheduleState } from '@/components/schedules/NoSchedule';
import { ScheduleWeek } from '@/components/schedules/ScheduleWeek';
import { SessionListSkeleton } from '@/components/schedules/SessionRowsSkeleton';
import { SubscribeSheet } from '@/components/schedules/SubscribeSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface RinkScheduleProps {
  rink: SessionRink;
  initialDate?: LocalDate;
}

function RinkSchedule({ rink, initialDate }: RinkScheduleProps): ReactElement {
  const query = useSchedule(rink.id);
  const { data: schedule, refetch } = query;
  const [sessionTypes, setSessionTypes] = useState<SessionType[]>([]);
  const [isSubscribeOpen, setIsSubscribeOpen] = useState(false);

  const subscribeButton = (
    <IconButton
      icon="calendar-outline"
      label="Subscribe in your calendar"
      onPress={() => setIsSubscribeOpen(true)}
    />
  );

  return (
    <>
      <ScreenHeader title="Schedule" subtitle={rink.name} action={schedule && subscribeButton} />
      {schedule === undefined && <QueryFallback query={query} skeleton={<SessionListSkeleton />} />}
      {schedule === null && (
        <ScrollScreen onRefresh={refetch}>
          <OfflineBanner subject="details" query={query} />
          <NoScheduleState rink={rink} />
        </ScrollScreen>
      )}
      {schedule && (
        <>
          <ScheduleWeek
            rink={rink}
            schedule={schedule}
            initialDate={initialDate}
            query={query}
            sessionTypes={sessionTypes}
            onChangeTypes={setSessionTypes}
          />
          <SubscribeSheet
            rinkId={rink.id}
            typeOptions={listSessionTypes(schedule.sessions)}
            sessionTypes={sessionTypes}
            onChangeTypes={setSessionTypes}
            isOpen={isSubscribeOpen}
            onClose={() => setIsSubscribeOpen(false)}
          />
        </>
      )}
    </>
  );
}

export function ScheduleScreen({ route }: RootScreenProps<'Schedule'>): ReactElement {
  return (
    <ActiveRinkLoader rinkId={route.params.rinkId}>
      {(rink) => <RinkSchedule rink={rink} initialDate={route.params.date} />}
    </ActiveRinkLoader>
  );
}
