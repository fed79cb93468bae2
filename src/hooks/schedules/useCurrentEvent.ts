import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import { findCurrentOccurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { useMemo } from 'react';
import type { ItemSheetState } from '@/hooks/core/useItemSheet';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { createScheduleSource } from '@/lib/api/schedules';
import { useServices } from '@/lib/providers/ServicesProvider';

interface CurrentEvent {
  /** Null until one is selected. A removed event is returned as it was when it was selected. */
  event: RinkEvent | null;
  isRemoved: boolean;
}

/** Returns a sheet's event as its rink's schedule has it now, and follows that while it is open. */
export function useCurrentEvent({ item, isOpen }: ItemSheetState<RinkEvent>): CurrentEvent {
  const { firebase } = useServices();
  const rinkId = item?.rink.id;
  const source = useMemo(
    () => (rinkId ? createScheduleSource(firebase, rinkId) : null),
    [firebase, rinkId],
  );
  const schedule = useLiveQuery(source, { isPaused: !isOpen }).data;
  if (!item || schedule === undefined) return { event: item, isRemoved: false };

  const { rink } = item;
  const occurrence = findCurrentOccurrence(
    schedule?.sessions ?? [],
    item.occurrence,
    rink.timeZone,
  );
  return { event: occurrence ? { rink, occurrence } : item, isRemoved: !occurrence };
}
