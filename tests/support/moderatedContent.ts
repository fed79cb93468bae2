import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildConversations, buildNote } from '@fresh-sheet/domain/free-agency/note';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { buildReview, createUniqueId } from './builders';
import { context, storeDocument, storeRink } from './moderationScenario';
import { buildTestOpening } from './openingBuilders';
import { createTestListing } from './testListings';

// Each function stores one item in the moderation scenario's project and returns it as a target.

export async function storeReview(overrides: Partial<Review> = {}): Promise<ContentTarget> {
  const { id } = await storeDocument(COLLECTIONS.reviews, buildReview(overrides));
  return { kind: 'review', id };
}

export async function storeListing(owner: User): Promise<ContentTarget> {
  const { id } = await createTestListing(owner, {}, {}, context.db);
  return { kind: 'listing', id };
}

export async function storeOpening(poster: User): Promise<ContentTarget> {
  const rink = await storeRink();
  const opening = buildTestOpening({ userId: poster.id, rinkId: rink.id });
  await storeDocument(COLLECTIONS.benchOpenings, opening);
  return { kind: 'opening', id: opening.id };
}

export async function storeNote(
  sender: User,
  recipient: User,
  text: string,
): Promise<ContentTarget> {
  context.clock.advance(1);
  const fields = { id: createUniqueId('note'), senderId: sender.id, text };
  const note = buildNote({ ...fields, createdAt: context.clock.now() }, recipient.id);
  await storeDocument(COLLECTIONS.directMessages, note);
  for (const conversation of buildConversations(note, sender, recipient)) {
    await storeDocument(COLLECTIONS.conversations, conversation);
  }
  return { kind: 'note', id: note.id };
}
