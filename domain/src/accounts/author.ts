import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';

/** The author fields of public content. Both are null once the account is deleted. */
export const authorSchema = z.object({
  userId: documentIdSchema.nullable(),
  authorName: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export function getAuthorLabel({ authorName }: Author): string {
  return authorName ?? 'Former member';
}
