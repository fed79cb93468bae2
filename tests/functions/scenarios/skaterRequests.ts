import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { createSignUpTicket } from '@fresh-sheet/functions/accounts/signUpTicket';
import { buildReport, buildReview, createUniqueId, TORONTO } from '../../support/builders';
import { createUniqueEmail, getLastSentCode } from '../../support/emailCodes';
import { buildReportRequest, buildReviewRequest } from '../../support/submissionRequests';
import { TEST_JPEG_BASE64 } from '../../support/testFiles';
import { createTestDevice } from '../../support/testNotifications';
import type { CallableScenario, RequestFactories } from './callableScenario';

function buildClaimRequest({ caller, peer }: CallableScenario): object {
  return { rinkId: peer.rink.id, roleStatement: 'General manager', businessEmail: caller.email };
}

export const SKATER_REQUESTS: RequestFactories = {
  getServerTime: () => ({}),
  requestSignInCode: ({ caller }) => ({ email: caller.email }),
  verifySignInCode: async ({ server, caller }) => {
    await server.call(caller, 'requestSignInCode', { email: caller.email });
    return {
      email: caller.email,
      code: getLastSentCode(server.context),
      clientNonce: randomUUID(),
    };
  },
  signUp: ({ server }) => ({
    signUpTicket: createSignUpTicket(server.context, createUniqueEmail()),
    displayName: 'New Skater',
    referralCode: null,
    hasAcceptedTerms: true,
  }),
  updateDisplayName: ({ caller }) => ({ displayName: `${caller.user.displayName} Jr.` }),
  deleteAccount: () => ({ shouldDeleteContributions: false }),
  registerDevice: () => ({ platform: 'ios', token: createUniqueId('token'), isSandbox: true }),
  unregisterDevice: async ({ server, caller }) => ({
    token: await createTestDevice(caller.user, server.context),
    userId: caller.user.id,
  }),
  recordRinkEvent: ({ peer }) => ({ rinkId: peer.rink.id, kind: 'view', deviceId: randomUUID() }),
  geocodeAddress: () => ({ address: '12 Lake Ave', town: 'Toronto' }),
  addRink: () => ({
    rinkId: randomUUID(),
    name: 'Hillside Rink',
    address: '12 Lake Ave',
    ...TORONTO,
    surface: 'ice',
    setting: 'outdoor',
    access: 'public',
  }),
  startClaim: buildClaimRequest,
  verifyClaim: async (scenario) => {
    const { server, caller, peer } = scenario;
    await server.call(caller, 'startClaim', buildClaimRequest(scenario));
    return { rinkId: peer.rink.id, code: getLastSentCode(server.context) };
  },
  submitReport: ({ caller, peer }) =>
    buildReportRequest({
      expectedUid: caller.user.id,
      rinkId: peer.rink.id,
      subStatus: ['fresh'],
      note: 'Just flooded.',
      photoBase64: TEST_JPEG_BASE64,
    }),
  deleteReport: async ({ server, caller }) => {
    const report = buildReport({ rinkId: caller.rink.id, userId: caller.user.id });
    await server.storeDocument(COLLECTIONS.reports, report);
    return { reportId: report.id };
  },
  submitReview: ({ caller, peer }) =>
    buildReviewRequest({
      expectedUid: caller.user.id,
      rinkId: peer.rink.id,
      visitedOn: '2026-01-10',
    }),
  deleteReview: async ({ server, caller }) => {
    const review = buildReview({ rinkId: caller.rink.id, userId: caller.user.id });
    await server.storeDocument(COLLECTIONS.reviews, review);
    return { rinkId: review.rinkId };
  },
};
