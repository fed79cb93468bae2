import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { DocumentData } from 'firebase-admin/firestore';
import * as functionsApi from '@/lib/api/callFunction';
import { db, findData } from '../support/adminClient';
import { requestClaimCode } from '../support/appFlows';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createListedRink, createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('Claim', () => {
  let rink: Rink;
  let claimId: string;
  let code: string;

  beforeEach(async () => {
    rink = await createTestRink();
    claimId = `${rink.id}_${user.id}`;

    await renderApp({ path: `rinks/${rink.id}`, user });
    code = await requestClaimCode(`office.${user.email}`);
  });

  it('offers push notifications for the decision', async () => {
    await fillField('6-digit code', code);

    expect(await screen.findByText('When your claim is decided')).toBeOnTheScreen();
  });

  it("shows the moderator's reason for a rejection", async () => {
    const rejectionReason = 'Use your work address.';

    await db
      .doc(`claims/${claimId}`)
      .update({ status: 'rejected', rejectionReason, decidedAt: Date.now() });

    expect(await screen.findByText('Use your work address.')).toBeOnTheScreen();
  });
});

it("sends one claim code when the keyboard's Send key is pressed during the request", async () => {
  await renderApp({ path: `rinks/${(await createTestRink()).id}/claim`, user });
  await fillField('Your role', 'General manager');
  await fillField('Business e-mail', `office.${user.email}`);
  const callFunction = jest
    .spyOn(functionsApi, 'callFunction')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Send code');
  await screen.findByRole('button', { name: 'Send code', busy: true });

  await fireEventAsync(screen.getByLabelText('Business e-mail'), 'submitEditing');

  expect(callFunction).toHaveBeenCalledTimes(1);
});

describe('Add rink', () => {
  async function submitAddress(name: string, town: string): Promise<void> {
    await fillField('Rink name', name);
    await fillField('Street address', '12 Lake Ave');
    await fillField('City and state or province', town);
    await pressButton('Find on map');
  }

  async function placePinAtDeviceLocation(): Promise<void> {
    await pressButton('Place the pin');
    await pressButton('Move the pin to my location');
    await pressButton('Confirm pin');
  }

  function readAddedRinks(): Promise<DocumentData[]> {
    return findData(COLLECTIONS.rinks, 'createdBy', user.id);
  }

  it('geocodes the address and shows the creator a pending rink', async () => {
    await renderApp({ path: 'add-rink', user });

    await submitAddress('Hillside Rink', 'Duluth, MN');
    await pressButton('Confirm pin');
    await pressByRole('radio', 'Outdoor');
    await pressButton('Add rink');

    expect(await screen.findByText('Pending approval')).toBeOnTheScreen();
    expect(await readAddedRinks()).toMatchObject([
      { name: 'Hillside Rink', city: 'Duluth', setting: 'outdoor', status: 'pending' },
    ]);
  });

  it('adds one rink when the user retries after a lost reply', async () => {
    const app = await renderApp({ path: 'add-rink', user });
    await submitAddress('Hillside Rink', 'Duluth, MN');
    await pressButton('Confirm pin');
    await pressByRole('radio', 'Outdoor');
    app.dropNextReply();
    await pressButton('Add rink');
    await screen.findByText(/We couldn't reach Fresh Sheet/);

    await pressButton('Add rink');

    await screen.findByText('Pending approval');
    expect(await readAddedRinks()).toHaveLength(1);
  });

  it('explains an address with no match', async () => {
    await renderApp({ path: 'add-rink', user });

    await submitAddress('Hillside Rink', 'Xyzzyville');

    expect(await screen.findByText(/We couldn't find that address/)).toBeOnTheScreen();
  });

  it('shows a similarly named rink 30 m from a hand-placed pin', async () => {
    const location = await reserveLocation();
    await createListedRink({ name: 'Memorial Arena', ...location, lat: location.lat + 0.00027 });
    await renderApp({ path: 'add-rink', user, location });

    await submitAddress('Memorial Ice Arena', 'Xyzzyville');
    await placePinAtDeviceLocation();

    expect(await screen.findByRole('button', { name: /^Memorial Arena/ })).toBeOnTheScreen();
  });
});

describe('Claims and added rinks', () => {
  it('shows why a rink was rejected, although the rink is deleted', async () => {
    await db.collection(COLLECTIONS.rinkRequests).add({
      rinkId: 'deleted-rink',
      rinkName: 'Backyard Rink',
      userId: user.id,
      status: 'rejected',
      rejectionReason: "We don't list private homes.",
      createdAt: Date.now(),
      decidedAt: Date.now(),
    });

    await renderApp({ path: 'my/rinks', user });

    expect(await screen.findByText("We don't list private homes.")).toBeOnTheScreen();
  });
});
