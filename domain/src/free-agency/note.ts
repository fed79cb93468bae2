import { z } from 'zod';
import type { User } from '../accounts/user';
import { documentIdSchema } from '../fields/documentId';
import { createPublicTextSchema } from '../fields/text';
import { epochMsSchema } from '../fields/timestamps';

export const noteTextSchema = createPublicTextSchema({ minLength: 1, maxLength: 500 });

/** `directMessages/{id}`. The sender's device makes the id, so that a resend is ignored. */
export const noteSchema = z.object({
  id: documentIdSchema,
  threadId: z.string(),
  participantIds: z.array(documentIdSchema),
  senderId: documentIdSchema,
  text: z.string(),
  createdAt: epochMsSchema,
});
export type Note = z.infer<typeof noteSchema>;

/** `conversations/{userId}_{otherUserId}`: one user's view of a thread. They may set `isRead`. */
export const conversationSchema = z.object({
  id: z.string(),
  userId: documentIdSchema,
  otherUserId: documentIdSchema,
  otherUserName: z.string(),
  lastSenderId: documentIdSchema,
  lastText: z.string(),
  isRead: z.boolean(),
  updatedAt: epochMsSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

function getConversationId(userId: string, otherUserId: string): string {
  return `${userId}_${otherUserId}`;
}

/** Returns the same id for both orders of the arguments. */
export function getThreadId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function buildNote(
  fields: Pick<Note, 'id' | 'senderId' | 'text' | 'createdAt'>,
  recipientId: string,
): Note {
  return {
    ...fields,
    threadId: getThreadId(fields.senderId, recipientId),
    participantIds: [fields.senderId, recipientId],
  };
}

function buildConversation(userId: string, otherUser: User, lastNote: Note): Conversation {
  return {
    id: getConversationId(userId, otherUser.id),
    userId,
    otherUserId: otherUser.id,
    otherUserName: otherUser.displayName,
    lastSenderId: lastNote.senderId,
    lastText: lastNote.text,
    isRead: lastNote.senderId === userId,
    updatedAt: lastNote.createdAt,
  };
}

/** Builds the conversation of each participant as it stands after `note`. */
export function buildConversations(note: Note, sender: User, recipient: User): Conversation[] {
  return [
    buildConversation(sender.id, recipient, note),
    buildConversation(recipient.id, sender, note),
  ];
}
