import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { sendNoteContract } from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import {
  buildConversations,
  buildNote,
  type Note,
  noteSchema,
} from '@fresh-sheet/domain/free-agency/note';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { sendNotifications } from '../notifications/sendNotifications';
import { canSendNote } from './canSendNote';
import { readReachableUser } from './readReachableUser';

const NOTE_LIMIT: RateLimit = { name: 'notes', maxCount: 30, windowMs: HOUR_MS };

type SendNoteRequest = CallableRequest<typeof sendNoteContract>;

/** Returns the stored note, which after a resend is the one that was stored first. */
async function storeNote(
  context: ServerContext,
  transaction: Transaction,
  sender: User,
  { noteId, recipientId, text }: SendNoteRequest,
): Promise<Note> {
  const { db, clock } = context;
  const senderId = sender.id;
  const note = buildNote({ id: noteId, senderId, text, createdAt: clock.now() }, recipientId);
  const noteReference = db.collection(COLLECTIONS.directMessages).doc(noteId);

  const storedNote = await readDocument(noteReference, noteSchema, transaction);
  if (storedNote?.senderId === senderId && storedNote.threadId === note.threadId) return storedNote;
  if (storedNote) throw new RefusalError('invalid_request', `noteId "${noteId}" is already in use`);

  const recipient = await readReachableUser(db, senderId, recipientId, transaction);
  if (!recipient || !(await canSendNote(context, senderId, recipientId))) {
    throw new RefusalError(
      'notes_unavailable',
      `recipientId "${recipientId}" accepts no notes from uid "${senderId}"`,
    );
  }

  const recordUse = await checkRateLimit(context, transaction, NOTE_LIMIT, senderId);
  recordUse();
  transaction.create(noteReference, note);
  for (const conversation of buildConversations(note, sender, recipient)) {
    transaction.set(db.collection(COLLECTIONS.conversations).doc(conversation.id), conversation);
  }
  return note;
}

export async function sendNote(
  context: ServerContext,
  sender: User,
  request: SendNoteRequest,
): Promise<null> {
  const note = await runUserTransaction(context.db, sender.id, (transaction, currentSender) =>
    storeNote(context, transaction, currentSender, request),
  );
  await sendNotifications(context, [request.recipientId], {
    key: note.id,
    collapseKey: sender.id,
    kind: 'direct_message',
    title: `Note from ${sender.displayName}`,
    body: note.text,
    path: buildAppPath('conversation', sender.id),
    actorId: sender.id,
    source: { kind: 'note', id: note.id },
  });
  return null;
}
