import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteReview } from '@fresh-sheet/functions/reviews/deleteReview';
import { markManagerReview } from '@fresh-sheet/functions/reviews/markManagerReview';
import { buildReview } from '../support/builders';
import { createSubmissionScenario, type SubmissionScenario } from '../support/submissionScenario';

let scenario: SubmissionScenario;

beforeEach(async () => {
  scenario = await createSubmissionScenario();
});

function readReviews() {
  return scenario.readAll(COLLECTIONS.reviews);
}

it('edits the existing review on a second submission', async () => {
  await scenario.sendReview({ submissionId: 'first', stars: 2 });

  await scenario.sendReview({ stars: 5 });

  expect(await readReviews()).toMatchObject([{ id: 'first', stars: 5 }]);
});

it('rewards only the first submission', async () => {
  await scenario.sendReview({ submissionId: 'first', stars: 2 });

  await scenario.sendReview({ stars: 5 });

  expect(await scenario.readPoints()).toBe(3);
});

it('stores one review for simultaneous submissions', async () => {
  await Promise.allSettled([scenario.sendReview(), scenario.sendReview()]);

  expect(await readReviews()).toHaveLength(1);
});

it('ignores a resend of the first version after an edit', async () => {
  await scenario.sendReview({ submissionId: 'first', stars: 2 });
  await scenario.sendReview({ stars: 5 });

  await scenario.sendReview({ submissionId: 'first', stars: 2 });

  expect(await readReviews()).toMatchObject([{ stars: 5 }]);
});

it('nets one reward for deleting and posting again', async () => {
  await scenario.sendReview();

  await deleteReview(scenario.context, scenario.user, { rinkId: scenario.rink.id });
  await scenario.sendReview({ submissionId: 'second' });

  expect(await readReviews()).toMatchObject([{ id: 'second' }]);
  expect(await scenario.readPoints()).toBe(3);
});

it('refuses a visit date that is still tomorrow at the rink', async () => {
  scenario.context.clock.set(Date.parse('2027-01-09T03:00:00Z'));

  await expect(scenario.sendReview({ visitedOn: '2027-01-09' })).rejects.toMatchObject({
    details: { errorCode: 'visit_date_in_future' },
  });
});

it("refuses a review by the rink's manager", async () => {
  await scenario.assignManager(scenario.user.id);

  await expect(scenario.sendReview()).rejects.toMatchObject({
    details: { errorCode: 'manager_cannot_review' },
  });
});

it('refuses to edit a hidden review', async () => {
  const { user, rink } = scenario;
  const review = buildReview({ userId: user.id, rinkId: rink.id, status: 'hidden' });
  await scenario.storeDocuments(COLLECTIONS.reviews, review);

  await expect(scenario.sendReview()).rejects.toMatchObject({
    details: { errorCode: 'review_hidden' },
  });
});

it("moves isByManager to the new manager's review when a rink is transferred", async () => {
  const { context, user, otherUser, rink } = scenario;
  await scenario.storeDocuments(
    COLLECTIONS.reviews,
    buildReview({ id: 'former', userId: user.id, rinkId: rink.id, isByManager: true }),
    buildReview({ id: 'new', userId: otherUser.id, rinkId: rink.id }),
  );
  await scenario.assignManager(otherUser.id);

  await markManagerReview(context.db, rink.id);

  expect(await readReviews()).toMatchObject([
    { id: 'former', isByManager: false },
    { id: 'new', isByManager: true },
  ]);
});
