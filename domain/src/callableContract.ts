import type { z } from 'zod';

/** A callable function's deployed name and payload schemas, shared by its caller and handler. */
export interface CallableContract {
  name: string;
  request: z.ZodType;
  response: z.ZodType;
  /** Overrides the client timeout, for a call that uploads a file or runs long. */
  timeoutMs?: number;
}

/** The request as the client sends it, before trimming and defaults. */
export type CallableInput<Contract extends CallableContract> = z.input<Contract['request']>;

/** The request as the handler receives it. */
export type CallableRequest<Contract extends CallableContract> = z.output<Contract['request']>;

export type CallableResponse<Contract extends CallableContract> = z.output<Contract['response']>;
