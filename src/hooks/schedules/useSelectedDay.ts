import type { EventDay } from '@fresh-sheet/domain/schedules/events';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import { useNow } from '@/hooks/core/useNow';

/**
 * Holds the chosen date, which starts as today and never falls behind it. Today is the date in
 * `timeZone`, or on the device while no rink is known.
 */
export function useSelectedDay(timeZone?: string): [EventDay, (date: LocalDate) => void] {
  const now = useNow();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);

  const day = useMemo(() => {
    const today = timeZone ? getZonedTime(now, timeZone).date : format(now, 'yyyy-MM-dd');
    const date = chosenDate !== null && chosenDate > today ? chosenDate : today;
    return { date, today, now };
  }, [chosenDate, timeZone, now]);

  return [day, setChosenDate];
}
