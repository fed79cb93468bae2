import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getUserBlockId } from '@fresh-sheet/domain/moderation/userBlock';
import { getPhotoId } from '@fresh-sheet/domain/photos/photoUrl';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { requireActiveRink } from '@fresh-sheet/functions/core/authorization';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { hideContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { correctRink } from '@fresh-sheet/functions/moderation/correctRink';
import { flagContent, flagRink } from '@fresh-sheet/functions/moderation/flagSubmission';
import { hideRink } from '@fresh-sheet/functions/moderation/rinkVisibility';
import { suspendUser } from '@fresh-sheet/functions/moderation/userSuspension';
import { createPastContext } from './pastContext';
import { getCyclicItem, type Sample } from './sample';
import { buildSampleAbuse, type SampleAbuse } from './sampleAbuse';
import { seedUsers } from './seedUsers';

async function writeAbuse(
  context: ServerContext,
  { users }: Sample,
  abuse: SampleAbuse,
): Promise<void> {
  const { db, clock } = context;
  const offenders = [abuse.abusiveUser, abuse.spammer];
  await seedUsers(context, offenders);

  const batch = db.batch();
  for (const review of [abuse.abusiveReview, abuse.spamReview]) {
    batch.set(db.collection(COLLECTIONS.reviews).doc(review.id), review);
  }
  batch.set(db.collection(COLLECTIONS.directMessages).doc(abuse.abusiveNote.id), abuse.abusiveNote);
  for (const [index, { id, displayName }] of offenders.entries()) {
    batch.set(db.collection(COLLECTIONS.userBlocks).doc(getUserBlockId(users.skater.id, id)), {
      userId: users.skater.id,
      blockedUserId: id,
      blockedUserName: displayName,
      createdAt: new Date(clock.now() - (index + 1) * DAY_MS),
    });
  }
  await batch.commit();
}

async function submitFlags(
  context: ServerContext,
  { users, members, rinks }: Sample,
  { abusiveReview, abusiveNote }: SampleAbuse,
): Promise<void> {
  const reviewReasons = ['abusive', 'private_information', 'abusive'] as const;
  for (const [index, reason] of reviewReasons.entries()) {
    await flagContent(
      createPastContext(context, 8 - 3 * index),
      getCyclicItem(members.minneapolis, index),
      {
        target: { kind: 'review', id: abusiveReview.id },
        reason,
      },
    );
  }
  await flagContent(createPastContext(context, 26), users.skater, {
    target: { kind: 'note', id: abusiveNote.id },
    reason: 'abusive',
  });
  await flagRink(createPastContext(context, 6), users.goalie, {
    rinkId: rinks.unclaimed.id,
    reason: 'wrong_details',
    details: 'They close at 9 on Sundays now, and the pro shop is gone.',
  });
  const { photoUrls } = await requireActiveRink(context.db, rinks.managed.id);
  await flagContent(createPastContext(context, 1), users.captain, {
    target: { kind: 'photo', id: getPhotoId(getCyclicItem(photoUrls, 2)) },
    reason: 'misleading',
  });
}

async function runModeratorActions(
  context: ServerContext,
  { users: { moderator }, townRinks }: Sample,
  { spammer, spamReview }: SampleAbuse,
): Promise<void> {
  await hideRink(createPastContext(context, 140), moderator, {
    rinkId: getCyclicItem(townRinks, 900).id,
    reason: 'Demolished last spring. The parks office confirmed it.',
  });
  await hideContent(createPastContext(context, 91), moderator, {
    kind: 'review',
    id: spamReview.id,
  });
  await suspendUser(createPastContext(context, 90), moderator, {
    userId: spammer.id,
    reason: 'The account exists only to post ads.',
  });
  await correctRink(createPastContext(context, 20), moderator, {
    rinkId: getCyclicItem(townRinks, 901).id,
    edit: { address: '12 Fairground Road', website: 'https://fairground-rink.example' },
  });
}

/** Runs once per database, so that what is decided in the admin view survives a restart. */
export async function seedModeration(
  context: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  const abuse = buildSampleAbuse(sample, now);
  const storedSpammer = await context.db.collection(COLLECTIONS.users).doc(abuse.spammer.id).get();
  if (storedSpammer.exists) return;

  await writeAbuse(context, sample, abuse);
  await submitFlags(context, sample, abuse);
  await runModeratorActions(context, sample, abuse);
}
