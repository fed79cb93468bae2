import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { serverTimestampSchema } from '../fields/timestamps';

/** `userBlocks/{userId}_{blockedUserId}`, written by `userId`. */
export const userBlockSchema = z.object({
  userId: documentIdSchema,
  blockedUserId: documentIdSchema,
  blockedUserName: z.string(),
  createdAt: serverTimestampSchema,
});
export type UserBlock = z.infer<typeof userBlockSchema>;

export function getUserBlockId(userId: string, blockedUserId: string): string {
  return `${userId}_${blockedUserId}`;
}
