import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  addRinkPhotoContract,
  moveRinkPhotoContract,
  removeReplyContract,
  removeRinkPhotoContract,
  saveReplyContract,
  updateRinkContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import { getPhotoId } from '@fresh-sheet/domain/photos/photoUrl';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { addRinkPhoto } from '@fresh-sheet/functions/managers/rinkPhotos';
import { hideContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { readVisiblePhoto } from '@fresh-sheet/functions/photos/photoStore';
import { db, readData } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { createSignedInClient, type SignedInClient } from '../support/testClients';
import { createTestReview } from '../support/testContributions';
import { TEST_JPEG_BASE64 } from '../support/testFiles';
import { readInbox } from '../support/testNotifications';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestModerator, createTestUser } from '../support/testUsers';

let rinkId: string;
let client: SignedInClient;

beforeEach(async () => {
  rinkId = (await createTestRink({ phone: '+14165550123' })).id;
  client = await createSignedInClient(await createTestManager(rinkId));
});

describe('updateRink', () => {
  it('changes only the fields in the edit', async () => {
    await client.call(updateRinkContract, { rinkId, edit: { website: 'cedarpark.example.com' } });

    expect(await readData(COLLECTIONS.rinks, rinkId)).toMatchObject({
      website: 'https://cedarpark.example.com',
      phone: '+14165550123',
      editedFields: ['website'],
    });
  });

  it('ignores a field that is not editable', async () => {
    const edit = { name: 'Cedar Arena', status: 'hidden' };

    await client.call(updateRinkContract, { rinkId, edit });

    expect(await readData(COLLECTIONS.rinks, rinkId)).toMatchObject({
      name: 'Cedar Arena',
      status: 'active',
    });
  });
});

describe('photos', () => {
  async function setPhotoUrls(photoUrls: string[]): Promise<void> {
    await db.collection(COLLECTIONS.rinks).doc(rinkId).update({ photoUrls });
  }

  async function readPhotoUrls(): Promise<string[]> {
    return (await readData(COLLECTIONS.rinks, rinkId))?.photoUrls;
  }

  async function addPhoto(): Promise<string> {
    await client.call(addRinkPhotoContract, { rinkId, photoBase64: TEST_JPEG_BASE64 });
    return String((await readPhotoUrls()).at(-1));
  }

  it('serves an added photo', async () => {
    const photoUrl = await addPhoto();

    expect(await readVisiblePhoto(db, photoUrl, 'full')).not.toBeNull();
  });

  it('stores one photo for two overlapping uploads of it', async () => {
    const request = { rinkId, photoBase64: TEST_JPEG_BASE64 };

    await Promise.all([1, 2].map(() => addRinkPhoto(createTestContext(), client.user, request)));

    expect(await readPhotoUrls()).toHaveLength(1);
  });

  it('accepts a photo again after its manager removed it', async () => {
    const photoUrl = await addPhoto();
    await client.call(removeRinkPhotoContract, { rinkId, photoUrl });

    await addPhoto();

    expect(await readPhotoUrls()).toEqual([photoUrl]);
  });

  it('refuses a photo that a moderator has hidden', async () => {
    const id = getPhotoId(await addPhoto());
    await hideContent(createTestContext(), await createTestModerator(), { kind: 'photo', id });

    await expect(addPhoto()).rejects.toMatchObject({ details: { errorCode: 'photo_hidden' } });
  });

  it('keeps serving a photo when another rink removes its copy of the same file', async () => {
    const photoUrl = await addPhoto();
    rinkId = (await createTestRink()).id;
    client = await createSignedInClient(await createTestManager(rinkId));

    await client.call(removeRinkPhotoContract, { rinkId, photoUrl: await addPhoto() });

    expect(await readVisiblePhoto(db, photoUrl, 'full')).not.toBeNull();
  });

  it('refuses an eleventh photo', async () => {
    await setPhotoUrls(Array.from({ length: 10 }, (_, index) => `photo/${index}`));

    await expect(addPhoto()).rejects.toMatchObject({ details: { errorCode: 'too_many_photos' } });
  });

  it.each([
    ['photo/c', 0, ['photo/c', 'photo/a', 'photo/b']],
    ['photo/a', 1, ['photo/b', 'photo/a', 'photo/c']],
    ['photo/a', 9, ['photo/b', 'photo/c', 'photo/a']],
  ])('moves %s to index %i', async (photoUrl, toIndex, expectedUrls) => {
    await setPhotoUrls(['photo/a', 'photo/b', 'photo/c']);

    await client.call(moveRinkPhotoContract, { rinkId, photoUrl, toIndex });

    expect(await readPhotoUrls()).toEqual(expectedUrls);
  });

  it('refuses to move a photo that the rink does not list', async () => {
    const move = client.call(moveRinkPhotoContract, {
      rinkId,
      photoUrl: 'photo/other',
      toIndex: 0,
    });

    await expect(move).rejects.toMatchObject({ details: { errorCode: 'content_not_found' } });
  });

  it('stops serving a removed photo', async () => {
    const photoUrl = await addPhoto();

    await client.call(removeRinkPhotoContract, { rinkId, photoUrl });

    expect(await readVisiblePhoto(db, photoUrl, 'full')).toBeNull();
  });

  it('does not delete a photo that the rink does not list', async () => {
    const photoUrl = await addPhoto();
    await setPhotoUrls([]);

    await client.call(removeRinkPhotoContract, { rinkId, photoUrl });

    expect(await readVisiblePhoto(db, photoUrl, 'full')).not.toBeNull();
  });
});

describe('replies', () => {
  async function createReview(overrides: Partial<Review>): Promise<string> {
    const review = await createTestReview({ rinkId, ...overrides });
    return review.id;
  }

  function saveReply(reviewId: string, text = 'Thanks for coming.'): Promise<null> {
    return client.call(saveReplyContract, { rinkId, reviewId, text });
  }

  it('notifies the author once, even when the reply is edited', async () => {
    const author = await createTestUser();
    const reviewId = await createReview({ userId: author.id });

    await saveReply(reviewId);
    await saveReply(reviewId, 'Thanks for coming. The showers are fixed.');

    expect(await readInbox(author.id)).toMatchObject([
      { kind: 'review_reply', title: 'Cedar Park Rink', body: 'The rink replied to your review.' },
    ]);
  });

  it("accepts a reply to a former member's review", async () => {
    const reviewId = await createReview({ userId: null, authorName: null });

    await saveReply(reviewId);

    expect(await readData(COLLECTIONS.reviews, reviewId)).toMatchObject({
      managerReply: 'Thanks for coming.',
    });
  });

  it.each<[string, Partial<Review>]>([
    ["another rink's review", { rinkId: 'other-rink' }],
    ['a hidden review', { status: 'hidden' }],
  ])('refuses a reply to %s', async (_, overrides) => {
    const reviewId = await createReview(overrides);

    await expect(saveReply(reviewId)).rejects.toMatchObject({
      details: { errorCode: 'content_not_found' },
    });
  });

  it("refuses to remove another rink's reply", async () => {
    const reviewId = await createReview({
      rinkId: 'other-rink',
      managerReply: 'Thanks.',
      replyAt: 1,
    });

    const removal = client.call(removeReplyContract, { rinkId, reviewId });

    await expect(removal).rejects.toMatchObject({ details: { errorCode: 'content_not_found' } });
  });
});
