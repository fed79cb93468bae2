import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { hideContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { closeFlags } from '@fresh-sheet/functions/moderation/flagResolution';
import { flagContent, flagRink } from '@fresh-sheet/functions/moderation/flagSubmission';
import { storeNote, storeReview } from '../support/moderatedContent';
import {
  context,
  findStored,
  moderator,
  readStored,
  storeRink,
  storeUser,
} from '../support/moderationScenario';

async function sendFlag(target: ContentTarget, reporter?: User) {
  return flagContent(context, reporter ?? (await storeUser()), { target, reason: 'abusive' });
}

function findFlags({ id }: { id: string }) {
  return findStored(COLLECTIONS.contentFlags, 'content.id', id);
}

it('keeps the flagged text after its author edits it', async () => {
  const review = await storeReview({ body: 'The staff are clowns.' });
  await sendFlag(review);

  await storeReview({ id: review.id, body: 'The staff are lovely.' });

  expect(await findFlags(review)).toMatchObject([{ content: { text: 'The staff are clowns.' } }]);
});

it('ignores a resent flag', async () => {
  const review = await storeReview();
  const reporter = await storeUser();

  await sendFlag(review, reporter);
  await sendFlag(review, reporter);

  expect(await findFlags(review)).toHaveLength(1);
});

it('refuses a reporter whose account deletion began after the request arrived', async () => {
  const flagging = sendFlag(await storeReview(), await storeUser({ status: 'deleting' }));

  await expect(flagging).rejects.toMatchObject({ details: { errorCode: 'account_deleted' } });
});

it('copies a note that its recipient flags', async () => {
  const [sender, recipient] = [await storeUser(), await storeUser()];
  const note = await storeNote(sender, recipient, 'Stay off our ice.');

  await sendFlag(note, recipient);

  expect(await findFlags(note)).toMatchObject([
    { content: { authorId: sender.id, text: 'Stay off our ice.' } },
  ]);
});

it('refuses a flag on a note from a third party', async () => {
  const note = await storeNote(await storeUser(), await storeUser(), 'See you at nine.');

  await expect(sendFlag(note)).rejects.toMatchObject({
    details: { errorCode: 'content_not_found' },
  });
});

it.each(['report', 'review', 'reply', 'photo', 'listing', 'opening', 'note'] as const)(
  'refuses a flag on a missing %s',
  async (kind) => {
    await expect(sendFlag({ kind, id: 'missing' })).rejects.toMatchObject({
      details: { errorCode: 'content_not_found' },
    });
  },
);

it('refuses the 31st flag of a day', async () => {
  const problem = { rinkId: (await storeRink()).id, reason: 'wrong_details' } as const;
  const reporter = await storeUser();
  for (let index = 0; index < 30; index++) {
    await flagRink(context, reporter, { ...problem, details: `Correction ${index}` });
  }

  const extraFlag = flagRink(context, reporter, { ...problem, details: 'One more' });

  await expect(extraFlag).rejects.toMatchObject({ details: { errorCode: 'rate_limited' } });
});

it('closes every flag on content that is hidden', async () => {
  const review = await storeReview();
  await sendFlag(review);
  await sendFlag(review);

  await hideContent(context, moderator, review);

  expect(await findFlags(review)).toEqual([]);
});

it('leaves content visible when its flags are dismissed', async () => {
  const review = await storeReview();
  await sendFlag(review);

  await closeFlags(context, moderator, review);

  expect(await findFlags(review)).toEqual([]);
  expect(await readStored(COLLECTIONS.reviews, review.id)).toMatchObject({ status: 'visible' });
});
