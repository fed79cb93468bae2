import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { type Opening, openingSchema } from '@fresh-sheet/domain/openings/opening';
import { DAY_MS, HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import { setOpeningStatus } from '@fresh-sheet/functions/openings/setOpeningStatus';
import { screen, waitFor } from '@testing-library/react-native';
import { db } from '../support/adminClient';
import { fillOpeningForm } from '../support/appFlows';
import { readPushes } from '../support/inbox';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressByRole,
  selectSegment,
} from '../support/interactions';
import { buildTown } from '../support/listingBuilders';
import { renderApp, type TestApp } from '../support/renderApp';
import { createTestContext } from '../support/serverContext';
import { createTestListing } from '../support/testListings';
import { createTestBlock, createTestDevice, readInbox } from '../support/testNotifications';
import { createTestOpening } from '../support/testOpenings';
import { createListedRink, createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser, type TestUser } from '../support/testUsers';

let captain: TestUser;
let goalie: TestUser;

async function openBoard(user: TestUser, location: Coordinates): Promise<TestApp> {
  const app = await renderApp({ user, location, path: 'free-agency' });
  await selectSegment('Bench openings');
  return app;
}

function openOpening(user: TestUser, { id }: Opening): Promise<TestApp> {
  return renderApp({ user, path: buildAppPath('opening', id) });
}

function readPostedOpenings(): Promise<Opening[]> {
  const openings = db.collection(COLLECTIONS.benchOpenings).where('userId', '==', captain.id);
  return readDocuments(openings.orderBy('startsAt', 'desc'), openingSchema);
}

function waitForNotification(user: TestUser, expectedTitle: string): Promise<void> {
  return waitFor(async () => {
    const entries = await readInbox(user.id);
    expect(entries.map(({ title }) => title)).toContain(expectedTitle);
  });
}

beforeEach(async () => {
  captain = await createTestUser({ displayName: 'Luc Bergeron' });
  goalie = await createTestUser({ displayName: 'Jordan Okafor' });
});

describe('posting', () => {
  it('takes a captain and a goalie from the post to a confirmed game', async () => {
    // Phoenix has no clock changes, so "in 3 hours" is always one wall-clock time.
    const rink = await createListedRink({ name: 'Ocotillo Arena', timeZone: 'America/Phoenix' });
    await createTestListing(goalie, {
      town: buildTown(rink),
      contactMethods: { kinds: ['call'], phone: '+14165550177', email: null },
    });
    const goalieToken = await createTestDevice(goalie);

    await openBoard(captain, rink);
    await fillOpeningForm(rink, Date.now() + 3 * HOUR_MS);
    await pressByRole('checkbox', 'Text');
    await fillField('Phone number', '(416) 555-0142');
    await pressButton('Post and notify players');
    await screen.findByText('1 player notified');
    expect(await readPushes(goalieToken)).toMatchObject([{ title: 'Goalie needed' }]);

    await openBoard(goalie, rink);
    await pressButton(/Fits your listing/);
    await pressButton('I can play');
    await screen.findByText('Waiting for an answer');
    await waitForNotification(captain, 'Jordan Okafor can play');

    await renderApp({ user: captain, path: 'my/openings' });
    await pressButton(/1 offer to answer/);
    await pressButton('Confirm Jordan Okafor');
    await screen.findByRole('button', { name: 'Call Jordan Okafor' });
    await waitForNotification(goalie, "You're confirmed");

    const { services } = await renderApp({ user: goalie, path: 'my/games' });
    await pressButton(/Confirmed/);
    await pressButton('Text Luc Bergeron');
    await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith('sms:+14165550142'));
  });

  it('posts again once when the first reply is lost', async () => {
    const rink = await createTestRink();
    const opening = await createTestOpening({
      userId: captain.id,
      rinkId: rink.id,
      status: 'cancelled',
      cost: '$20',
    });
    const app = await openOpening(captain, opening);
    await pressButton('Post again');
    await screen.findByLabelText('Team name');

    app.dropNextReply();
    await pressButton('Post and notify players');
    await screen.findByText(/couldn't reach Fresh Sheet/);
    await pressButton('Post and notify players');
    await screen.findByText('Opening posted');

    expect(await readPostedOpenings()).toMatchObject([
      { status: 'open', cost: '$20' },
      { status: 'cancelled' },
    ]);
  });
});

