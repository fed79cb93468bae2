import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createPublicTextSchema } from '../fields/text';
import { contactMethodsInputSchema } from '../free-agency/contactMethods';
import { listingFormSchema } from '../free-agency/listing';
import { positionSchema } from '../free-agency/position';
import { skillSchema } from '../free-agency/skill';
import { localDateSchema, minuteOfDaySchema } from '../time/localDate';

export const SPOT_COUNTS = [1, 2, 3, 4, 5];
export const OPENING_NOTE_MAX_LENGTH = 280;

const openingDetailsSchema = z.object({
  teamName: createPublicTextSchema({ minLength: 1, maxLength: 60 }),
  position: positionSchema,
  skill: skillSchema,
  /** `date` and `startMinute` are in rink time. */
  date: z.string('Choose a date.').pipe(localDateSchema),
  startMinute: z.number('Choose a time.').pipe(minuteOfDaySchema),
  spots: z.number().int().min(1).max(SPOT_COUNTS.length),
  cost: createPublicTextSchema({ maxLength: 40 }),
  note: createPublicTextSchema({ maxLength: OPENING_NOTE_MAX_LENGTH }),
  contactMethods: contactMethodsInputSchema,
  isAdult: listingFormSchema.shape.isAdult,
});
export type OpeningDetails = z.infer<typeof openingDetailsSchema>;

export const openingFormSchema = openingDetailsSchema.extend({
  rink: z.object({ id: z.string(), name: z.string(), timeZone: z.string() }, 'Choose a rink.'),
});
export type OpeningFormValues = z.infer<typeof openingFormSchema>;

export const offerFormSchema = openingDetailsSchema.pick({
  position: true,
  skill: true,
  contactMethods: true,
  isAdult: true,
});

/** Posts or edits. The client makes one `openingId` per form, so a resend posts nothing new. */
export const saveOpeningContract = {
  name: 'saveOpening',
  request: openingDetailsSchema.extend({
    // No underscore, which separates the parts of a participant id.
    openingId: documentIdSchema.max(64).regex(/^[^_]+$/),
    rinkId: documentIdSchema,
  }),
  response: z.null(),
} satisfies CallableContract;

export const setOpeningStatusContract = {
  name: 'setOpeningStatus',
  request: z.object({
    openingId: documentIdSchema,
    status: z.enum(['open', 'filled', 'cancelled']),
  }),
  response: z.null(),
} satisfies CallableContract;

export const submitOfferContract = {
  name: 'submitOffer',
  request: offerFormSchema.extend({
    openingId: documentIdSchema,
    /** Absent when the methods of the player's listing apply. */
    contactMethods: contactMethodsInputSchema.nullish(),
  }),
  response: z.null(),
} satisfies CallableContract;

export const answerOfferContract = {
  name: 'answerOffer',
  request: z.object({
    openingId: documentIdSchema,
    playerId: documentIdSchema,
    status: z.enum(['confirmed', 'declined']),
  }),
  response: z.null(),
} satisfies CallableContract;

export const withdrawOfferContract = {
  name: 'withdrawOffer',
  request: z.object({ openingId: documentIdSchema }),
  response: z.null(),
} satisfies CallableContract;
