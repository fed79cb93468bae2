import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { hideContent, restoreContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { deleteModerationData } from '@fresh-sheet/functions/moderation/deleteModerationData';
import { findUsers } from '@fresh-sheet/functions/moderation/findUsers';
import { flagContent } from '@fresh-sheet/functions/moderation/flagSubmission';
import { reinstateUser, suspendUser } from '@fresh-sheet/functions/moderation/userSuspension';
import { storeListing, storeNote, storeOpening, storeReview } from '../support/moderatedContent';
import {
  context,
  findStored,
  moderator,
  readStored,
  storeUser,
} from '../support/moderationScenario';
import { createTestBlock } from '../support/testNotifications';

let user: User;
let listing: ContentTarget;

beforeEach(async () => {
  user = await storeUser({ displayName: 'Rick Dalton' });
  listing = await storeListing(user);
});

describe('suspension', () => {
  let opening: ContentTarget;

  async function readAccountState() {
    return {
      userStatus: (await readStored(COLLECTIONS.users, user.id))?.status,
      listingStatus: (await readStored(COLLECTIONS.freeAgents, listing.id))?.status,
      isOpeningHidden: (await readStored(COLLECTIONS.benchOpenings, opening.id))?.isHidden,
    };
  }

  beforeEach(async () => {
    opening = await storeOpening(user);
    await suspendUser(context, moderator, { userId: user.id, reason: 'Harassment.' });
  });

  it("takes the user's listing and openings off the board", async () => {
    expect(await readAccountState()).toEqual({
      userStatus: 'suspended',
      listingStatus: 'hidden',
      isOpeningHidden: true,
    });
  });

  it('is undone by reinstatement', async () => {
    await reinstateUser(context, moderator, { userId: user.id });

    expect(await readAccountState()).toEqual({
      userStatus: 'active',
      listingStatus: 'visible',
      isOpeningHidden: false,
    });
  });

  it('ends without restoring what a moderator also hid', async () => {
    await hideContent(context, moderator, opening);

    await reinstateUser(context, moderator, { userId: user.id });

    expect(await readAccountState()).toMatchObject({
      listingStatus: 'visible',
      isOpeningHidden: true,
    });
  });

  it('prevents the listing from being restored', async () => {
    await expect(restoreContent(context, moderator, listing)).rejects.toMatchObject({
      details: { errorCode: 'author_suspended' },
    });
  });
});

it('refuses a moderator who suspends themselves', async () => {
  const suspension = suspendUser(context, user, { userId: user.id, reason: 'A mistake.' });

  await expect(suspension).rejects.toMatchObject({ details: { errorCode: 'cannot_suspend_self' } });
});

it('does not reinstate an account that is being deleted', async () => {
  const { id: userId } = await storeUser({ status: 'deleting' });

  await expect(reinstateUser(context, moderator, { userId })).rejects.toMatchObject({
    details: { errorCode: 'already_handled' },
  });
});

it('finds a user by the start of their name in lower case', async () => {
  const { id } = await storeUser({ displayName: 'Émile Roy-Gagnon' });

  expect(await findUsers(context, moderator, { text: 'émile roy-g' })).toEqual({ userIds: [id] });
});

describe('deleteModerationData', () => {
  let ownReview: ContentTarget;
  let otherReview: ContentTarget;

  beforeEach(async () => {
    const otherUser = await storeUser();
    const note = await storeNote(user, otherUser, 'Stay off our ice.');
    ownReview = await storeReview({ userId: user.id });
    otherReview = await storeReview();
    for (const target of [listing, note, ownReview]) {
      await flagContent(context, otherUser, { target, reason: 'abusive' });
    }
    await flagContent(context, user, { target: otherReview, reason: 'spam' });
    await hideContent(context, moderator, listing);
    await hideContent(context, user, await storeReview());
    await createTestBlock(user.id, otherUser.id, context.db);
    await createTestBlock(otherUser.id, user.id, context.db);
  });

  it('leaves the uid in no flag, block, hidden copy or audit entry', async () => {
    await deleteModerationData(context, user.id, { shouldDeleteContributions: false });

    const { contentFlags, userBlocks, hiddenContent, auditLog } = COLLECTIONS;
    for (const collectionId of [contentFlags, userBlocks, hiddenContent, auditLog]) {
      const { docs } = await context.db.collection(collectionId).get();
      const entries = docs.map((document) => [document.id, document.data()]);
      expect(JSON.stringify(entries)).not.toContain(user.id);
    }
  });

  it('keeps the flags that the user raised', async () => {
    await deleteModerationData(context, user.id, { shouldDeleteContributions: false });

    expect(await findStored(COLLECTIONS.contentFlags, 'content.id', otherReview.id)).toHaveLength(
      1,
    );
  });

  it('keeps the flags on a review that stays public', async () => {
    await deleteModerationData(context, user.id, { shouldDeleteContributions: false });

    expect(await findStored(COLLECTIONS.contentFlags, 'content.id', ownReview.id)).toHaveLength(1);
  });

  it('deletes the copy of a review that is deleted with the account', async () => {
    await deleteModerationData(context, user.id, { shouldDeleteContributions: true });

    expect(await findStored(COLLECTIONS.contentFlags, 'content.id', ownReview.id)).toEqual([]);
  });
});
