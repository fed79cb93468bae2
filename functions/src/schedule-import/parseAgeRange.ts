import type { AgeRange } from '@fresh-sheet/domain/schedules/ageRange';

const UNKNOWN_AGES: AgeRange = { minAge: null, maxAge: null };
const ADULT_MIN_AGE = 18;

const AGE_PATTERNS = [
  /\bages? (?<min>\d{1,2}) ?(?:-|–|to|à) ?(?<max>\d{1,3})\b/i,
  /\b(?<min>\d{1,2}) ?(?:-|–|to|à) ?(?<max>\d{1,3}) ?(?:years|yrs|ans)\b/i,
  /\b(?<min>\d{1,2}) ?(?:years|yrs|ans)? ?(?:\+|(?:and|&|et) (?:up|over|older|plus)\b)/i,
  /\b(?<max>\d{1,2}) ?(?:years|yrs|ans)? ?(?:and|&|et) (?:under|younger|moins)\b/i,
];

/** Finds ages that a title states, such as "18+", "ages 4-8" or "12 & under". */
export function findAgeRange(text: string): AgeRange {
  if (/\ball ages\b/i.test(text)) return { minAge: 0, maxAge: null };
  const ages = AGE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!ages) return UNKNOWN_AGES;
  return { minAge: ages.min ? Number(ages.min) : null, maxAge: ages.max ? Number(ages.max) : null };
}

/** Reads a cell that holds nothing but ages, where "6-12", "All" and "Adult" are clear too. */
export function parseAgeCell(text: string): AgeRange {
  if (/^adult(e?s)?$/i.test(text)) return { minAge: ADULT_MIN_AGE, maxAge: null };
  return findAgeRange(/^all$/i.test(text) ? 'all ages' : `ages ${text}`);
}