describe('browsing', () => {
  it('finds a filtered opening that lies beyond the first page', async () => {
    const location = await reserveLocation();
    await Promise.all(
      Array.from({ length: 26 }, () => createTestOpening({ ...location, position: 'forward' })),
    );
    await createTestOpening({ ...location, startsAt: Date.now() + 9 * DAY_MS });
    await openBoard(goalie, location);

    await pressButton(/^Position/);
    await pressByRole('radio', 'Goalie');

    expect(await screen.findByRole('button', { name: /Goalie needed/ })).toBeOnTheScreen();
  });

  it('opens an opening offline that was seen only as a card', async () => {
    const location = await reserveLocation();
    await createTestOpening({ ...location, note: 'Bring a white jersey.' });
    const app = await openBoard(goalie, location);
    await screen.findByRole('button', { name: /Goalie needed/ });
    await app.setNetwork('offline');

    await pressButton(/Goalie needed/);

    await screen.findByText('The game');
    expect(screen.getByText('Bring a white jersey.')).toBeOnTheScreen();
  });

  it("shows a rink's openings on Rink detail", async () => {
    const rink = await createTestRink();
    await createTestOpening({ rinkId: rink.id });

    await renderApp({ user: goalie, path: buildAppPath('rink', rink.id) });

    expect(await screen.findByRole('button', { name: /Goalie needed/ })).toBeOnTheScreen();
  });

  it('shows only the contact buttons that the poster enabled', async () => {
    await openOpening(goalie, await createTestOpening({ contactKinds: ['email'] }));

    expect(await screen.findByRole('button', { name: 'E-mail Luc Bergeron' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Call|Text|Note to) Luc/ })).toBeNull();
  });

  it('invites a guest who follows a shared link to sign in', async () => {
    const { id } = await createTestOpening();

    await renderApp({ path: buildAppPath('opening', id) });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('takes the skill level and age confirmation of a player without a listing', async () => {
    await openOpening(goalie, await createTestOpening({ userId: captain.id }));
    await pressButton('I can play');
    await pressByRole('radio', /^Advanced/);
    await pressButton('Send offer');
    await screen.findByText('Free Agency is for ages 18 and over.');

    await pressByRole('checkbox', /18 or older/);
    await pressButton('Send offer');

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  });
});

describe('a confirmed game', () => {
  let opening: Opening;

  beforeEach(async () => {
    const rink = await createTestRink();
    opening = await createTestOpening(
      { userId: captain.id, rinkId: rink.id, status: 'filled', filledCount: 1 },
      [{ playerId: goalie.id, status: 'confirmed' }],
    );
  });

  it('goes into the calendar', async () => {
    const { services } = await openOpening(goalie, opening);

    await pressButton('Add to calendar');

    expect(services.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Hockey with Harbour Owls', startsAt: opening.startsAt }),
    );
  });

  it('reopens and tells the captain when the player withdraws', async () => {
    await openOpening(goalie, opening);

    await pressButton("I can't make it");

    expect(await screen.findByRole('button', { name: 'I can play' })).toBeOnTheScreen();
    expect(await screen.findByText('You withdrew')).toBeOnTheScreen();
    await waitForNotification(captain, 'Jordan Okafor can no longer play');
  });

  it('tells the player about an edit', async () => {
    await openOpening(captain, opening);

    await pressButton('Edit opening');
    await pickDateTime('Start time', new Date(2027, 0, 15, 22, 30));
    await pressButton('Save changes');

    expect(await screen.findByText('10:30')).toBeOnTheScreen();
    await waitForNotification(goalie, 'Game updated: new time');
  });

  it('tells the player about a cancellation', async () => {
    await openOpening(captain, opening);

    await pressButton('Cancel opening');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    await waitForNotification(goalie, 'Game cancelled');
  });

  it('shows its cancellation to a player who has blocked the captain', async () => {
    await createTestBlock(goalie.id, captain.id);
    await renderApp({ user: goalie, path: 'my/games' });

    await setOpeningStatus(createTestContext(), captain, {
      openingId: opening.id,
      status: 'cancelled',
    });
    await waitForNotification(goalie, 'Game cancelled');
    await pressButton(/Harbour Owls/);

    expect(await screen.findByText('This game was cancelled')).toBeOnTheScreen();
  });

  it('leaves My games when a moderator hides it', async () => {
    await renderApp({ user: goalie, path: 'my/games' });
    await screen.findByText('Harbour Owls');

    await db.collection(COLLECTIONS.benchOpenings).doc(opening.id).update({ isHidden: true });

    expect(await screen.findByRole('heading', { name: 'No games yet' })).toBeOnTheScreen();
  });
});
