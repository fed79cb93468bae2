import type { EventDay } from '@fresh-sheet/domain/schedules/events';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { useMemo, useState } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useToday } from '@/hooks/core/useToday';

/**
 * Holds the chosen date, which starts as `initialDate` or today and never falls behind today.
 * Today is the date in `timeZone`, or on the device while no rink is known.
 */
export function useSelectedDay(
  timeZone?: string,
  initialDate?: LocalDate,
): [EventDay, (date: LocalDate) => void] {
  const now = useNow();
  const [chosenDate, setChosenDate] = useState(initialDate);

  const today = useToday(timeZone);
  const date = chosenDate && chosenDate > today ? chosenDate : today;
  const day = useMemo(() => ({ date, today, now }), [date, today, now]);

  return [day, setChosenDate];
}
