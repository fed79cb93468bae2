import { buildNewUser, type User } from '@fresh-sheet/domain/accounts/user';
import { buildNote, type Note } from '@fresh-sheet/domain/free-agency/note';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS, HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { Sample } from './sample';

export const OFFENDER_IDS = { abusive: 'sample-abusive-user', spammer: 'sample-spammer' };

/** Two accounts that break the rules, and what they posted. */
export interface SampleAbuse {
  abusiveUser: User;
  spammer: User;
  abusiveReview: Review;
  spamReview: Review;
  abusiveNote: Note;
}

function buildReview(
  author: User,
  rink: Rink,
  fields: Pick<Review, 'stars' | 'body' | 'createdAt'>,
): Review {
  return {
    id: `${author.id}-review`,
    rinkId: rink.id,
    rinkName: rink.name,
    userId: author.id,
    authorName: author.displayName,
    ...fields,
    visitedOn: null,
    managerReply: null,
    replyAt: null,
    isByManager: false,
    status: 'visible',
    updatedAt: fields.createdAt,
  };
}

export function buildSampleAbuse({ rinks, users }: Sample, now: number): SampleAbuse {
  const abusiveUser = buildNewUser(
    {
      id: OFFENDER_IDS.abusive,
      displayName: 'Rick Dalton',
      referralCode: 'RICK77',
      referredBy: null,
    },
    now - 40 * DAY_MS,
  );
  const spammer = buildNewUser(
    {
      id: OFFENDER_IDS.spammer,
      displayName: 'Discount Skates and Sticks Factory Outlet Online',
      referralCode: 'DEAL22',
      referredBy: null,
    },
    now - 4 * DAY_MS,
  );

  return {
    abusiveUser: { ...abusiveUser, reviewCount: 1 },
    spammer: { ...spammer, reviewCount: 1 },
    abusiveReview: buildReview(abusiveUser, rinks.minneapolisIndoor, {
      stars: 1,
      body: 'The kid at the front desk is a useless clown and should be fired. His name is Tyler and he lives over the bakery on 4th if you want to tell him yourself.',
      createdAt: now - 9 * HOUR_MS,
    }),
    spamReview: buildReview(spammer, rinks.managed, {
      stars: 5,
      body: 'PRO SKATES 80% OFF, today only!!! Order now at cheap-skates.example',
      createdAt: now - 4 * DAY_MS,
    }),
    abusiveNote: buildNote(
      {
        id: 'sample-abusive-note',
        senderId: abusiveUser.id,
        text: "Saw you play on Tuesday. You're an embarrassment. Don't show up at our rink again.",
        createdAt: now - 27 * HOUR_MS,
      },
      users.skater.id,
    ),
  };
}
