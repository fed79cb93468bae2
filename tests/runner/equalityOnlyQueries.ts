/**
 * Queries that only compare fields for equality. Firestore serves them from its single-field
 * indexes, but the emulator reports them exactly as it reports a range or a sort on the last field.
 */
export const EQUALITY_ONLY_QUERIES: string[] = [];
