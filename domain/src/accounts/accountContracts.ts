import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { emailSchema } from '../fields/email';
import { createPublicTextSchema } from '../fields/text';
import { epochMsSchema } from '../fields/timestamps';
import { optionalReferralCodeSchema } from '../rewards/referral';
import { MINUTE_MS } from '../time/durations';
import { emailCodeSchema, SEND_CODE_TIMEOUT_MS } from './emailCode';
import { DISPLAY_NAME_MAX_LENGTH, userSchema } from './user';

/** Control characters, line separators and the marks that reverse the direction of text. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/u;

const displayNameSchema = createPublicTextSchema({
  minLength: 1,
  maxLength: DISPLAY_NAME_MAX_LENGTH,
})
  .refine((name) => /[\p{L}\p{N}]/u.test(name), 'Use at least one letter or number.')
  .refine((name) => !UNPRINTABLE_PATTERN.test(name), 'Keep your name to one line of plain text.');

/** The server's signed proof that the holder entered the code sent to `email`. */
const signUpTicketSchema = z.object({
  email: emailSchema,
  expiresAt: epochMsSchema,
  signature: z.hash('sha256'),
});
export type SignUpTicket = z.infer<typeof signUpTicketSchema>;

export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  referralCode: optionalReferralCodeSchema.nullish(),
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Agree to the terms to create your account.'),
});

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  home: userSchema.pick({ homeTown: true, homeLat: true, homeLng: true }),
});
export type ProfileFields = z.infer<typeof profileFormSchema>;

const deletionOptionsSchema = z.object({
  /** True deletes the user's reports, reviews and photos. False anonymizes them. */
  shouldDeleteContributions: z.boolean(),
});
export type DeletionOptions = z.infer<typeof deletionOptionsSchema>;

export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  request: z.object({ email: emailSchema }),
  response: z.null(),
  timeoutMs: SEND_CODE_TIMEOUT_MS,
} satisfies CallableContract;

/** A new address gets no token until `signUp`, so a signed-in user always has a document. */
export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  request: z.object({
    email: emailSchema,
    code: emailCodeSchema,
    /** A random secret of the client, with which it can repeat the request after a lost reply. */
    clientNonce: z.uuid().nullish(),
  }),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('signed_in'), customToken: z.string() }),
    z.object({ status: z.literal('sign_up_required'), signUpTicket: signUpTicketSchema }),
  ]),
} satisfies CallableContract;

export const signUpContract = {
  name: 'signUp',
  request: signUpFormSchema.extend({ signUpTicket: signUpTicketSchema }),
  response: z.object({ customToken: z.string() }),
} satisfies CallableContract;

export const updateDisplayNameContract = {
  name: 'updateDisplayName',
  request: z.object({ displayName: displayNameSchema }),
  response: z.null(),
} satisfies CallableContract;

export const deleteAccountContract = {
  name: 'deleteAccount',
  request: deletionOptionsSchema,
  response: z.null(),
  timeoutMs: MINUTE_MS,
} satisfies CallableContract;
