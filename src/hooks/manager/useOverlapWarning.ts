import {
  buildOverlapWarning,
  type OverlapWarning,
} from '@fresh-sheet/domain/schedules/overlapWarning';
import { createSession, type Session } from '@fresh-sheet/domain/schedules/session';
import {
  buildDefaultDetails,
  type SessionFormInput,
  type SessionFormOutput,
} from '@fresh-sheet/domain/schedules/sessionForms';
import { findOverlaps } from '@fresh-sheet/domain/schedules/sessionOverlaps';
import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useNow } from '@/hooks/core/useNow';
import { useStableValue } from '@/hooks/core/useStableValue';

export function useOverlapWarning(
  control: Control<SessionFormInput, unknown, SessionFormOutput>,
  sessionId: string,
  sessions: Session[] | undefined,
  timeZone: string,
): OverlapWarning | null {
  const now = useNow();
  const details = useWatch({ control, name: 'details' });

  // The search expands a year of dates, so typing a title or a price must not repeat it.
  const candidate = useStableValue(
    createSession(sessionId, {
      ...buildDefaultDetails(details.date),
      sheetName: details.sheetName?.trim() || null,
      startMinute: details.startMinute,
      durationMinutes: details.durationMinutes,
      repeatWeekly: details.repeatWeekly,
      weekdays: details.weekdays,
      endDate: details.endDate ?? null,
    }),
  );

  return useMemo(
    () => buildOverlapWarning(findOverlaps(candidate, sessions ?? [], timeZone, now)),
    [candidate, sessions, timeZone, now],
  );
}
