import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getDayClosure } from '@fresh-sheet/domain/schedules/dayClosure';
import type { EventDay, RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import { reopenDayContract } from '@fresh-sheet/domain/schedules/scheduleContracts';
import { listWeekSections } from '@fresh-sheet/domain/schedules/scheduleWeek';
import { formatSessionDays } from '@fresh-sheet/domain/schedules/sessionFormat';
import { findOccurrenceAfter } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChangeTag } from '@/components/schedules/occurrenceTags';
import { RinkTimeNote } from '@/components/schedules/RinkTimeNote';
import { SessionList } from '@/components/schedules/SessionList';
import { SessionRow } from '@/components/schedules/SessionRow';
import { WeekPicker } from '@/components/schedules/WeekPicker';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/LinkButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SPACING } from '@/constants/spacing';
import { useCallableAction } from '@/hooks/core/useCallableAction';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { OccurrenceSheet } from './OccurrenceSheet';

interface EditableWeekProps {
  rink: Rink;
  schedule: Schedule;
  query: UseQueryResult<unknown>;
  day: EventDay;
  onSelectDate: (date: LocalDate) => void;
}

/** The week as skaters see it, where each session opens the manager's actions. */
export function EditableWeek({
  rink,
  schedule,
  query,
  day,
  onSelectDate,
}: EditableWeekProps): ReactElement {
  const { navigate } = useNavigation();
  const sheet = useItemSheet<RinkEvent>();
  const reopening = useCallableAction(reopenDayContract);
  const dayTarget = { rinkId: rink.id, date: day.date };
  const { sessions } = schedule;
  const sections = useMemo(
    () => listWeekSections({ rink, sessions }, day, 'sessions'),
    [rink, sessions, day],
  );
  const isWeekEmpty = sections.every((section) => section.events.length === 0);
  const nextDate = isWeekEmpty
    ? findOccurrenceAfter(sessions, rink.timeZone, day.date)?.date
    : null;
  const { isClosed } = getDayClosure(sessions, rink.timeZone, day.date, day.now);

  function renderRow(event: RinkEvent): ReactElement {
    const { session, reason } = event.occurrence;

    return (
      <SessionRow
        occurrence={event.occurrence}
        details={[
          joinDetails(
            session.sheetName,
            session.repeatWeekly ? formatSessionDays(session) : 'One date',
          ),
          reason,
        ]}
        tag={getChangeTag(event.occurrence)}
        onPress={() => sheet.open(event)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <OfflineBanner subject="sessions" query={query} />
      <RinkTimeNote timeZone={rink.timeZone} />
      <View style={styles.statusRow}>
        <AppText variant="secondary" color="foregroundMuted" style={styles.status}>
          {formatCount(sessions.length, 'session')} published
        </AppText>
        {isClosed ? (
          <LinkButton
            label="Reopen this day"
            onPress={() => reopening.sendRequest(dayTarget, 'Day reopened')}
          />
        ) : (
          <LinkButton label="Close a day" onPress={() => navigate('CloseDay', dayTarget)} />
        )}
      </View>
      {nextDate ? (
        <Banner
          variant="neutral"
          icon="calendar-outline"
          title="Nothing more this week"
          action={{
            label: `Go to ${formatLocalDate(nextDate)}`,
            onPress: () => onSelectDate(nextDate),
          }}
        />
      ) : null}
    </View>
  );

  return (
    <>
      <View style={styles.weekPicker}>
        <WeekPicker today={day.today} selectedDate={day.date} onSelect={onSelectDate} />
      </View>
      <SessionList
        scrollKey={day.date}
        sections={sections}
        renderRow={renderRow}
        header={header}
        onRefresh={query.refetch}
      />
      <OccurrenceSheet rinkId={rink.id} state={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  weekPicker: { paddingBottom: SPACING.sm },
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  status: { flexGrow: 1 },
});
