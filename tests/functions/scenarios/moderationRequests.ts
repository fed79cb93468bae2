import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { buildReport, buildRink } from '../../support/builders';
import { createPendingRink, createVerifiedClaim } from '../../support/testModeration';
import type { CallableScenario, RequestFactories } from './callableScenario';
import { RINK_EDIT } from './managerRequests';

const REASON = 'It breaks the terms.';

async function storePeerReport({ server, caller, peer }: CallableScenario): Promise<ContentTarget> {
  const { id: userId, displayName: authorName } = peer.user;
  const report = buildReport({ rinkId: caller.rink.id, userId, authorName });
  await server.storeDocument(COLLECTIONS.reports, report);
  return { kind: 'report', id: report.id };
}

async function storeRink({ server }: CallableScenario, status: Rink['status']): Promise<object> {
  const rink = await server.storeDocument(COLLECTIONS.rinks, buildRink({ status }));
  return { rinkId: rink.id };
}

async function storePeerClaim({ server, peer }: CallableScenario): Promise<object> {
  const rink = await server.storeDocument(COLLECTIONS.rinks, buildRink());
  await createVerifiedClaim(rink, peer.user, server.context.db);
  return { rinkId: rink.id, userId: peer.user.id };
}

async function storePendingRink({ server, peer }: CallableScenario): Promise<object> {
  const rink = await createPendingRink(peer.user, {}, server.context.db);
  return { rinkId: rink.id };
}

export const MODERATION_REQUESTS: RequestFactories = {
  flagContent: async (scenario) => ({ target: await storePeerReport(scenario), reason: 'spam' }),
  flagRink: ({ peer }) => ({
    rinkId: peer.rink.id,
    reason: 'wrong_details',
    details: 'It is outdoor.',
  }),
  closeFlags: async (scenario) => {
    const target = await storePeerReport(scenario);
    await scenario.server.call(scenario.caller, 'flagContent', { target, reason: 'spam' });
    return target;
  },
  hideContent: storePeerReport,
  restoreContent: async (scenario) => {
    const target = await storePeerReport(scenario);
    await scenario.server.call(scenario.caller, 'hideContent', target);
    return target;
  },
  getHiddenPhoto: () => ({ photoUrl: 'photo/cover' }),
  approveClaim: async (scenario) => ({
    ...(await storePeerClaim(scenario)),
    expectedManagerId: null,
  }),
  rejectClaim: async (scenario) => ({ ...(await storePeerClaim(scenario)), reason: REASON }),
  removeManager: async (scenario) => {
    const claim = await storePeerClaim(scenario);
    await scenario.server.call(scenario.caller, 'approveClaim', {
      ...claim,
      expectedManagerId: null,
    });
    return { ...claim, reason: REASON };
  },
  approveRink: storePendingRink,
  rejectRink: async (scenario) => ({ ...(await storePendingRink(scenario)), reason: REASON }),
  correctRink: ({ peer }) => ({ rinkId: peer.rink.id, edit: RINK_EDIT }),
  hideRink: async (scenario) => ({ ...(await storeRink(scenario, 'active')), reason: REASON }),
  restoreRink: (scenario) => storeRink(scenario, 'hidden'),
  findUsers: ({ peer }) => ({ text: peer.user.displayName }),
  suspendUser: ({ peer }) => ({
    userId: peer.user.id,
    reason: `${peer.user.displayName} posts spam.`,
  }),
  reinstateUser: async ({ server, peer }) => {
    await server.context.db
      .collection(COLLECTIONS.users)
      .doc(peer.user.id)
      .update({ status: 'suspended' });
    return { userId: peer.user.id };
  },
};
