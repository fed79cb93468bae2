import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { epochMsSchema } from '../fields/timestamps';

export const getServerTimeContract = {
  name: 'getServerTime',
  request: z.object({}),
  response: epochMsSchema,
} satisfies CallableContract;
