import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createTextSchema } from '../fields/text';
import { contentTargetSchema } from './contentTarget';
import { contentFlagReasonSchema, rinkFlagReasonSchema } from './flag';

export const FLAG_DETAILS_MAX_LENGTH = 500;

export const flagContentContract = {
  name: 'flagContent',
  request: z.object({ target: contentTargetSchema, reason: contentFlagReasonSchema }),
  response: z.null(),
} satisfies CallableContract;

export const flagRinkContract = {
  name: 'flagRink',
  request: z
    .object({
      rinkId: documentIdSchema,
      reason: rinkFlagReasonSchema,
      details: createTextSchema({ maxLength: FLAG_DETAILS_MAX_LENGTH }),
    })
    .refine(({ reason, details }) => reason !== 'wrong_details' || details !== '', {
      path: ['details'],
      error: 'Tell us what to correct.',
    }),
  response: z.null(),
} satisfies CallableContract;
