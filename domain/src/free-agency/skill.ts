import { z } from 'zod';

/** In ascending order. */
export const SKILLS = ['beginner', 'intermediate', 'advanced', 'elite'] as const;
export const skillSchema = z.enum(SKILLS, 'Choose a skill level.');
export type Skill = z.infer<typeof skillSchema>;

export const SKILL_LABELS: Record<Skill, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  elite: 'Elite',
};

export const SKILL_DESCRIPTIONS: Record<Skill, string> = {
  beginner: 'Learning to skate, stop and pass',
  intermediate: 'A few seasons of rec or house league',
  advanced: 'High school, rep or top rec division',
  elite: 'Junior, college or pro',
};

export function isWithinOneLevel(first: Skill, second: Skill): boolean {
  return Math.abs(SKILLS.indexOf(first) - SKILLS.indexOf(second)) <= 1;
}
