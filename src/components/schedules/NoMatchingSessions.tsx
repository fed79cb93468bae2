import type { EventDay, RinkEvent } from '@fresh-sheet/domain/schedules/events';
import { formatLongDay } from '@fresh-sheet/domain/schedules/sessionFormat';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

interface NoMatchingSessionsProps {
  title: string;
  day: EventDay;
  /** The first match on a later day, if there is one. */
  nextEvent: RinkEvent | null;
  onSelectDate: (date: LocalDate) => void;
  /** Null when no filter is set. */
  onClearFilters: (() => void) | null;
}

export function NoMatchingSessions({
  title,
  day: { date, today },
  nextEvent,
  onSelectDate,
  onClearFilters,
}: NoMatchingSessionsProps): ReactElement {
  const suggestedDate = nextEvent?.occurrence.date ?? today;
  const dayName = formatLongDay(suggestedDate, today);
  const showDayAction = {
    label: `Show ${dayName}`,
    onPress: (): void => onSelectDate(suggestedDate),
  };
  const message = nextEvent
    ? `The next one is ${dayName} at ${formatClockTime(nextEvent.occurrence.startMinute)} at ${nextEvent.rink.name}.`
    : 'Nothing later has been published yet.';

  return (
    <EmptyState
      title={title}
      message={message}
      action={suggestedDate === date ? undefined : showDayAction}
      secondaryAction={
        onClearFilters ? { label: 'Clear filters', onPress: onClearFilters } : undefined
      }
    />
  );
}
