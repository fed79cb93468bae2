import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { sendNoteContract } from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import type { ListingFormValues } from '@fresh-sheet/domain/free-agency/listing';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { readData } from '../support/adminClient';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { buildTown } from '../support/listingBuilders';
import { renderApp } from '../support/renderApp';
import { createSignedInClient } from '../support/testClients';
import { createTestListing } from '../support/testListings';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { reserveLocation } from '../support/testRinks';
import { createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function createPlayer(
  displayName: string,
  formOverrides?: Partial<ListingFormValues>,
): Promise<TestUser> {
  const player = await createTestUser({ displayName });
  await createTestListing(player, formOverrides);
  return player;
}

describe('the board', () => {
  it('invites a guest to sign in', async () => {
    await renderApp({ path: 'free-agency' });

    expect(
      await screen.findByRole('heading', { name: 'Find a game, or a goalie' }),
    ).toBeOnTheScreen();
  });

  it('asks for a town when the location is denied', async () => {
    await renderApp({ user, path: 'free-agency', locationPermission: 'denied' });

    expect(await screen.findByRole('button', { name: 'Choose a town' })).toBeOnTheScreen();
  });

  describe('with two players nearby', () => {
    let location: Coordinates;

    beforeAll(async () => {
      location = await reserveLocation();
      await createPlayer('Gil Goalie', { town: buildTown(location), positions: ['goalie'] });
      await createPlayer('Fay Forward', { town: buildTown(location), positions: ['forward'] });
    });

    it('filters by position', async () => {
      await renderApp({ user, path: 'free-agency', location });
      await screen.findByText('Gil Goalie');

      await pressButton('Position: Any position');
      await pressByRole('radio', 'Goalie');

      expect(await screen.findByText('Gil Goalie')).toBeOnTheScreen();
      expect(screen.queryByText('Fay Forward')).toBeNull();
    });

    it('opens a player offline who was seen only as a card', async () => {
      const app = await renderApp({ user, path: 'free-agency', location });
      await screen.findByText('Gil Goalie');
      await app.setNetwork('offline');

      await pressButton(/Gil Goalie/);

      expect(await screen.findByText(/^Showing a profile saved/)).toBeOnTheScreen();
    });

    it('shows the saved players after a restart without a network', async () => {
      const app = await renderApp({ user, path: 'free-agency', location });
      await screen.findByText('Gil Goalie');

      await app.setNetwork('offline');
      await app.restart({ path: 'free-agency' });

      expect(await screen.findByText('Gil Goalie')).toBeOnTheScreen();
      expect(screen.getByText('Offline')).toBeOnTheScreen();
    });
  });
});

it("opens the mail app from a player's e-mail button", async () => {
  const player = await createPlayer('Ana Roy', {
    contactMethods: { kinds: ['email'], phone: null, email: 'ana@example.com' },
  });
  const app = await renderApp({ user, path: `players/${player.id}` });

  await pressButton('E-mail Ana Roy');

  await waitFor(() =>
    expect(app.services.links.openUrl).toHaveBeenCalledWith('mailto:ana@example.com'),
  );
});

describe('List me', () => {
  it('publishes a listing with its phone number in E.164 form', async () => {
    const homeTown = { city: 'Barrie', region: 'ON' };
    user = await createTestUser({ homeTown, homeLat: 44.389, homeLng: -79.69 });
    await renderApp({ user, path: 'free-agency', locationPermission: 'denied' });
    await pressButton('List me');

    await pressByRole('checkbox', 'Goalie');
    await pressByRole('radio', /Advanced/);
    await pressByRole('checkbox', 'Tuesday evening');
    await pressByRole('checkbox', 'Text');
    await fillField('Phone number', '705.555.0142');
    await pressByRole('checkbox', 'I am 18 or older');
    await pressButton('Publish listing');

    expect(await screen.findByText('Teams can find you')).toBeOnTheScreen();
    expect(await readData(COLLECTIONS.freeAgentContacts, user.id)).toMatchObject({
      phone: '+17055550142',
    });
  });

  it('shows the error of each missing field', async () => {
    await renderApp({ user, path: 'my/listing', locationPermission: 'denied' });
    await pressButton('List me');
    await pressByRole('checkbox', 'Call');

    await pressButton('Publish listing');

    await screen.findByText('Check the marked fields above.');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Choose at least one position.',
      'Choose a skill level.',
      'Choose at least one time when you can play.',
      'Choose the town where you play.',
      'Enter a phone number with its area code.',
      'Free Agency is for ages 18 and over.',
      'Check the marked fields above.',
    ]);
  });

  it('clears the phone error once the number is valid', async () => {
    await createTestListing(user);
    await renderApp({ user, path: 'my/listing' });
    await pressButton('Edit');
    await pressByRole('checkbox', 'Call');
    await pressButton('Save listing');
    await screen.findByText('Enter a phone number with its area code.');

    await fillField('Phone number', '416 555 0123');

    await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
  });

  it('keeps the form open with an error when saving offline', async () => {
    await createTestListing(user);
    const app = await renderApp({ user, path: 'my/listing' });
    await pressButton('Edit');
    await pressByRole('checkbox', 'Defense');
    await app.setNetwork('offline');

    await pressButton('Save listing');

    expect(await screen.findByRole('alert', { name: /Check your connection/ })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Defense' })).toBeChecked();
  });
});

