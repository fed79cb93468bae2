import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ScheduleChange } from '@fresh-sheet/domain/schedules/scheduleChange';
import type { Session } from '@fresh-sheet/domain/schedules/session';

/** A rink's current sessions, as an edit finds them. */
export interface ScheduleState {
  rink: Pick<Rink, 'id' | 'timeZone'>;
  sessions: Session[];
  now: number;
}

export type Announcement = Pick<ScheduleChange, 'summary' | 'isCancellation' | 'date'>;

export interface EditResult {
  /** Every session that the rink has after the edit. */
  sessions: Session[];
  /** What followers are told if `sessions` differs from before. Null tells them nothing. */
  announcement: Announcement | null;
}
