// The product's twelve acceptance checks, in order. Each follows one user story step by step.
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { expireOpenings } from '@fresh-sheet/functions/openings/expireOpenings';
import { screen, waitFor } from '@testing-library/react-native';
import { findData, readData } from '../support/adminClient';
import {
  fileReport,
  fillOpeningForm,
  fillReviewForm,
  requestClaimCode,
  requestSignInCode,
  startReport,
} from '../support/appFlows';
import { createUniqueEmail, createWrongCode } from '../support/emailCodes';
import { readPushes } from '../support/inbox';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressByRole,
  selectSegment,
  setSwitch,
} from '../support/interactions';
import { listMarkerLabels, waitForPin } from '../support/mapQueries';
import { renderApp } from '../support/renderApp';
import { createTestContext } from '../support/serverContext';
import { createTestReport, createTestReview } from '../support/testContributions';
import { createTestFavorite } from '../support/testFavorites';
import { createTestListing } from '../support/testListings';
import { createTestDevice } from '../support/testNotifications';
import { createListedRink, createTestRink, reserveLocation } from '../support/testRinks';
import { createTestManager, createTestUser } from '../support/testUsers';

const REPORT_POSTED_MESSAGE = 'Your report for Cedar Park Rink is posted.';

it('check 1: a new guest sees nearby active rinks as a cluster, and opens one', async () => {
  const location = await reserveLocation();
  await createTestRink({ ...location, status: 'hidden' });
  await createTestRink({ ...location, status: 'pending' });
  await createTestRink({ ...location, lat: location.lat + 0.002 });
  const rink = await createListedRink({ ...location, name: 'Basalt Arena' });
  await renderApp({ location, locationPermission: 'undetermined' });

  await screen.findByRole('button', { name: /^Cluster/ });
  expect(listMarkerLabels()).toEqual(['Cluster of 2 rinks']);

  await pressButton('Cluster of 2 rinks');
  await pressButton(`Pin ${rink.id}`);
  expect(await screen.findByRole('heading', { name: 'Basalt Arena' })).toBeVisible();
});

it('check 2: the filters outdoor and roller leave only such rinks, and count 2', async () => {
  const location = await reserveLocation();
  await createTestRink({ ...location, setting: 'indoor', surface: 'ice' });
  await createTestRink({ ...location, setting: 'indoor', surface: 'roller' });
  await createTestRink({ ...location, setting: 'outdoor', surface: 'ice' });
  const court = await createListedRink({ ...location, setting: 'outdoor', surface: 'roller' });
  await renderApp({ location });
  await screen.findByRole('button', { name: 'Cluster of 4 rinks' });

  await pressByRole('checkbox', 'Outdoor');
  await pressByRole('checkbox', 'Roller');

  expect(listMarkerLabels()).toEqual([`Pin ${court.id}`]);
  expect(screen.getByRole('button', { name: 'Filters · 2' })).toBeVisible();
});

it('check 3: the heart opens sign-in for a guest, and then favorites the rink', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  await renderApp({ path: buildAppPath('rink', rink.id) });

  await pressButton('Add Cedar Park Rink to favorites');
  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();

  await fillField('6-digit code', await requestSignInCode(user.email));
  await screen.findByRole('button', { name: 'Remove Cedar Park Rink from favorites' });
  await waitFor(async () => {
    expect(await findData(COLLECTIONS.favorites, 'userId', user.id)).toMatchObject([
      { rinkId: rink.id, notify: true },
    ]);
  });
});

it('check 4: a slushy 2 tops the list, colors the pin and earns First Report', async () => {
  const rink = await createListedRink();
  await createTestReport({ rinkId: rink.id, rating: 4, observedAt: Date.now() - 90 * MINUTE_MS });
  await renderApp({ user: await createTestUser(), location: rink });
  await waitForPin(rink, 'good 4 solid');
  await pressButton(`Pin ${rink.id}`);

  await startReport();
  await pressByRole('checkbox', 'Slushy');
  await pressButton(/^Send report/);
  expect(await screen.findByText('First Report')).toBeOnTheScreen();

  await pressButton('All reports');
  await screen.findByText('1 h ago');
  const times = screen.getAllByText(/just now| ago$/).map((element) => element.props.children);
  expect(times).toEqual(['just now', '1\u00A0h\u00A0ago']);
  expect(screen.getByText('Slushy')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Back');
  await waitForPin(rink, 'poor 2 solid');
});

it('check 5: a second report 10 minutes later is refused with a wait message', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  const app = await renderApp({ user, path: buildAppPath('reports', rink.id) });
  await fileReport();
  await screen.findByText(REPORT_POSTED_MESSAGE);
  await app.advanceClock(10 * MINUTE_MS);

  await fileReport();

  expect(await screen.findByRole('alert', { name: /Try again in 20 min/ })).toBeOnTheScreen();
  expect(await findData(COLLECTIONS.reports, 'rinkId', rink.id)).toHaveLength(1);
});

