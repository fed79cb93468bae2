import type { ServerContext } from './serverContext';

export interface ScheduledJob {
  /** The name of the deployed function. */
  name: string;
  /** A Cloud Scheduler expression in UTC, such as "every 30 minutes". */
  schedule: string;
  /** Must be safe to run twice, and to run again after an interruption. */
  run(context: ServerContext, now: number): Promise<void>;
}
