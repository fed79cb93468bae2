import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { useNow } from '@/hooks/core/useNow';

export function useRinkToday({ timeZone }: Pick<Rink, 'timeZone'>): LocalDate {
  return getZonedTime(useNow(), timeZone).date;
}
