import { z } from 'zod';

export const sessionTypeSchema = z.enum([
  'drop_in_hockey',
  'stick_and_puck',
  'open_skate',
  'league',
  'lessons',
  'other',
]);
export type SessionType = z.infer<typeof sessionTypeSchema>;

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  drop_in_hockey: 'Drop-in hockey',
  stick_and_puck: 'Stick & puck',
  open_skate: 'Open skate',
  league: 'League',
  lessons: 'Lessons',
  other: 'Other',
};
