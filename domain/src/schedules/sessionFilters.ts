import { AGE_GROUP_LABELS, type AgeGroup, isOpenToAgeGroup } from './ageRange';
import type { Session } from './session';
import type { SessionType } from './sessionType';

export interface SessionFilters {
  /** Empty means every type. */
  sessionTypes: readonly SessionType[];
  ageGroup?: AgeGroup | null;
}

/** Open skate leads, because most people look for it and only the first chips fit a screen. */
export const FILTER_SESSION_TYPES: readonly SessionType[] = [
  'open_skate',
  'drop_in_hockey',
  'stick_and_puck',
  'lessons',
  'league',
  'other',
];

const SESSION_TYPE_NOUNS: Record<SessionType, string> = {
  drop_in_hockey: 'drop-in hockey',
  stick_and_puck: 'stick & puck',
  open_skate: 'open skate',
  league: 'league games',
  lessons: 'lessons',
  other: 'other sessions',
};

/** Returns the types that occur in `sessions`, in filter order. */
export function listSessionTypes(sessions: readonly Session[]): SessionType[] {
  const presentTypes = new Set(sessions.map((session) => session.type));
  return FILTER_SESSION_TYPES.filter((type) => presentTypes.has(type));
}

export function hasSessionFilters({ sessionTypes, ageGroup }: SessionFilters): boolean {
  return sessionTypes.length > 0 || Boolean(ageGroup);
}

export function filterSessions(
  sessions: readonly Session[],
  { sessionTypes, ageGroup }: SessionFilters,
): Session[] {
  return sessions.filter(
    (session) =>
      (sessionTypes.length === 0 || sessionTypes.includes(session.type)) &&
      (!ageGroup || isOpenToAgeGroup(session, ageGroup)),
  );
}

/** Names what the filters select, to follow "No": "sessions", "lessons for kids". */
export function describeSessionFilters({ sessionTypes, ageGroup }: SessionFilters): string {
  if (sessionTypes.length > 1) return 'matching sessions';
  const noun = sessionTypes[0] ? SESSION_TYPE_NOUNS[sessionTypes[0]] : 'sessions';
  return ageGroup ? `${noun} for ${AGE_GROUP_LABELS[ageGroup].plural}` : noun;
}
