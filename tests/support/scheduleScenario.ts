import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { buildSession } from './sessionBuilders';
import { createTestRink } from './testRinks';
import { createTestSchedule } from './testSchedules';

/** A Friday. */
export const NOW = Date.parse('2027-01-08T17:41-05:00');

export const FAMILY_SKATE = buildSession({
  title: 'Family skate',
  date: '2027-01-09',
  repeatWeekly: true,
  weekdays: ['sat'],
  minAge: 0,
  priceNote: '$4',
});
export const ADULT_SHINNY = buildSession({
  type: 'drop_in_hockey',
  title: 'Adult shinny',
  date: '2027-01-08',
  startMinute: 17 * 60,
  repeatWeekly: true,
  weekdays: ['fri', 'sat'],
  minAge: 18,
});
export const STICK_TIME = buildSession({
  type: 'stick_and_puck',
  title: 'Stick time',
  date: '2027-01-12',
  startMinute: 7 * 60,
});

export async function createScheduledRink(
  overrides: Partial<Rink>,
  sessions: Session[],
): Promise<Rink> {
  const rink = await createTestRink(overrides);
  await createTestSchedule(rink.id, sessions, { now: NOW });
  return rink;
}
