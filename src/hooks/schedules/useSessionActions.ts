import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { formatSessionNotes } from '@fresh-sheet/domain/schedules/calendarText';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { useShareText } from '@/hooks/core/useShareText';
import { useDirections } from '@/hooks/rinks/useDirections';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useAddToCalendar } from './useAddToCalendar';

interface SessionActions {
  openDirections(): void;
  addToCalendar(): void;
  shareSession(): void;
}

export function useSessionActions(rink: SessionRink, occurrence: Occurrence): SessionActions {
  const { functionsBaseUrl } = useServices();
  const shareText = useShareText();
  const openDirections = useDirections();
  const addToCalendar = useAddToCalendar();
  const { session, date, startsAt, endsAt, isCancelled } = occurrence;
  const notes = formatSessionNotes(occurrence);

  function shareSession(): void {
    const message = [
      `${isCancelled ? 'Cancelled: ' : ''}${session.title} at ${rink.name}`,
      joinDetails(formatLocalDate(date), formatTimeRange(occurrence), notes),
      buildWebUrl(functionsBaseUrl, buildAppPath('rink', rink.id)),
    ].join('\n');
    shareText(message);
  }

  return {
    openDirections: () => openDirections(rink),
    addToCalendar: () => addToCalendar({ title: session.title, startsAt, endsAt, notes, rink }),
    shareSession,
  };
}
