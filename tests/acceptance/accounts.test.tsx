import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { screen } from '@testing-library/react-native';
import { db, readData, writeData } from '../support/adminClient';
import { requestSignInCode } from '../support/appFlows';
import { createUniqueEmail, createWrongCode } from '../support/emailCodes';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser, deleteTestUser } from '../support/testUsers';

async function openSignIn() {
  const app = await renderApp({ path: 'profile' });
  await pressButton('Sign in');
  return app;
}

describe('sign-in', () => {
  it('signs in whatever the letter case of the address', async () => {
    const { email } = await createTestUser({ displayName: 'Robin Park' });
    await openSignIn();

    await fillField('6-digit code', await requestSignInCode(email, ` ${email.toUpperCase()} `));

    expect(await screen.findByText('Robin Park')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { email } = await createTestUser({ displayName: 'Robin Park' });
    const app = await openSignIn();
    await fillField('6-digit code', await requestSignInCode(email));
    await screen.findByText('Robin Park');

    await app.restart({ path: 'profile' });

    expect(await screen.findByText('Robin Park')).toBeOnTheScreen();
  });

  it('says how many tries are left after a wrong code', async () => {
    await openSignIn();

    await fillField('6-digit code', createWrongCode(await requestSignInCode(createUniqueEmail())));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      "That code isn't right. You have 4 tries left.",
    );
  });

  it('offers Retry when the server is unreachable', async () => {
    const { email } = await createTestUser({ displayName: 'Robin Park' });
    const app = await openSignIn();
    const code = await requestSignInCode(email);
    await app.setNetwork('dead');
    await fillField('6-digit code', code);
    await screen.findByText(/We couldn't reach Fresh Sheet/);

    await app.setNetwork('online');
    await pressButton('Retry');

    expect(await screen.findByText('Robin Park')).toBeOnTheScreen();
  });

  it('signs in on Retry after the reply to the code was lost', async () => {
    const { email } = await createTestUser({ displayName: 'Robin Park' });
    const app = await openSignIn();
    const code = await requestSignInCode(email);
    app.dropNextReply();
    await fillField('6-digit code', code);

    await pressButton('Retry');

    expect(await screen.findByText('Robin Park')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    const app = await openSignIn();
    await requestSignInCode(createUniqueEmail());

    await app.advanceClock(30 * SECOND_MS);
    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });

  it('drops the gated action when the flow is abandoned', async () => {
    const rink = await createTestRink();
    const app = await renderApp({ path: buildAppPath('rink', rink.id) });
    await pressButton(/favorites/);
    await screen.findByText(/to your favorites/);
    await pressButton('Back');

    await app.openLink('profile');
    await pressButton('Sign in');

    expect(await screen.findByText(/^There's no password/)).toBeOnTheScreen();
  });
});

describe('referrals', () => {
  it('tells a signed-in user who opens an invitation that they are a member', async () => {
    const user = await createTestUser();
    const app = await renderApp({ user, path: 'profile' });
    await screen.findByText(user.displayName);

    await app.restart({ path: buildAppPath('invitation', 'K7M4QX') });

    expect(
      await screen.findByRole('heading', { name: "You're already a member" }),
    ).toBeOnTheScreen();
  });

  it('shares the invite card as an image', async () => {
    const app = await renderApp({ user: await createTestUser(), path: 'profile' });

    await pressButton('Invite friends');
    await pressButton('Share image');

    expect(app.services.sharing.shareViewImage).toHaveBeenCalledTimes(1);
  });

  it('shares the code and its link as text', async () => {
    const user = await createTestUser({ referralCode: 'K7M4QX' });
    const app = await renderApp({ user, path: 'profile' });

    await pressButton('Share your referral code');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/my code K7M4QX: http.*\/web\/invite\/K7M4QX$/),
    );
  });
});

describe('a suspended account', () => {
  it('is explained on the profile', async () => {
    await renderApp({ user: await createTestUser({ status: 'suspended' }), path: 'profile' });

    expect(
      await screen.findByRole('heading', { name: 'Your account is suspended' }),
    ).toBeOnTheScreen();
  });

  it('is given as the reason when an action needs an account', async () => {
    const rink = await createTestRink();
    const app = await renderApp({
      user: await createTestUser({ status: 'suspended' }),
      path: 'profile',
    });
    await screen.findByText('Your account is suspended');

    await app.openLink(buildAppPath('rink', rink.id));
    await pressButton(/to favorites/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your account is suspended/);
  });
});

describe('profile', () => {
  it('shows progress toward a badge', async () => {
    await renderApp({ user: await createTestUser({ reviewCount: 2 }), path: 'profile' });

    expect(await screen.findByRole('button', { name: 'Reviewer badge, 2 of 5' })).toBeOnTheScreen();
  });

  it('celebrates a new badge once', async () => {
    const user = await createTestUser();
    const badge = {
      id: `${user.id}_recruiter`,
      userId: user.id,
      code: 'recruiter',
      earnedAt: Date.now(),
    };
    await writeData(COLLECTIONS.badges, badge.id, badge);
    const app = await renderApp({ user, path: 'profile' });
    await screen.findByRole('heading', { name: 'Badge earned' });

    await app.restart({ path: 'profile' });

    await screen.findByRole('button', { name: 'Recruiter badge, Earned' });
    expect(screen.queryByRole('heading', { name: 'Badge earned' })).toBeNull();
  });

  it('saves a new name', async () => {
    await renderApp({ user: await createTestUser(), path: 'profile' });

    await pressButton(/edit profile/);
    await fillField('Name', 'Robin Park');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Robin Park, edit profile' }),
    ).toBeOnTheScreen();
  });

  it('saves the home town that is picked in Settings', async () => {
    await createTestRink({ ...(await reserveLocation()), city: 'Homeville', region: 'MN' });
    await rebuildDirectoryShards(db, Date.now());
    const user = await createTestUser();
    await renderApp({ user, path: 'profile' });
    await pressButton('Settings');

    await pressButton(/^Home town/);
    await fillField(/^Search/, 'Homeville');
    await pressButton(/^Homeville/);

    await screen.findByText('Home town saved');
    expect(await readData(COLLECTIONS.users, user.id)).toMatchObject({
      homeTown: { city: 'Homeville', region: 'MN' },
    });
  });

  it('removes the home town', async () => {
    const homeTown = { city: 'Duluth', region: 'MN' };
    const user = await createTestUser({ homeTown, homeLat: 46.8, homeLng: -92.1 });
    await renderApp({ user, path: 'profile' });

    await pressButton(/edit profile/);
    await pressButton('Remove home town');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await readData(COLLECTIONS.users, user.id)).toMatchObject({
      homeTown: null,
      homeLat: null,
    });
  });
});

describe('ending a session', () => {
  it('shows the guest invitation after sign-out', async () => {
    await renderApp({ user: await createTestUser(), path: 'profile' });

    await pressButton('Settings');
    await pressButton(/Sign out/);

    expect(await screen.findByRole('heading', { name: 'Get more ice time' })).toBeOnTheScreen();
  });

  it('signs out when the account is deleted elsewhere', async () => {
    const user = await createTestUser();
    const app = await renderApp({ user, path: 'profile' });
    await screen.findByText(user.displayName);

    await deleteTestUser(user);

    await screen.findByText('Your account has been deleted');
    expect(app.firebase.auth.currentUser).toBeNull();
  });
});
