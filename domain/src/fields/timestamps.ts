import { z } from 'zod';

const MAX_EPOCH_MS = Date.UTC(2200, 0, 1);

/** An instant in milliseconds since the epoch. Unlike a `Timestamp`, it survives JSON. */
export const epochMsSchema = z.number().int().min(0).max(MAX_EPOCH_MS);

/**
 * A field that a client sets with `serverTimestamp()`, so that rules can compare it with
 * `request.time`. Parsing converts it to epoch milliseconds.
 */
export const serverTimestampSchema = z
  .custom<{ toMillis: () => number }>(
    (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform((timestamp) => Math.floor(timestamp.toMillis()));
