// Android gives AsyncStorage 6 MB in all. What these two budgets leave is reserved for the
// submission queue, the sign-in, preferences and SQLite's own overhead.
export const DIRECTORY_BUDGET_BYTES = 3_200_000;
export const QUERY_CACHE_BUDGET_BYTES = 1_500_000;

/** Android cannot read a value of about 2 MB back. */
export const MAX_STORED_VALUE_BYTES = 1_000_000;

const textEncoder = new TextEncoder();

export function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}
