import { formatTownName } from '../geo/town';
import { joinDetails } from '../text/joinDetails';
import { formatAgeRange } from './ageRange';
import type { Occurrence } from './expandSessions';
import type { SessionRink } from './sessionRink';

/** Returns "Cedar Park Rink, 12 Elm St, Toronto, ON", which calendar apps can find on a map. */
export function formatRinkLocation(rink: SessionRink): string {
  return [rink.name, rink.address, formatTownName(rink)].filter(Boolean).join(', ');
}

/** Returns the notes of a calendar event: "Pad A · 18+ · $12". */
export function formatSessionNotes({ session, reason }: Occurrence): string {
  const notes = joinDetails(session.sheetName, formatAgeRange(session), session.priceNote, reason);
  // Google Calendar renders notes as HTML, and other apps would show an escaped bracket verbatim.
  return notes.replaceAll('<', '‹').replaceAll('>', '›');
}
