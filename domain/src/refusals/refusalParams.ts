import { z } from 'zod';
import { formatDuration } from '../time/timeFormat';

/** Values that a refusal carries beside its `errorCode`. */
export const refusalParamsSchema = z.object({
  retryAfterSeconds: z.number().nullish(),
  remainingAttemptCount: z.number().nullish(),
  /** A sentence for the user that only the server can write, such as the fault in a file. */
  reason: z.string().nullish(),
});
export type RefusalParams = z.infer<typeof refusalParamsSchema>;

/** Maps each error code of an area to the text that the user sees. */
export type RefusalMessages = Record<string, string | ((params: RefusalParams) => string)>;

/** Formats `retryAfterSeconds`, rounded up to whole minutes: "12 min". */
export function formatRetryDelay({ retryAfterSeconds }: RefusalParams): string {
  return formatDuration(Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / 60)));
}
