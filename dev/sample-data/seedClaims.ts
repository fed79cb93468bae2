import type { User } from '@fresh-sheet/domain/accounts/user';
import { type Claim, getClaimId } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import { DAY_MS, HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { getCyclicItem, type Sample } from './sample';

function buildClaim(
  user: User,
  rink: Rink,
  fields: Pick<Claim, 'roleStatement' | 'createdAt'> & Partial<Claim>,
): Claim {
  return {
    id: getClaimId(rink.id, user.id),
    rinkId: rink.id,
    rinkName: rink.name,
    userId: user.id,
    businessEmail: `office@${rink.website ? getWebsiteHost(rink.website) : 'parks.example'}`,
    status: 'verified',
    isContested: false,
    decidedAt: null,
    rejectionReason: null,
    ...fields,
  };
}

function listClaims({ users, members, rinks }: Sample, now: number): Claim[] {
  return [
    buildClaim(users.manager, rinks.managed, {
      roleStatement: "I'm the arena's general manager. I set the ice schedule and the prices.",
      status: 'approved',
      createdAt: now - 75 * DAY_MS,
      decidedAt: now - 74 * DAY_MS,
    }),
    buildClaim(getCyclicItem(members.toronto, 3), rinks.unclaimed, {
      roleStatement: 'Facility supervisor since 2019. I look after bookings and public skating.',
      createdAt: now - 5 * HOUR_MS,
    }),
    buildClaim(getCyclicItem(members.minneapolis, 5), rinks.minneapolisIndoor, {
      roleStatement: 'I run the learn-to-skate program and want to post our class times.',
      businessEmail: 'skatecoach@mail.example',
      createdAt: now - 2 * DAY_MS,
    }),
    buildClaim(users.captain, rinks.managed, {
      roleStatement: 'Our league takes over the evening ice bookings here next month.',
      businessEmail: 'luc@lakeshore-league.example',
      isContested: true,
      createdAt: now - 26 * HOUR_MS,
    }),
    buildClaim(users.skater, rinks.outdoor, {
      roleStatement: "I'm one of the neighbors who flood and shovel this rink.",
      businessEmail: 'maya@mail.example',
      status: 'rejected',
      rejectionReason:
        'The city runs this rink. Ask the parks office to claim it, or to write to us on your behalf.',
      createdAt: now - 12 * DAY_MS,
      decidedAt: now - 11 * DAY_MS,
    }),
  ];
}

/** Creates only missing claims: resetting a decided one would contradict `managers`. */
export async function seedClaims(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  for (const claim of listClaims(sample, now)) {
    const reference = db.collection(COLLECTIONS.claims).doc(claim.id);
    if (!(await reference.get()).exists) await reference.create(claim);
  }
}
