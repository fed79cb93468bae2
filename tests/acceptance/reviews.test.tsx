import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { readData } from '../support/adminClient';
import { fillReviewForm } from '../support/appFlows';
import { pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestReview } from '../support/testContributions';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestUser } from '../support/testUsers';

const POSTED_MESSAGE = 'Your review for Cedar Park Rink is posted.';
const REVIEW_BODY = 'Fast ice and a warm lobby.';

let rink: Rink;
let path: string;

beforeEach(async () => {
  rink = await createTestRink();
  path = buildAppPath('reviews', rink.id);
});

function createReview(overrides: Partial<Review>): Promise<Review> {
  return createTestReview({ rinkId: rink.id, ...overrides });
}

it("shows a guest the average and the manager's reply", async () => {
  await createReview({ stars: 5, managerReply: 'Thanks for coming.', replyAt: Date.now() });
  await Promise.all([createReview({ stars: 4 }), createReview({ stars: 4 })]);

  await renderApp({ path });

  expect(await screen.findByRole('img', { name: '4.3 of 5 stars' })).toBeOnTheScreen();
  expect(screen.getByText('Thanks for coming.')).toBeOnTheScreen();
});

it('lists the reviews offline that were seen only on Rink detail', async () => {
  await createReview({ body: REVIEW_BODY });
  const app = await renderApp({ path: buildAppPath('rink', rink.id) });
  await screen.findByText(REVIEW_BODY);
  await app.setNetwork('offline');

  await app.openLink(path);

  await screen.findByText("We couldn't load more reviews");
  expect(screen.getByText(REVIEW_BODY)).toBeOnTheScreen();
});

it('queues a review offline and posts it on reconnect', async () => {
  const app = await renderApp({ user: await createTestUser(), path });
  await screen.findByText('No reviews yet');
  await app.setNetwork('offline');
  await fillReviewForm(REVIEW_BODY);
  await pressButton(/^Post review/);
  await screen.findByText('Pending');

  await app.setNetwork('online');

  expect(await screen.findByText('1 review')).toBeOnTheScreen();
  expect(screen.getAllByText(REVIEW_BODY)).toHaveLength(1);
});

it("opens the user's existing review for editing", async () => {
  const user = await createTestUser();
  const review = await createReview({ userId: user.id, stars: 2, body: REVIEW_BODY });
  await renderApp({ user, path });

  await pressButton('Edit your review');
  await pressByRole('radio', '5 stars');
  await pressButton('Save review');

  await screen.findByText(POSTED_MESSAGE);
  expect(await readData(COLLECTIONS.reviews, review.id)).toMatchObject({
    stars: 5,
    body: REVIEW_BODY,
  });
});

it('leads the author of a hidden review to the explanation instead of the form', async () => {
  const user = await createTestUser();
  await createReview({ userId: user.id, status: 'hidden' });
  await renderApp({ user, path });

  await pressButton('See your hidden review');

  expect(await screen.findByText(/^Hidden by a moderator/)).toBeOnTheScreen();
});

it('keeps a refused review so that its author can correct and post it', async () => {
  await renderApp({ user: await createTestUser(), path, now: Date.now() + 2 * DAY_MS });
  await fillReviewForm(REVIEW_BODY);
  await pressButton('I went today');
  await pressButton(/^Post review/);
  await screen.findByText("The visit date can't be in the future.");

  await pressButton('Edit your review');
  await pressButton('Remove date');
  await pressButton('Save review');

  await screen.findByText(POSTED_MESSAGE);
  expect(screen.getByText(REVIEW_BODY)).toBeOnTheScreen();
  expect(screen.queryByText('Not posted')).not.toBeOnTheScreen();
});

it("offers the rink's manager no review form", async () => {
  await renderApp({ user: await createTestManager(rink.id), path });
  await screen.findByText('No reviews yet');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Write a review' })).not.toBeOnTheScreen(),
  );
});
