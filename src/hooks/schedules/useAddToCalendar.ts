import { formatRinkLocation } from '@fresh-sheet/domain/schedules/calendarText';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import { useOfferSettings } from '@/hooks/core/useOfferSettings';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { CalendarEvent } from '@/lib/services/deviceServices';

interface RinkCalendarEvent extends Omit<CalendarEvent, 'timeZone' | 'location'> {
  rink: SessionRink;
}

/** Returns a function that opens the phone's own form for a new calendar event. */
export function useAddToCalendar(): (event: RinkCalendarEvent) => void {
  const { calendar } = useServices();
  const { showToast } = useToast();
  const offerSettings = useOfferSettings();

  async function addEvent({ rink, ...event }: RinkCalendarEvent): Promise<void> {
    const location = formatRinkLocation(rink);
    const result = await calendar.addEvent({ ...event, timeZone: rink.timeZone, location });
    if (result === 'saved') showToast('Added to your calendar');
    if (result === 'denied') {
      await offerSettings('Calendar access is off', 'Allow Fresh Sheet to add events in Settings.');
    }
  }

  return (event) => {
    addEvent(event).catch(() => showToast("We couldn't open your calendar.", 'error'));
  };
}
