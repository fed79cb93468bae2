import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  type EventDay,
  findEventAfter,
  listDayEvents,
  type RinkEvent,
} from '@fresh-sheet/domain/schedules/events';
import {
  describeSessionFilters,
  filterSessions,
  hasSessionFilters,
  type SessionFilters,
} from '@fresh-sheet/domain/schedules/sessionFilters';
import { formatLongDay } from '@fresh-sheet/domain/schedules/sessionFormat';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { NoMatchingSessions } from '@/components/schedules/NoMatchingSessions';
import { SessionListSkeleton } from '@/components/schedules/SessionRowsSkeleton';
import { SessionSheet } from '@/components/schedules/SessionSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { useConditions } from '@/hooks/directory/useConditions';
import { useEventSchedules } from '@/hooks/events/useEventSchedules';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';
import { EventList } from './EventList';
import { MoreRinksButton } from './MoreRinksButton';

interface EventResultsProps {
  rinks: DirectoryRink[];
  day: EventDay;
  filters: SessionFilters;
  onSelectDate: (date: LocalDate) => void;
  onClearFilters: () => void;
}

function formatEmptyTitle(filters: SessionFilters, { date, today }: EventDay): string {
  const dayText = date === today ? 'left today' : `on ${formatLongDay(date, today)}`;
  return `No ${describeSessionFilters(filters)} ${dayText}`;
}

/** The matching sessions of one day at those of `rinks` that have a schedule. */
export function EventResults({
  rinks,
  day,
  filters,
  onSelectDate,
  onClearFilters,
}: EventResultsProps): ReactElement {
  const sheet = useItemSheet<RinkEvent>();
  const openRink = useOpenRink();
  const query = useEventSchedules(rinks);
  const { schedules, isPending, error } = query;
  // Follows every loaded rink, so that a change of day or type opens no new listener.
  const conditions = useConditions(schedules.map(({ rink }) => rink));

  const matches = useMemo(
    () =>
      schedules.map(({ rink, sessions }) => ({
        rink,
        sessions: filterSessions(sessions, filters),
      })),
    [schedules, filters],
  );
  const events = useMemo(() => listDayEvents(matches, day), [matches, day]);

  if (events.length === 0 && isPending) return <SessionListSkeleton />;
  if (schedules.length === 0 && error) return <ErrorState error={error} onRetry={query.refetch} />;

  return (
    <>
      <OfflineBanner subject="sessions" query={query} style={styles.banner} />
      {events.length > 0 ? (
        <EventList
          events={events}
          day={day}
          conditions={conditions}
          query={query}
          scrollKey={JSON.stringify([day.date, filters])}
          onOpenEvent={sheet.open}
        />
      ) : (
        <ScrollScreen onRefresh={query.refetch}>
          <NoMatchingSessions
            title={formatEmptyTitle(filters, day)}
            day={day}
            nextEvent={findEventAfter(matches, day.date)}
            onSelectDate={onSelectDate}
            onClearFilters={hasSessionFilters(filters) ? onClearFilters : null}
          />
          <MoreRinksButton query={query} />
        </ScrollScreen>
      )}
      <SessionSheet state={sheet} onOpenRink={openRink} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
