import type { SessionType } from './sessionType';

/** Returns the address of a rink's .ics feed. Empty `sessionTypes` means every type. */
export function buildCalendarFeedUrl(
  functionsBaseUrl: string,
  rinkId: string,
  sessionTypes: readonly SessionType[],
): string {
  const feedUrl = `${functionsBaseUrl}/calendar/${rinkId}.ics`;
  return sessionTypes.length === 0 ? feedUrl : `${feedUrl}?types=${sessionTypes.join(',')}`;
}
