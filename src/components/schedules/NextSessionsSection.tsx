import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatShortDay } from '@fresh-sheet/domain/schedules/sessionFormat';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import { listNextOccurrences } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatDuration } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { useNow } from '@/hooks/core/useNow';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import { NoScheduleCard } from './NoSchedule';
import { getStatusTag } from './occurrenceTags';
import { RinkTimeNote } from './RinkTimeNote';
import { SessionRow } from './SessionRow';
import { SessionRowsSkeleton } from './SessionRowsSkeleton';
import { SessionSheet } from './SessionSheet';

const TITLE = 'Next sessions';
const SESSION_COUNT = 5;

/** Two details fit a line, so the duration gives way to an age limit and a price. */
function formatDetails({ session, durationMinutes }: Occurrence): string {
  const { minAge, maxAge, priceNote } = session;
  const ageLimit = minAge || maxAge ? formatAgeRange(session) : null;
  const duration = ageLimit && priceNote ? null : formatDuration(durationMinutes);
  return joinDetails(duration, ageLimit, priceNote);
}

interface NextSessionsSectionProps {
  rink: SessionRink & { hasSchedule: boolean };
}

export function NextSessionsSection({ rink }: NextSessionsSectionProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const sheet = useItemSheet<RinkEvent>();
  const query = useSchedule(rink.id);
  const schedule = query.data;
  const occurrences = useMemo(
    () =>
      schedule ? listNextOccurrences(schedule.sessions, rink.timeZone, now, SESSION_COUNT) : [],
    [schedule, rink.timeZone, now],
  );

  if (schedule === undefined && rink.hasSchedule) {
    return (
      <Section title={TITLE}>
        <SectionFallback subject="sessions" query={query} skeleton={<SessionRowsSkeleton />} />
      </Section>
    );
  }

  const hasSessions = occurrences.length > 0;
  const today = getZonedTime(now, rink.timeZone).date;
  const scheduleAction = {
    label: 'Schedule',
    onPress: (): void => navigation.navigate('Schedule', { rinkId: rink.id }),
  };
  return (
    <Section title={TITLE} action={hasSessions ? scheduleAction : undefined}>
      {hasSessions ? (
        <>
          <RinkTimeNote timeZone={rink.timeZone} />
          <RowGroup>
            {occurrences.map((occurrence) => (
              <SessionRow
                key={occurrence.key}
                occurrence={occurrence}
                timeCaption={formatShortDay(occurrence.date, today)}
                details={[occurrence.reason ?? formatDetails(occurrence)]}
                tag={getStatusTag(occurrence, now)}
                onPress={() => sheet.open({ rink, occurrence })}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <NoScheduleCard rink={rink} />
      )}
      <SessionSheet state={sheet} />
    </Section>
  );
}
