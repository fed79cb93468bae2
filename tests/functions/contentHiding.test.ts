import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { getPhotoId } from '@fresh-sheet/domain/photos/photoUrl';
import { hideContent, restoreContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { getHiddenPhoto } from '@fresh-sheet/functions/moderation/getHiddenPhoto';
import { sendNotifications } from '@fresh-sheet/functions/notifications/sendNotifications';
import { readVisiblePhoto } from '@fresh-sheet/functions/photos/photoStore';
import { storeNote, storeReview } from '../support/moderatedContent';
import {
  applyAuditEntries,
  context,
  findStored,
  moderator,
  readStored,
  storeRink,
  storeTestPhoto,
  storeUser,
} from '../support/moderationScenario';
import { readInbox } from '../support/testNotifications';

const { db } = context;

describe('a hidden review', () => {
  let review: ContentTarget;

  beforeEach(async () => {
    review = await storeReview();
    await hideContent(context, moderator, review);
  });

  it('is visible again when it is restored', async () => {
    await restoreContent(context, moderator, review);

    expect(await readStored(COLLECTIONS.reviews, review.id)).toMatchObject({ status: 'visible' });
  });

  it('cannot be hidden a second time', async () => {
    await expect(hideContent(context, moderator, review)).rejects.toMatchObject({
      details: { errorCode: 'content_not_visible' },
    });
  });

  it('does not return after its author has deleted it', async () => {
    await db.collection(COLLECTIONS.reviews).doc(review.id).delete();

    expect(await restoreContent(context, moderator, review)).toEqual({ isRestored: false });
    expect(await readStored(COLLECTIONS.reviews, review.id)).toBeUndefined();
  });
});

describe('a hidden reply', () => {
  let reply: ContentTarget;

  beforeEach(async () => {
    const { id } = await storeReview({ managerReply: 'Go skate elsewhere.', replyAt: 1000 });
    reply = { kind: 'reply', id };
    await hideContent(context, moderator, reply);
  });

  it('leaves its review visible, without its text', async () => {
    expect(await readStored(COLLECTIONS.reviews, reply.id)).toMatchObject({
      status: 'visible',
      managerReply: null,
      replyAt: null,
    });
  });

  it('is restored with its text and time', async () => {
    await restoreContent(context, moderator, reply);

    expect(await readStored(COLLECTIONS.reviews, reply.id)).toMatchObject({
      managerReply: 'Go skate elsewhere.',
      replyAt: 1000,
    });
  });

  it('does not overwrite a newer reply', async () => {
    await storeReview({ id: reply.id, managerReply: 'Sorry about that.', replyAt: 2000 });

    await expect(restoreContent(context, moderator, reply)).rejects.toMatchObject({
      details: { errorCode: 'reply_replaced' },
    });
  });
});

describe('a hidden rink photo', () => {
  let rinkId: string;
  let photoUrl: string;
  let photo: ContentTarget;

  beforeEach(async () => {
    photoUrl = await storeTestPhoto();
    photo = { kind: 'photo', id: getPhotoId(photoUrl) };
    rinkId = (await storeRink({ photoUrls: [photoUrl, 'photo/other'] })).id;
    await hideContent(context, moderator, photo);
  });

  it('is neither listed nor served', async () => {
    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({
      photoUrls: ['photo/other'],
    });
    expect(await readVisiblePhoto(db, photoUrl, 'full')).toBeNull();
  });

  it('can still be seen by a moderator', async () => {
    expect(await getHiddenPhoto(context, moderator, { photoUrl })).toEqual({
      jpegBase64: btoa('thumbnail'),
    });
  });

  it('is restored as the last photo', async () => {
    await restoreContent(context, moderator, photo);

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({
      photoUrls: ['photo/other', photoUrl],
    });
    expect(await readVisiblePhoto(db, photoUrl, 'full')).toEqual(Buffer.from('full'));
  });

  it('is not restored to a rink that has ten photos', async () => {
    await storeRink({
      id: rinkId,
      photoUrls: Array.from({ length: 10 }, (_, index) => `photo/p${index}`),
    });

    await expect(restoreContent(context, moderator, photo)).rejects.toMatchObject({
      details: { errorCode: 'photo_restore_limit' },
    });
  });
});

describe('hiding a note', () => {
  const NOTICE = 'This note was removed by a moderator.';
  let sender: User;
  let recipient: User;
  let note: ContentTarget;

  async function readPreviewTexts() {
    const conversations = await findStored(COLLECTIONS.conversations, 'lastSenderId', sender.id);
    return conversations.map(({ lastText }) => lastText);
  }

  beforeEach(async () => {
    [sender, recipient] = await Promise.all([storeUser(), storeUser()]);
    note = await storeNote(sender, recipient, 'Stay off our ice.');
  });

  it('replaces its text in the thread and in both previews', async () => {
    await hideContent(context, moderator, note);

    expect(await readStored(COLLECTIONS.directMessages, note.id)).toMatchObject({ text: NOTICE });
    expect(await readPreviewTexts()).toEqual([NOTICE, NOTICE]);
  });

  it('keeps the preview of a later note', async () => {
    await storeNote(sender, recipient, 'Sorry.');

    await hideContent(context, moderator, note);

    expect(await readPreviewTexts()).toEqual(['Sorry.', 'Sorry.']);
  });

  it('deletes only the inbox entry that quotes it', async () => {
    const fields = { kind: 'direct_message', title: 'Note', path: 'notes', actorId: null } as const;
    await sendNotifications(context, [recipient.id], {
      ...fields,
      key: 'a',
      body: 'Stay off our ice.',
      source: note,
    });
    await sendNotifications(context, [recipient.id], { ...fields, key: 'b', body: 'Sorry.' });

    await hideContent(context, moderator, note);
    await applyAuditEntries(sender.id);

    expect(await readInbox(recipient.id, db)).toMatchObject([{ body: 'Sorry.' }]);
  });

  it('is undone by restoring it', async () => {
    await hideContent(context, moderator, note);

    await restoreContent(context, moderator, note);

    expect(await readStored(COLLECTIONS.directMessages, note.id)).toMatchObject({
      text: 'Stay off our ice.',
    });
  });
});
