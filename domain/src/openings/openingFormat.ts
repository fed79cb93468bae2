import { getDayPart } from '../free-agency/availability';
import { POSITION_LABELS } from '../free-agency/position';
import { SKILL_LABELS } from '../free-agency/skill';
import { formatShortDay } from '../schedules/sessionFormat';
import { formatCount } from '../text/countFormat';
import { joinDetails } from '../text/joinDetails';
import { formatClockTime, formatLocalDate } from '../time/timeFormat';
import { getZonedTime } from '../time/zonedTime';
import type { Game, Opening, OpeningStatus } from './opening';

export const OPENING_STATUS_LABELS: Record<OpeningStatus, string> = {
  open: 'Open',
  filled: 'Filled',
  expired: 'Expired',
  cancelled: 'Cancelled',
};

/** Formats the title of an opening: "Goalie needed". */
export function formatOpeningTitle({ position }: Game): string {
  return `${POSITION_LABELS[position]} needed`;
}

/** Formats the unfilled spots as "2 spots" or "1 of 3 spots left". */
export function formatOpenSpots({ spots, filledCount }: Opening): string {
  const spotsText = formatCount(spots, 'spot');
  return filledCount === 0 ? spotsText : `${spots - filledCount} of ${spotsText} left`;
}

/** Formats the day for a narrow tile, in rink time: "Tonight", "Today", "Sat" or "Jan 23". */
export function formatGameDay({ startsAt, timeZone }: Game, now: number): string {
  const { date, minuteOfDay } = getZonedTime(startsAt, timeZone);
  const today = getZonedTime(now, timeZone).date;
  if (date < today) return formatLocalDate(date, 'MMM d');
  if (date === today && getDayPart(minuteOfDay) === 'evening') return 'Tonight';
  return formatShortDay(date, today);
}

/** Formats the start in rink time, for text that may be read days later: "Fri, Jan 8, 9:15 PM". */
export function formatGameStart({ startsAt, timeZone }: Game): string {
  const { date, minuteOfDay } = getZonedTime(startsAt, timeZone);
  return `${formatLocalDate(date)}, ${formatClockTime(minuteOfDay)}`;
}

/** Formats a game as "Harbour Owls · Fri, Jan 8, 9:15 PM · Cedar Park Rink". */
export function formatGameSummary(game: Game): string {
  return joinDetails(game.teamName, formatGameStart(game), game.rinkName);
}

/** Formats the message for a team chat. `url` is the opening's landing page. */
export function formatShareText(opening: Opening, url: string): string {
  const lines = [
    `${formatOpeningTitle(opening)} for ${opening.teamName}`,
    `${formatGameStart(opening)} at ${opening.rinkName}`,
    joinDetails(SKILL_LABELS[opening.skill], formatOpenSpots(opening), opening.cost),
    opening.note,
    `Can you play? ${url}`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** Formats the title of a game that needs nobody, or in which the reader plays: "Goalie spot". */
export function formatSpotTitle({ position }: Game): string {
  return `${POSITION_LABELS[position]} spot`;
}
