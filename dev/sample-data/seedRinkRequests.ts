import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { RinkRequest } from '@fresh-sheet/domain/rinks/rinkRequest';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { addRink } from '@fresh-sheet/functions/rinks/addRink';
import { createPastContext } from './pastContext';
import { getCyclicItem, type Sample } from './sample';

const OUTDOOR_ICE = { surface: 'ice', setting: 'outdoor', access: 'public' } as const;

/** `addRink` ignores a repeat, so a decision made in the admin view survives a restart. */
async function addPendingRinks(
  context: ServerContext,
  { users, members, rinks }: Sample,
): Promise<void> {
  await addRink(createPastContext(context, 3), users.skater, {
    ...OUTDOOR_ICE,
    rinkId: 'sample-pending-alder-green',
    name: 'Alder Green Natural Rink',
    address: '48 Alder Green Crescent',
    lat: 43.6889,
    lng: -79.3412,
  });
  await addRink(createPastContext(context, 30), getCyclicItem(members.minneapolis, 2), {
    ...OUTDOOR_ICE,
    rinkId: 'sample-pending-heron-marsh',
    name: 'Heron Marsh Pond Rink',
    address: 'Heron Marsh Park',
    lat: 44.9312,
    lng: -93.2471,
  });
  // A near duplicate, about 30 m from a listed rink.
  await addRink(createPastContext(context, 9), getCyclicItem(members.toronto, 7), {
    ...OUTDOOR_ICE,
    setting: 'indoor',
    rinkId: 'sample-pending-maplegate',
    name: 'Maplegate Ice Arena',
    address: rinks.unclaimed.address ?? 'Maplegate Park',
    lat: rinks.unclaimed.lat + 0.0003,
    lng: rinks.unclaimed.lng,
  });
}

function listDecidedRequests({ users, rinks }: Sample, now: number): RinkRequest[] {
  return [
    {
      rinkId: rinks.sparse.id,
      rinkName: rinks.sparse.name,
      userId: users.skater.id,
      status: 'approved',
      rejectionReason: null,
      createdAt: now - 6 * DAY_MS,
      decidedAt: now - 5 * DAY_MS,
    },
    {
      rinkId: 'sample-rejected-backyard',
      rinkName: "Uncle Ray's Backyard Rink",
      userId: users.skater.id,
      status: 'rejected',
      rejectionReason: "It looks great, but we don't list rinks at private homes.",
      createdAt: now - 20 * DAY_MS,
      decidedAt: now - 19 * DAY_MS,
    },
  ];
}

export async function seedRinkRequests(
  context: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  await addPendingRinks(context, sample);
  for (const request of listDecidedRequests(sample, now)) {
    await context.db.collection(COLLECTIONS.rinkRequests).doc(request.rinkId).set(request);
  }
}
