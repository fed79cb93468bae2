import { z } from 'zod';
import { emailCodeSchema, SEND_CODE_TIMEOUT_MS } from '../accounts/emailCode';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { emailSchema } from '../fields/email';
import { createTextSchema } from '../fields/text';
import { claimSchema } from './claim';

export const ROLE_STATEMENT_MAX_LENGTH = 300;

export const claimFormSchema = z.object({
  roleStatement: createTextSchema({ minLength: 5, maxLength: ROLE_STATEMENT_MAX_LENGTH }),
  businessEmail: emailSchema,
});
export type ClaimForm = z.infer<typeof claimFormSchema>;

/** E-mails a code. A second call sends a new code, to the same or another address. */
export const startClaimContract = {
  name: 'startClaim',
  request: claimFormSchema.extend({ rinkId: documentIdSchema }),
  response: claimSchema,
  timeoutMs: SEND_CODE_TIMEOUT_MS,
} satisfies CallableContract;

export const verifyClaimContract = {
  name: 'verifyClaim',
  request: z.object({ rinkId: documentIdSchema, code: emailCodeSchema }),
  response: claimSchema,
} satisfies CallableContract;
