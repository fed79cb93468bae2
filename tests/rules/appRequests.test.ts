// These tests run the app's own code. They also show each of its queries to the index check.

import { DEFAULT_BOARD_FILTERS } from '@fresh-sheet/domain/free-agency/boardFilters';
import { getCellId } from '@fresh-sheet/domain/free-agency/grid';
import { MAX_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { listOpeningCellIds } from '@fresh-sheet/domain/openings/openingCells';
import { saveOpening } from '@fresh-sheet/functions/openings/saveOpening';
import { submitReport } from '@fresh-sheet/functions/reports/submitReport';
import { submitReview } from '@fresh-sheet/functions/reviews/submitReview';
import { rebuildSummaries } from '@fresh-sheet/functions/summaries/rebuildSummaries';
import { createBlocksSource } from '@/lib/api/blocks';
import { createClaimsSource } from '@/lib/api/claims';
import { createFavoritesSource } from '@/lib/api/favorites';
import { saveListing } from '@/lib/api/listings';
import type { LiveSource } from '@/lib/api/liveSource';
import { createMetricsSource, createReviewInboxSource } from '@/lib/api/managerDashboard';
import { createManagerRolesSource } from '@/lib/api/managers';
import {
  createConversationSource,
  createConversationsSource,
  createNotesSource,
} from '@/lib/api/notes';
import {
  createInboxSource,
  createUnreadEntriesSource,
  createUnreadNoteEntriesSource,
} from '@/lib/api/notifications';
import {
  createOpeningOffersSource,
  createSentOffersSource,
  createUnansweredOffersSource,
} from '@/lib/api/offers';
import {
  createMyOpeningsSource,
  createNearbyOpeningsSource,
  createRinkOpeningsSource,
} from '@/lib/api/openings';
import { fetchPlayerPage } from '@/lib/api/players';
import { createRinkReportsSource, createUserReportsSource } from '@/lib/api/reports';
import {
  createOwnReviewSource,
  createRinkReviewsSource,
  createUserReviewsSource,
} from '@/lib/api/reviews';
import { createBadgesSource, createReferralsSource } from '@/lib/api/rewards';
import { createRinkRequestsSource } from '@/lib/api/rinks';
import { findDocumentsContaining } from '../functions/scenarios/documentScan';
import { createAdminClient } from '../support/adminClient';
import { buildRink, buildUser, TORONTO } from '../support/builders';
import { recordIsolatedProjectId } from '../support/isolatedProjectLog';
import { buildListingFormValues, buildTown } from '../support/listingBuilders';
import { buildOpeningRequest } from '../support/openingBuilders';
import { createTestContext } from '../support/serverContext';
import { buildReportRequest, buildReviewRequest } from '../support/submissionRequests';
import { closeTestFirebase, openTestFirebase, signInWithUid } from '../support/testFirebase';
import { getRulesProjectId } from './support/projectIds';
import { createRulesEnvironment } from './support/rulesEnvironment';

const PAGE_SIZE = 20;
const MANAGED_RINK_ID = 'managed-rink';
const HOME = { lat: 43.681937, lng: -79.417263 };

const projectId = getRulesProjectId(__filename);
const db = createAdminClient(projectId);
const firebase = openTestFirebase({ projectId });
const user = buildUser({
  homeTown: { city: 'Toronto', region: 'ON' },
  homeLat: HOME.lat,
  homeLng: HOME.lng,
});
const rink = buildRink();

beforeAll(async () => {
  recordIsolatedProjectId(projectId);
  const environment = await createRulesEnvironment(projectId);
  await environment.clearFirestore();
  await db.doc(`users/${user.id}`).set(user);
  await db.doc(`rinks/${rink.id}`).set(rink);
  await db.doc(`managers/${MANAGED_RINK_ID}`).set({ userId: user.id });
  await signInWithUid(firebase, user.id);
});

afterAll(() => closeTestFirebase(firebase));

describe("the app's queries", () => {
  const uid = user.id;
  const openingCellIds = listOpeningCellIds(TORONTO, MAX_RADIUS_KM);

  it.each<[string, LiveSource<unknown[]>]>([
    ['badges', createBadgesSource(firebase, uid, 'other')],
    ['blocks', createBlocksSource(firebase, uid)],
    ['claims', createClaimsSource(firebase, uid)],
    ['conversations', createConversationsSource(firebase, uid, PAGE_SIZE)],
    ['one conversation', createConversationSource(firebase, uid, 'other')],
    ['notes', createNotesSource(firebase, uid, 'other', PAGE_SIZE)],
    ['favorites', createFavoritesSource(firebase, uid)],
    ['inbox entries', createInboxSource(firebase, uid, PAGE_SIZE)],
    ['unread inbox entries', createUnreadEntriesSource(firebase, uid)],
    ['unread note entries', createUnreadNoteEntriesSource(firebase, uid, 'other')],
    ['manager roles', createManagerRolesSource(firebase, uid)],
    ['metrics', createMetricsSource(firebase, uid, MANAGED_RINK_ID, '2027-01-09')],
    ['sent offers', createSentOffersSource(firebase, uid, PAGE_SIZE)],
    ['unanswered offers', createUnansweredOffersSource(firebase, uid)],
    ["an opening's offers", createOpeningOffersSource(firebase, uid, 'game', uid)],
    ["a player's own offer", createOpeningOffersSource(firebase, uid, 'game', 'other')],
    ['nearby openings', createNearbyOpeningsSource(firebase, uid, openingCellIds, PAGE_SIZE)],
    ["a rink's openings", createRinkOpeningsSource(firebase, uid, rink.id, PAGE_SIZE)],
    ["a user's openings", createMyOpeningsSource(firebase, uid, PAGE_SIZE)],
    ['referrals', createReferralsSource(firebase, uid, PAGE_SIZE)],
    ["a rink's reports", createRinkReportsSource(firebase, rink.id, PAGE_SIZE)],
    ["a user's reports", createUserReportsSource(firebase, uid, PAGE_SIZE)],
    ["a rink's reviews", createRinkReviewsSource(firebase, rink.id, PAGE_SIZE)],
    ["a user's reviews", createUserReviewsSource(firebase, uid, PAGE_SIZE)],
    ["a user's review of a rink", createOwnReviewSource(firebase, uid, rink.id)],
    ['answered reviews', createReviewInboxSource(firebase, rink.id, 'answered', PAGE_SIZE)],
    ['unanswered reviews', createReviewInboxSource(firebase, rink.id, 'unanswered', PAGE_SIZE)],
    ['rink requests', createRinkRequestsSource(firebase, uid)],
  ])('allows the query for %s', async (_, source) => {
    await expect(source.fetch()).resolves.toBeInstanceOf(Array);
  });

  describe.each([
    ['first', null],
    ['next', { cellId: getCellId(TORONTO), updatedAt: 0, id: 'other' }],
  ])('the %s page of players', (_, cursor) => {
    it.each([
      { position: null, skill: null },
      { position: null, skill: 'elite' },
      { position: 'goalie', skill: null },
      { position: 'goalie', skill: 'elite' },
    ] as const)('allows the query for position $position and skill $skill', async (choices) => {
      const filters = { ...DEFAULT_BOARD_FILTERS, ...choices };

      const page = fetchPlayerPage(
        firebase,
        { origin: TORONTO, filters, excludedUserIds: [] },
        cursor,
      );

      await expect(page).resolves.toHaveProperty('listings');
    });
  });
});

it('keeps a home coordinate out of everything that its owner publishes', async () => {
  const context = createTestContext({ db });
  const submission = { expectedUid: user.id, rinkId: rink.id };

  await saveListing(firebase, user, buildListingFormValues({ town: buildTown(HOME) }), true);
  await saveOpening(context, user, buildOpeningRequest({ rinkId: rink.id }));
  await submitReport(context, user, buildReportRequest(submission));
  await submitReview(context, user, buildReviewRequest(submission));
  await rebuildSummaries(db, context.clock.now());

  expect(await findDocumentsContaining(db, ['43.68', '79.41'])).toEqual([`users/${user.id}`]);
});
