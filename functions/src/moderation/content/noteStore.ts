import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Note, noteSchema } from '@fresh-sheet/domain/free-agency/note';
import { buildNoteSnapshot } from '@fresh-sheet/domain/moderation/buildSnapshots';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../../core/documents';
import type { ContentStore } from './contentStore';

const HIDDEN_NOTE_TEXT = 'This note was removed by a moderator.';

export function readNote(
  db: Firestore,
  transaction: Transaction,
  noteId: string,
): Promise<Note | null> {
  return readDocument(
    db.collection(COLLECTIONS.directMessages).doc(noteId),
    noteSchema,
    transaction,
  );
}

/** Returns the function that replaces the text of `note` and of the previews that quote it. */
async function prepareTextChange(
  db: Firestore,
  transaction: Transaction,
  note: Note,
  text: string,
): Promise<() => void> {
  const previews = await transaction.get(
    db
      .collection(COLLECTIONS.conversations)
      .where('userId', 'in', note.participantIds)
      .where('otherUserId', 'in', note.participantIds)
      .where('updatedAt', '==', note.createdAt),
  );

  return () => {
    transaction.update(db.collection(COLLECTIONS.directMessages).doc(note.id), { text });
    for (const preview of previews.docs) transaction.update(preview.ref, { lastText: text });
  };
}

/** A hidden note keeps its position in the thread, with a notice in place of its text. */
export const noteStore: ContentStore = {
  readVisible: async (db, transaction, noteId) => {
    const note = await readNote(db, transaction, noteId);
    if (!note || note.text === HIDDEN_NOTE_TEXT) return null;
    return {
      snapshot: buildNoteSnapshot(note),
      hide: await prepareTextChange(db, transaction, note, HIDDEN_NOTE_TEXT),
    };
  },
  prepareRestore: async (db, transaction, { id, text }) => {
    const note = await readNote(db, transaction, id);
    return note && text ? prepareTextChange(db, transaction, note, text) : null;
  },
};
