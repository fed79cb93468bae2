import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { screen, waitFor } from '@testing-library/react-native';
import { findData } from '../support/adminClient';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestReport, createTestReview } from '../support/testContributions';
import { createTestBlock } from '../support/testNotifications';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;
let rinkId: string;

function readOwnFlags() {
  return findData(COLLECTIONS.contentFlags, 'reporterId', user.id);
}

async function openReviewMenu(viewer?: TestUser) {
  await createTestReview({
    rinkId,
    userId: (await createTestUser()).id,
    authorName: 'Rick Dalton',
    body: 'The staff are clowns.',
    managerReply: 'Go skate elsewhere.',
    replyAt: Date.now(),
  });
  const app = await renderApp({ user: viewer, path: buildAppPath('reviews', rinkId) });
  await pressButton('More options: Review by Rick Dalton');
  return app;
}

async function sendFlag() {
  await pressByRole('radio', 'Abusive or offensive');
  await pressButton('Send flag');
}

beforeEach(async () => {
  user = await createTestUser();
  rinkId = (await createTestRink()).id;
});

it.each([
  ['Flag review', 'The staff are clowns.'],
  ['Flag reply', 'Go skate elsewhere.'],
])('"%s" sends moderators the text and the reason', async (actionLabel, expectedText) => {
  await openReviewMenu(user);

  await pressButton(actionLabel);
  await sendFlag();

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(await readOwnFlags()).toMatchObject([
    { reason: 'abusive', content: { text: expectedText } },
  ]);
});

it('offers a manager no flag for their own reply', async () => {
  await openReviewMenu(await createTestManager(rinkId));

  await screen.findByRole('button', { name: 'Flag review' });
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Flag reply' })).not.toBeOnTheScreen(),
  );
});

it('keeps the chosen reason when a flag cannot be sent', async () => {
  const app = await openReviewMenu(user);
  await pressButton('Flag review');
  await app.setNetwork('dead');

  await sendFlag();

  await screen.findByText(/We couldn't reach Fresh Sheet/);
  expect(screen.getByRole('radio', { name: 'Abusive or offensive' })).toBeChecked();
});

it('asks a guest to sign in before flagging', async () => {
  await openReviewMenu();

  await pressButton('Flag review');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it("removes a blocked user's review from the list", async () => {
  await openReviewMenu(user);

  await pressButton('Block Rick Dalton');

  await waitFor(() => expect(screen.queryByText('The staff are clowns.')).not.toBeOnTheScreen());
});

it('says so when the latest report is by a blocked user', async () => {
  await createTestReport({ rinkId, userId: 'blocked-reporter' });
  await createTestBlock(user.id, 'blocked-reporter');

  await renderApp({ user, path: buildAppPath('rink', rinkId) });

  expect(await screen.findByText('It was filed by someone you blocked.')).toBeOnTheScreen();
});

it('unblocks a user from Blocked users', async () => {
  await createTestBlock(user.id, 'blocked-user');
  await renderApp({ user, path: 'settings/blocked-users' });

  await pressButton('Unblock Blocked Skater');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('reports a problem with a rink', async () => {
  await renderApp({ user, path: buildAppPath('rink', rinkId) });
  await pressButton(/^Report a problem/);

  await pressByRole('radio', /^Wrong details/);
  await fillField('What should it say?', 'It closes at 9 on Sundays.');
  await pressButton('Send to moderators');

  await screen.findByText('Thanks. A moderator will check this listing.');
  expect(await readOwnFlags()).toMatchObject([
    { reason: 'wrong_details', details: 'It closes at 9 on Sundays.' },
  ]);
});
