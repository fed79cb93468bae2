import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { contactMethodsSchema } from './contactMethods';
import { noteTextSchema } from './note';

const contactTargetSchema = z.object({
  userId: documentIdSchema,
  /** An opening that `userId` posted or is confirmed for. Without one, their listing is meant. */
  openingId: documentIdSchema.nullish(),
});
export type ContactTarget = z.infer<typeof contactTargetSchema>;

export const getContactMethodsContract = {
  name: 'getContactMethods',
  request: contactTargetSchema,
  response: contactMethodsSchema,
} satisfies CallableContract;

export const sendNoteContract = {
  name: 'sendNote',
  request: z.object({ noteId: z.uuid(), recipientId: documentIdSchema, text: noteTextSchema }),
  response: z.null(),
} satisfies CallableContract;
