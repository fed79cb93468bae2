import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useEffect } from 'react';
import { useRecordRinkEvent } from './useRecordRinkEvent';

/** Counts a view of an active rink once it is on screen. */
export function useRecordRinkView(rink: Pick<Rink, 'id' | 'timeZone' | 'status'>): void {
  const recordRinkEvent = useRecordRinkEvent();
  const { id, timeZone, status } = rink;

  useEffect(() => {
    if (status === 'active') recordRinkEvent({ id, timeZone }, 'view');
  }, [recordRinkEvent, id, timeZone, status]);
}
