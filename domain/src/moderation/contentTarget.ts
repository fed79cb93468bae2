import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';

export const contentKindSchema = z.enum([
  'report',
  'review',
  'reply',
  'photo',
  'listing',
  'opening',
  'note',
]);
export type ContentKind = z.infer<typeof contentKindSchema>;

/**
 * One item of user content. A reply has the id of its review, and a listing that of its owner.
 * 'photo' means a rink's photo: the photo of a report is moderated with that report.
 */
export const contentTargetSchema = z.object({ kind: contentKindSchema, id: documentIdSchema });
export type ContentTarget = z.infer<typeof contentTargetSchema>;

export const flagTargetSchema = contentTargetSchema.extend({
  kind: z.enum([...contentKindSchema.options, 'rink']),
});
export type FlagTarget = z.infer<typeof flagTargetSchema>;

export function getTargetKey({ kind, id }: FlagTarget): string {
  return `${kind}_${id}`;
}
