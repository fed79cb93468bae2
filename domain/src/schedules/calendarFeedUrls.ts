import type { SessionType } from './sessionType';

interface CalendarFeedUrls {
  feed: string;
  /** Opens the subscription prompt of the app that handles the scheme. Android rarely has one. */
  webcal: string;
  googleCalendar: string;
}

/** Returns the addresses of a rink's .ics feed. Empty `sessionTypes` means every type. */
export function buildCalendarFeedUrls(
  functionsBaseUrl: string,
  rinkId: string,
  sessionTypes: readonly SessionType[],
): CalendarFeedUrls {
  const query = sessionTypes.length > 0 ? `?types=${sessionTypes.join(',')}` : '';
  const feed = `${functionsBaseUrl}/calendar/${rinkId}.ics${query}`;
  const webcal = feed.replace(/^https?:/, 'webcal:');
  const googleCalendar = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`;
  return { feed, webcal, googleCalendar };
}
