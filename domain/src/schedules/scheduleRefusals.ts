import type { RefusalMessages } from '../refusals/refusalParams';
import { formatNumber } from '../text/countFormat';
import { MAX_SESSIONS_PER_RINK } from './schedule';

export const SCHEDULE_REFUSALS = {
  session_not_found: 'That session is no longer on the schedule.',
  session_ended: 'That time has already passed. Choose a later date or time.',
  session_cancelled: 'That session is cancelled. Restore it first.',
  too_many_sessions: `A rink can have up to ${formatNumber(MAX_SESSIONS_PER_RINK)} current sessions. Use weekly repeats or publish fewer weeks at a time.`,
  schedule_too_large:
    'This schedule is too large to publish. Use weekly repeats or publish fewer weeks at a time.',
  import_file_unreadable: ({ reason }): string =>
    reason ?? "We couldn't read that file. Choose a .csv, .xlsx or .ics file.",
  import_date_order_required: ({ reason }): string =>
    reason ?? 'Choose whether the month or the day comes first in this file.',
} satisfies RefusalMessages;
