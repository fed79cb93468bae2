import { formatDuration } from '../time/timeFormat';
import { getUtcOffsetMinutes } from '../time/zonedTime';

/**
 * Returns "Rink time, 3 h behind you", or null when the clocks of the rink and of the device
 * agree at `instant`.
 */
export function getRinkTimeLabel(
  timeZone: string,
  instant: number,
  deviceOffsetMinutes: number = -new Date(instant).getTimezoneOffset(),
): string | null {
  const leadMinutes = getUtcOffsetMinutes(instant, timeZone) - deviceOffsetMinutes;
  if (leadMinutes === 0) return null;
  const direction = leadMinutes > 0 ? 'ahead of' : 'behind';
  return `Rink time, ${formatDuration(Math.abs(leadMinutes))} ${direction} you`;
}
