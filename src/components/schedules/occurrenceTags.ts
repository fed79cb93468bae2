import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatCountdown } from '@fresh-sheet/domain/schedules/sessionFormat';
import { isOnNow } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { TagProps } from '@/components/ui/Tag';

/** Returns the tag of an occurrence that differs from its usual schedule. */
export function getChangeTag({ isCancelled, isRescheduled }: Occurrence): TagProps | null {
  if (isCancelled) return { label: 'Cancelled', variant: 'danger' };
  return isRescheduled ? { label: 'New time', variant: 'notice' } : null;
}

/** Returns the tag of an occurrence that is on now or starts within an hour. */
export function getTimingTag(occurrence: Occurrence, now: number): TagProps | null {
  const { startsAt, isCancelled } = occurrence;
  if (isOnNow(occurrence, now)) return { label: 'On now', variant: 'accent' };
  if (isCancelled || startsAt < now || startsAt - now >= HOUR_MS) return null;
  return { label: formatCountdown(startsAt, now), variant: 'accent' };
}

export function getStatusTag(occurrence: Occurrence, now: number): TagProps | null {
  return getTimingTag(occurrence, now) ?? getChangeTag(occurrence);
}
