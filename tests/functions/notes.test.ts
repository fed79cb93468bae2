import { randomUUID } from 'node:crypto';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteFreeAgencyData } from '@fresh-sheet/functions/free-agency/deleteFreeAgencyData';
import { sendNote } from '@fresh-sheet/functions/free-agency/sendNote';
import { doc, getDoc } from 'firebase/firestore';
import { readData } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { createSignedInClient } from '../support/testClients';
import { createTestListing } from '../support/testListings';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { createTestOpening } from '../support/testOpenings';
import { createTestUser } from '../support/testUsers';

const UNAVAILABLE = { details: { errorCode: 'notes_unavailable' } };

const context = createTestContext();
let captain: User;
let player: User;

beforeEach(async () => {
  [captain, player] = await Promise.all([
    createTestUser({ displayName: 'Luc Roy' }),
    createTestUser(),
  ]);
  await createTestListing(player);
});

async function sendTestNote(
  sender: User,
  recipient: User,
  noteId: string = randomUUID(),
): Promise<string> {
  await sendNote(context, sender, { noteId, recipientId: recipient.id, text: 'Free tonight?' });
  return noteId;
}

describe('sendNote', () => {
  it("puts the note in the recipient's inbox, linked to the thread", async () => {
    await sendTestNote(captain, player);

    expect(await readInbox(player.id)).toMatchObject([
      { title: 'Note from Luc Roy', body: 'Free tonight?', path: `notes/${captain.id}` },
    ]);
  });

  it('ignores a resend', async () => {
    const noteId = await sendTestNote(captain, player);

    await sendTestNote(captain, player, noteId);

    expect(await readInbox(player.id)).toHaveLength(1);
  });

  it("refuses the id of another user's note", async () => {
    const noteId = await sendTestNote(captain, player);

    await expect(sendTestNote(player, captain, noteId)).rejects.toMatchObject({
      details: { errorCode: 'invalid_request' },
    });
  });

  it('refuses a recipient whose listing has notes disabled', async () => {
    await createTestListing(player, {
      contactMethods: { kinds: ['email'], phone: null, email: 'sam@example.com' },
    });

    await expect(sendTestNote(captain, player)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses a recipient without a listing', async () => {
    await expect(sendTestNote(player, captain)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('allows a reply to someone without a listing who wrote first', async () => {
    await sendTestNote(captain, player);

    await sendTestNote(player, captain);

    expect(await readInbox(captain.id)).toHaveLength(1);
  });

  it('allows a note to the poster of a confirmed game', async () => {
    await createTestOpening({ userId: captain.id }, [{ playerId: player.id, status: 'confirmed' }]);

    await sendTestNote(player, captain);

    expect(await readInbox(captain.id)).toHaveLength(1);
  });

  it('refuses a sender whom the recipient blocked', async () => {
    await createTestBlock(player.id, captain.id);

    await expect(sendTestNote(captain, player)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses a sender who blocked the recipient', async () => {
    await createTestBlock(captain.id, player.id);

    await expect(sendTestNote(captain, player)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses the 31st note in an hour', async () => {
    for (let index = 0; index < 30; index += 1) await sendTestNote(captain, player);

    await expect(sendTestNote(captain, player)).rejects.toMatchObject({
      details: { errorCode: 'rate_limited' },
    });
  });

  it('stores a note that a third user cannot read', async () => {
    const noteId = await sendTestNote(captain, player);
    const { firebase } = await createSignedInClient();

    const read = getDoc(doc(firebase.firestore, COLLECTIONS.directMessages, noteId));

    await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('deleteFreeAgencyData', () => {
  it('deletes the listing, its contact methods and both sides of a thread', async () => {
    const noteId = await sendTestNote(captain, player);

    await deleteFreeAgencyData(context, player.id);

    const documents = await Promise.all([
      readData(COLLECTIONS.freeAgents, player.id),
      readData(COLLECTIONS.freeAgentContacts, player.id),
      readData(COLLECTIONS.directMessages, noteId),
      readData(COLLECTIONS.conversations, `${player.id}_${captain.id}`),
      readData(COLLECTIONS.conversations, `${captain.id}_${player.id}`),
    ]);
    expect(documents.filter(Boolean)).toEqual([]);
  });
});
