import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { WEEKDAYS, type Weekday } from '@fresh-sheet/domain/time/localDate';

export interface SessionTemplate {
  type: SessionType;
  title: string;
  weekdays: readonly Weekday[];
  startHour: number;
  durationMinutes: number;
  sheetName?: string;
  minAge?: number;
  maxAge?: number;
  priceNote?: string;
}

const WORK_WEEK: Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri'];
const WEEKEND: Weekday[] = ['sat', 'sun'];

const STICK_AND_PUCK = {
  type: 'stick_and_puck',
  title: 'Stick & puck',
  durationMinutes: 60,
  sheetName: 'Pad A',
  minAge: 13,
  priceNote: '$8',
} as const;
const OPEN_SKATE = {
  type: 'open_skate',
  title: 'Open skate',
  durationMinutes: 80,
  sheetName: 'Pad A',
  priceNote: '$4',
} as const;
const DROP_IN_HOCKEY = {
  type: 'drop_in_hockey',
  title: 'Drop-in hockey',
  durationMinutes: 90,
  sheetName: 'Pad A',
  minAge: 18,
  priceNote: '$12, goalies free',
} as const;
const LEAGUE = { type: 'league', durationMinutes: 90, sheetName: 'Pad B' } as const;
const LESSONS = { type: 'lessons', durationMinutes: 50, sheetName: 'Pad B' } as const;
const SHINNY = { type: 'drop_in_hockey', durationMinutes: 90, priceNote: 'Free' } as const;
const FREE_SKATE = {
  type: 'open_skate',
  durationMinutes: 110,
  minAge: 0,
  priceNote: 'Free',
} as const;

export const ARENA_SESSIONS: SessionTemplate[] = [
  { ...STICK_AND_PUCK, weekdays: ['mon', 'wed', 'thu', 'sat'], startHour: 7 },
  { ...LESSONS, title: 'Learn to skate', minAge: 4, maxAge: 8, weekdays: WEEKEND, startHour: 9 },
  { ...DROP_IN_HOCKEY, title: 'Lunch hockey', weekdays: ['tue', 'fri'], startHour: 12 },
  { ...FREE_SKATE, title: 'Family skate', sheetName: 'Pad A', weekdays: WEEKEND, startHour: 13 },
  { ...LESSONS, title: 'Power skating', minAge: 9, maxAge: 15, weekdays: ['wed'], startHour: 16.5 },
  { ...OPEN_SKATE, weekdays: ['mon', 'wed', 'fri', 'sat'], startHour: 18 },
  { ...LEAGUE, title: 'Adult C league', minAge: 18, weekdays: WORK_WEEK, startHour: 19.5 },
  { ...LEAGUE, title: "Women's league", minAge: 18, weekdays: WEEKEND, startHour: 19.5 },
  { ...DROP_IN_HOCKEY, weekdays: ['tue', 'thu', 'fri'], startHour: 21.25 },
];

export const PARK_SESSIONS: SessionTemplate[] = [
  { ...FREE_SKATE, title: 'Seniors skate', minAge: 60, weekdays: ['tue', 'thu'], startHour: 9 },
  { ...FREE_SKATE, title: 'Leisure skate', weekdays: WEEKDAYS, startHour: 14 },
  { ...SHINNY, title: 'Kids shinny', minAge: 6, maxAge: 12, weekdays: WEEKEND, startHour: 10 },
  {
    ...SHINNY,
    title: 'Teen shinny',
    minAge: 13,
    maxAge: 17,
    weekdays: ['mon', 'wed'],
    startHour: 17,
  },
  { ...SHINNY, title: 'Adult shinny', minAge: 18, weekdays: WORK_WEEK, startHour: 19.5 },
];

export const ROLLER_SESSIONS: SessionTemplate[] = [
  { ...FREE_SKATE, title: 'Family roll', weekdays: WEEKEND, startHour: 11 },
  { ...SHINNY, title: 'Inline pick-up', minAge: 16, weekdays: ['tue', 'thu'], startHour: 18.5 },
  { ...FREE_SKATE, title: 'Disco night', priceNote: '$10', weekdays: ['fri'], startHour: 19 },
];
