import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import { findEventAfter, type RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import {
  formatDateRange,
  getWeekRange,
  listWeekSections,
} from '@fresh-sheet/domain/schedules/scheduleWeek';
import {
  describeSessionFilters,
  filterSessions,
  listSessionTypes,
} from '@fresh-sheet/domain/schedules/sessionFilters';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { useSelectedDay } from '@/hooks/schedules/useSelectedDay';
import { NoMatchingSessions } from './NoMatchingSessions';
import { getStatusTag } from './occurrenceTags';
import { RinkTimeNote } from './RinkTimeNote';
import { SessionList } from './SessionList';
import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';
import { SessionTypeChips } from './SessionTypeChips';
import { WeekPicker } from './WeekPicker';

interface ScheduleWeekProps {
  rink: SessionRink;
  schedule: Schedule;
  initialDate?: LocalDate;
  query: UseQueryResult<unknown>;
  sessionTypes: SessionType[];
  onChangeTypes: (sessionTypes: SessionType[]) => void;
}

/** One rink's sessions from the selected day to the end of its week. */
export function ScheduleWeek({
  rink,
  schedule,
  initialDate,
  query,
  sessionTypes,
  onChangeTypes,
}: ScheduleWeekProps): ReactElement {
  const [day, selectDate] = useSelectedDay(rink.timeZone, initialDate);
  const sheet = useItemSheet<RinkEvent>();

  const subject = describeSessionFilters({ sessionTypes });
  const matches = useMemo(
    () => ({ rink, sessions: filterSessions(schedule.sessions, { sessionTypes }) }),
    [rink, schedule, sessionTypes],
  );
  const sections = useMemo(() => listWeekSections(matches, day, subject), [matches, day, subject]);
  const { toDate } = getWeekRange(day.date, day.today);

  function renderRow(event: RinkEvent): ReactElement {
    const { session, reason } = event.occurrence;
    const details = joinDetails(session.sheetName, formatAgeRange(session), session.priceNote);
    return (
      <SessionRow
        occurrence={event.occurrence}
        details={[details, reason]}
        tag={getStatusTag(event.occurrence, day.now)}
        onPress={() => sheet.open(event)}
      />
    );
  }

  return (
    <>
      <WeekPicker today={day.today} selectedDate={day.date} onSelect={selectDate} />
      <SessionTypeChips
        options={listSessionTypes(schedule.sessions)}
        values={sessionTypes}
        onChange={onChangeTypes}
      />
      <OfflineBanner subject="sessions" query={query} style={styles.notice} />
      <RinkTimeNote timeZone={rink.timeZone} style={styles.notice} />
      {sections.some((section) => section.events.length > 0) ? (
        <SessionList
          scrollKey={`${day.date} ${sessionTypes}`}
          sections={sections}
          renderRow={renderRow}
          footer={
            <AppText variant="secondary" color="foregroundMuted" align="center">
              Updated {formatRelativeTime(schedule.updatedAt, day.now)}
            </AppText>
          }
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollScreen onRefresh={query.refetch}>
          <NoMatchingSessions
            title={`No ${subject} ${formatDateRange({ fromDate: day.date, toDate })}`}
            nextEvent={findEventAfter([matches], toDate)}
            day={day}
            onSelectDate={selectDate}
            onClearFilters={sessionTypes.length > 0 ? (): void => onChangeTypes([]) : null}
          />
        </ScrollScreen>
      )}
      <SessionSheet state={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
