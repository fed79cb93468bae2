import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { AgeGroup } from '@fresh-sheet/domain/schedules/ageRange';
import { getWeekRange } from '@fresh-sheet/domain/schedules/scheduleWeek';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { countDaysBetween, listLocalDates } from '@fresh-sheet/domain/time/localDate';
import { type ReactElement, useMemo, useState } from 'react';
import { DayStrip } from '@/components/schedules/DayStrip';
import { SessionListSkeleton } from '@/components/schedules/SessionRowsSkeleton';
import { SessionTypeChips } from '@/components/schedules/SessionTypeChips';
import { useSelectedDay } from '@/hooks/schedules/useSelectedDay';
import { AgeGroupChip } from './AgeGroupChip';
import { EventResults } from './EventResults';

const MIN_DAY_COUNT = 28;

interface EventBrowserProps {
  /** Null while loading. The filters already work then. */
  rinks: DirectoryRink[] | null;
}

/** The date, type and age filters, above the sessions that match them. */
export function EventBrowser({ rinks }: EventBrowserProps): ReactElement {
  const [day, selectDate] = useSelectedDay(rinks?.[0]?.timeZone);
  const [sessionTypes, setSessionTypes] = useState<SessionType[]>([]);
  const [ageGroup, setAgeGroup] = useState<AgeGroup | null>(null);
  const filters = useMemo(() => ({ sessionTypes, ageGroup }), [sessionTypes, ageGroup]);

  // An empty result can lead to a date beyond the usual weeks.
  const weekEndIndex = countDaysBetween(day.today, getWeekRange(day.date, day.today).toDate);
  const dates = listLocalDates(day.today, Math.max(MIN_DAY_COUNT, weekEndIndex + 1));

  function clearFilters(): void {
    setSessionTypes([]);
    setAgeGroup(null);
  }

  return (
    <>
      <DayStrip dates={dates} selectedDate={day.date} onSelect={selectDate} />
      <SessionTypeChips
        leading={<AgeGroupChip value={ageGroup} onChange={setAgeGroup} />}
        values={sessionTypes}
        onChange={setSessionTypes}
      />
      {rinks ? (
        <EventResults
          rinks={rinks}
          day={day}
          filters={filters}
          onSelectDate={selectDate}
          onClearFilters={clearFilters}
        />
      ) : (
        <SessionListSkeleton />
      )}
    </>
  );
}