describe('My listing', () => {
  it('renews an expiring listing with one tap', async () => {
    await createTestListing(user, {}, { updatedAt: Date.now() - 54 * DAY_MS });
    await renderApp({ user, path: 'my/listing' });

    await pressButton('Renew');

    expect(await screen.findByText(/listed for another 60 days/)).toBeOnTheScreen();
  });

  it('stays paused after an edit', async () => {
    await createTestListing(user);
    await renderApp({ user, path: 'my/listing' });
    await pressButton(/Pause listing/);
    await screen.findByText('Your listing is paused');

    await pressButton('Edit');
    await pressByRole('radio', /Elite/);
    await pressButton('Save listing');

    await screen.findByText('Listing saved');
    expect(await readData(COLLECTIONS.freeAgents, user.id)).toMatchObject({
      skill: 'elite',
      active: false,
    });
  });

  it('removes the listing with its contact methods', async () => {
    await createTestListing(user);
    await renderApp({ user, path: 'my/listing' });

    await pressButton('Remove listing');

    await screen.findByText('Listing removed');
    expect(await screen.findByRole('button', { name: 'List me' })).toBeOnTheScreen();
    expect(await readData(COLLECTIONS.freeAgentContacts, user.id)).toBeUndefined();
  });

  it('offers no change to a listing that a moderator hid', async () => {
    await createTestListing(user, {}, { status: 'hidden' });

    await renderApp({ user, path: 'my/listing' });

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Renew|Remove/ })).toBeNull();
  });
});

describe('notes', () => {
  async function receiveNote() {
    await createTestListing(user);
    const sender = await createSignedInClient();
    await sender.call(sendNoteContract, {
      noteId: randomUUID(),
      recipientId: user.id,
      text: 'Free on Friday?',
    });
    return sender;
  }

  it('marks only the inbox entries of the opened thread read', async () => {
    const otherSender = await receiveNote();
    const sender = await receiveNote();

    await renderApp({ user, path: `notes/${sender.user.id}` });

    await waitFor(async () =>
      expect(
        (await readInbox(user.id)).filter(({ kind }) => kind === 'direct_message'),
      ).toMatchObject([
        { actorId: sender.user.id, isRead: true },
        { actorId: otherSender.user.id, isRead: false },
      ]),
    );
  });

  it('marks a thread read when it is opened from the list', async () => {
    const sender = await receiveNote();
    await renderApp({ user, path: 'notes' });
    await screen.findByText('New');

    await pressButton(/Free on Friday/);

    await waitFor(async () => {
      const conversation = await readData(
        COLLECTIONS.conversations,
        `${user.id}_${sender.user.id}`,
      );
      expect(conversation).toMatchObject({ isRead: true });
    });
  });

  it('names a blocked person in a thread that a link opens', async () => {
    await createTestBlock(user.id, 'blocked-user');

    await renderApp({ user, path: 'notes/blocked-user' });

    expect(await screen.findByRole('heading', { name: 'Blocked Skater' })).toBeOnTheScreen();
  });

  it('shows a note once when it is sent again after a lost reply', async () => {
    const player = await createPlayer('Ana Roy');
    const app = await renderApp({ user, path: `players/${player.id}` });
    await pressButton('Note to Ana Roy');
    await fillField('Your note', 'Free on Friday?');
    app.dropNextReply();
    await pressButton('Send');
    await screen.findByRole('alert', { name: /Check your connection/ });

    await pressButton('Send');

    await waitFor(() => expect(screen.getByLabelText('Your note')).toHaveDisplayValue(''));
    expect(await screen.findAllByLabelText('Sent: Free on Friday?')).toHaveLength(1);
  });
});
