import type { Session } from './session';

export type AgeRange = Pick<Session, 'minAge' | 'maxAge'>;

export const AGE_GROUPS = ['child', 'teen', 'adult'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const AGE_GROUP_LABELS: Record<AgeGroup, { name: string; ages: string; plural: string }> = {
  child: { name: 'Child', ages: '12 and under', plural: 'kids' },
  teen: { name: 'Teen', ages: '13 to 17', plural: 'teens' },
  adult: { name: 'Adult', ages: '18 and over', plural: 'adults' },
};

const AGE_GROUP_BOUNDS: Record<AgeGroup, { minAge: number; maxAge: number }> = {
  child: { minAge: 0, maxAge: 12 },
  teen: { minAge: 13, maxAge: 17 },
  // Youth sessions commonly run to 18, which must not make them adult sessions.
  adult: { minAge: 19, maxAge: Number.POSITIVE_INFINITY },
};

/** Returns true when the range admits some age of `ageGroup`. An unknown range admits all. */
export function isOpenToAgeGroup({ minAge, maxAge }: AgeRange, ageGroup: AgeGroup): boolean {
  const bounds = AGE_GROUP_BOUNDS[ageGroup];
  return (minAge ?? 0) <= bounds.maxAge && (maxAge === null || maxAge >= bounds.minAge);
}

/** Returns "All ages", "18+", "Ages 6–12" or "12 and under", or null when the range is unknown. */
export function formatAgeRange({ minAge, maxAge }: AgeRange): string | null {
  if (maxAge === null) {
    if (minAge === null) return null;
    return minAge === 0 ? 'All ages' : `${minAge}+`;
  }
  if (!minAge) return `${maxAge} and under`;
  return minAge === maxAge ? `Age ${minAge}` : `Ages ${minAge}–${maxAge}`;
}
