import { type AgeGroup, isOpenToAgeGroup } from './ageRange';
import type { Session } from './session';
import type { SessionType } from './sessionType';

export interface SessionFilters {
  /** Empty means every type. */
  sessionTypes: readonly SessionType[];
  ageGroup: AgeGroup | null;
}

const SESSION_TYPE_NOUNS: Record<SessionType, string> = {
  drop_in_hockey: 'drop-in hockey',
  stick_and_puck: 'stick & puck',
  open_skate: 'open skate',
  league: 'league games',
  lessons: 'lessons',
  other: 'other sessions',
};

export function hasSessionFilters({ sessionTypes, ageGroup }: SessionFilters): boolean {
  return sessionTypes.length > 0 || ageGroup !== null;
}

export function filterSessions(
  sessions: readonly Session[],
  { sessionTypes, ageGroup }: SessionFilters,
): Session[] {
  return sessions.filter(
    (session) =>
      (sessionTypes.length === 0 || sessionTypes.includes(session.type)) &&
      (ageGroup === null || isOpenToAgeGroup(session, ageGroup)),
  );
}

/** Names what `filters` select, to follow "No": "stick & puck", "matching sessions", "sessions". */
export function describeSessionFilters(filters: SessionFilters): string {
  const [sessionType, ...otherTypes] = filters.sessionTypes;
  if (!hasSessionFilters(filters)) return 'sessions';
  if (!sessionType || otherTypes.length > 0 || filters.ageGroup) return 'matching sessions';
  return SESSION_TYPE_NOUNS[sessionType];
}