it('check 6: a weekly Tuesday session reaches the schedule and a follower', async () => {
  const [rink, follower] = await Promise.all([createTestRink(), createTestUser()]);
  await createTestFavorite(follower.id, rink.id);
  const token = await createTestDevice(follower);
  const app = await renderApp({
    user: await createTestManager(rink.id),
    path: `${buildAppPath('managerDashboard', rink.id)}?tab=schedule`,
    // A Monday that is also in the future for the server, whose clock cannot be set.
    now: Date.parse('2090-01-02T09:00-05:00'),
  });

  await pressButton('Add session');
  await pressByRole('radio', 'Stick & puck');
  await pickDateTime('Date', new Date(2090, 0, 3));
  await setSwitch('Repeat weekly', true);
  await pressButton('Publish session');
  await screen.findByText('1 session published');

  await app.openLink(buildAppPath('schedule', rink.id));
  await pressButton('Next week');
  await pressButton(/^Stick & puck, 7:00 PM to 8:00 PM/);
  expect(await screen.findByText('Tuesday, January 10')).toBeVisible();
  await waitFor(async () => {
    expect(await readPushes(token)).toMatchObject([
      { body: 'Stick & puck (Tuesdays, 7:00 – 8:00 PM) was added.' },
    ]);
  });
});

it('check 7: a report with no network is pending, and appears once after reconnecting', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  const app = await renderApp({ user, path: buildAppPath('reports', rink.id) });
  await screen.findByText('No reports yet');
  await app.setNetwork('offline');

  await fileReport();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await app.setNetwork('online');
  await screen.findByText(REPORT_POSTED_MESSAGE);
  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(screen.getAllByRole('heading', { name: 'Poor, 2 of 5' })).toHaveLength(1);
  expect(await findData(COLLECTIONS.reports, 'rinkId', rink.id)).toHaveLength(1);
});

it('check 8: a listing with e-mail only shows another user only the e-mail button', async () => {
  const player = await createTestUser({ displayName: 'Ana Roy' });
  await createTestListing(player, {
    contactMethods: { kinds: ['email'], phone: null, email: 'ana@example.com' },
  });

  await renderApp({ user: await createTestUser(), path: `players/${player.id}` });

  expect(await screen.findByRole('button', { name: 'E-mail Ana Roy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call|Text|Note)/ })).toBeNull();
});

it('check 9: an opening in 1 hour leaves the board after its start, as expired', async () => {
  // Phoenix has no clock changes, so "in 1 hour" is always one wall-clock time.
  const rink = await createListedRink({ name: 'Saguaro Icehouse', timeZone: 'America/Phoenix' });
  const user = await createTestUser();
  const app = await renderApp({ user, location: rink, path: 'free-agency' });
  await selectSegment('Bench openings');
  await fillOpeningForm(rink, Date.now() + HOUR_MS);
  await pressButton('Post and notify players');
  await screen.findByText('No listed players fit');
  await pressButton('Back');
  await screen.findByRole('button', { name: /Goalie needed/ });

  await app.advanceClock(HOUR_MS + MINUTE_MS);
  expect(screen.getByRole('heading', { name: /^No openings/ })).toBeOnTheScreen();

  // The emulator runs no scheduled job.
  await expireOpenings(createTestContext(), Date.now() + HOUR_MS + MINUTE_MS);
  expect(await findData(COLLECTIONS.benchOpenings, 'userId', user.id)).toMatchObject([
    { status: 'expired' },
  ]);
});

it("check 10: a referred user's review rewards the referral with 20 points", async () => {
  const [rink, referrer] = await Promise.all([createTestRink(), createTestUser({ points: 5 })]);
  const app = await renderApp({ path: buildAppPath('invitation', referrer.referralCode) });
  await fillField('6-digit code', await requestSignInCode(createUniqueEmail()));
  await fillField('Name', 'Robin Park');
  await pressByRole('checkbox', /I agree/);
  await pressButton('Create account');
  await screen.findByLabelText('Profile');

  await app.openLink(buildAppPath('reviews', rink.id));
  await fillReviewForm('Fast ice all winter.');
  await pressButton(/Post review/);

  await waitFor(async () => {
    expect(await readData(COLLECTIONS.users, referrer.id)).toMatchObject({ points: 25 });
  });
  expect(await findData(COLLECTIONS.referrals, 'referrerId', referrer.id)).toMatchObject([
    { id: app.firebase.auth.currentUser?.uid, status: 'rewarded' },
  ]);
});

it('check 11: a claim refuses the wrong code, and the right one verifies it', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  const claimId = `${rink.id}_${user.id}`;
  await renderApp({ user, path: buildAppPath('rink', rink.id) });
  const code = await requestClaimCode(createUniqueEmail());

  await fillField('6-digit code', createWrongCode(code));
  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(await readData(COLLECTIONS.claims, claimId)).toMatchObject({ status: 'code_sent' });

  await fillField('6-digit code', code);
  expect(await screen.findByText('Your claim is in review')).toBeOnTheScreen();
  expect(await readData(COLLECTIONS.claims, claimId)).toMatchObject({ status: 'verified' });
});

it('check 12: a deleted account is signed out, and its review shows "Former member"', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  await createTestReview({ rinkId: rink.id, userId: user.id, authorName: user.displayName });
  const app = await renderApp({ user, path: 'profile' });

  await pressButton('Settings');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.firebase.auth.currentUser).toBeNull();

  await app.openLink(buildAppPath('reviews', rink.id));
  expect(await screen.findByText(/Former member/)).toBeOnTheScreen();
});
