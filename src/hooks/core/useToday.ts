import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { format } from 'date-fns/format';
import { useNow } from './useNow';

/** Returns the current date in `timeZone`, or on the device while no rink is known. */
export function useToday(timeZone?: string): LocalDate {
  const now = useNow();
  return timeZone ? getZonedTime(now, timeZone).date : format(now, 'yyyy-MM-dd');
}
