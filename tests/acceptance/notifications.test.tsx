import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { UnconfirmedWriteError } from '@fresh-sheet/domain/refusals/unconfirmedWriteError';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { readDeviceTokens } from '@fresh-sheet/functions/notifications/deviceTokens';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as commitWriteApi from '@/lib/api/commitWrite';
import type { PermissionState } from '@/lib/services/deviceServices';
import { FakePushGateway } from '../../dev/push/FakePushGateway';
import { db, readData } from '../support/adminClient';
import { createUniqueId } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { readPushes } from '../support/inbox';
import { getHeaderTitle, pressButton, setSwitch } from '../support/interactions';
import { renderApp, type TestApp } from '../support/renderApp';
import { createTestReport } from '../support/testContributions';
import { createTestFavorite } from '../support/testFavorites';
import { signInWithUid } from '../support/testFirebase';
import { createTestRink } from '../support/testRinks';
import { createTestManager, createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;
let push: FakePushGateway;

beforeEach(async () => {
  user = await createTestUser();
  push = new FakePushGateway(createUniqueId('token'));
});

function openApp(path: string, permission: PermissionState): Promise<TestApp> {
  push.permission = permission;
  return renderApp({ user, path, services: { push } });
}

function buildPushData(path: string): PushMessage['data'] {
  return { notificationId: 'n1', kind: 'ice_report', path };
}

function waitForTokens({ id }: TestUser, expectedTokens: string[]): Promise<void> {
  return waitFor(async () => {
    const devices = await readDeviceTokens(db, [id]);
    expect(devices.map(({ token }) => token)).toEqual(expectedTokens);
  });
}

describe('the explanation before the system prompt', () => {
  async function addFirstFavorite(): Promise<TestApp> {
    const rink = await createTestRink();
    const app = await openApp(`rinks/${rink.id}`, 'undetermined');
    await pressButton('Add Cedar Park Rink to favorites');
    return app;
  }

  it('registers the device when the user accepts', async () => {
    await addFirstFavorite();

    await pressButton('Turn on notifications');

    await waitForTokens(user, [push.token]);
  });

  it('leaves the system prompt unused after "Not now"', async () => {
    await addFirstFavorite();

    await pressButton('Not now');

    expect(push.permission).toBe('undetermined');
  });
});

describe('a push', () => {
  it("opens the rink's reports when the user taps it", async () => {
    const rink = await createTestRink();
    await createTestFavorite(user.id, rink.id);
    await openApp('profile', 'granted');
    await waitForTokens(user, [push.token]);
    const author = await createTestUser();
    await createTestReport({ rinkId: rink.id, userId: author.id, note: 'Flooded at noon' });
    await waitFor(async () => expect(await readPushes(push.token)).toHaveLength(1));

    for (const message of await readPushes(push.token)) {
      await act(async () => push.replay('opened', message));
    }

    expect(await screen.findByText('Flooded at noon')).toBeOnTheScreen();
  });

  it("stacks one screen on another rink's open screen when it is tapped twice", async () => {
    const [openRink, rink] = await Promise.all([
      createTestRink(),
      createTestRink({ name: 'Maple Arena' }),
    ]);
    await openApp(`rinks/${openRink.id}`, 'granted');

    await act(async () => push.replay('opened', { data: buildPushData(`rinks/${rink.id}`) }));
    await screen.findByLabelText('Add Maple Arena to favorites');
    await act(async () => push.replay('opened', { data: buildPushData(`rinks/${rink.id}`) }));

    await pressButton('Back');
    expect(await screen.findByLabelText('Add Cedar Park Rink to favorites')).toBeOnTheScreen();
  });

  it('opens its screen once, above the tabs, when its tap launches the app', async () => {
    jest.spyOn(push, 'onReceive').mockImplementation((handler) => {
      handler({ type: 'opened', data: buildPushData('my/favorites') });
      return jest.fn();
    });

    await openApp('', 'granted');

    await waitFor(() => expect(getHeaderTitle()).toBe('My favorites'));
    await pressButton('Back');
    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  function waitForDisabledKinds(disabledNotificationKinds: string[]): Promise<void> {
    return waitFor(async () => {
      expect(await readData(COLLECTIONS.users, user.id)).toMatchObject({
        disabledNotificationKinds,
      });
    });
  }

  it('offers Open Settings when push is denied', async () => {
    const app = await openApp('settings/notifications', 'denied');

    await pressButton('Open Settings');

    expect(app.services.links.openSettings).toHaveBeenCalled();
  });

  it('registers the device after the user allows push in the system settings', async () => {
    const app = await openApp('settings/notifications', 'denied');
    await app.setAppState('background');

    push.permission = 'granted';
    await app.setAppState('active');

    await waitForTokens(user, [push.token]);
    expect(screen.queryByText('Push is off for Fresh Sheet')).not.toBeOnTheScreen();
  });

  it('saves a kind that is switched off', async () => {
    await openApp('settings/notifications', 'denied');

    await setSwitch('Upcoming sessions', false);

    await waitForDisabledKinds(['event_reminder']);
  });

  it('does not save a switch whose write failed along with the next one', async () => {
    const failedWrite = createDeferred();
    jest.spyOn(commitWriteApi, 'commitWrite').mockReturnValueOnce(failedWrite.promise);
    await openApp('settings/notifications', 'denied');
    await setSwitch('Upcoming sessions', false);

    await setSwitch('Schedule changes', false);
    failedWrite.reject(new Error('refused'));

    await waitForDisabledKinds(['schedule_change']);
  });

  it('shows the stored state after a write that committed without a response', async () => {
    const lostResponse = createDeferred();
    const { commitWrite } = commitWriteApi;
    jest.spyOn(commitWriteApi, 'commitWrite').mockImplementationOnce(async (...parameters) => {
      await Promise.all([commitWrite(...parameters), lostResponse.promise]);
    });
    await openApp('settings/notifications', 'denied');
    await setSwitch('Upcoming sessions', false);
    await waitForDisabledKinds(['event_reminder']);

    lostResponse.reject(new UnconfirmedWriteError());

    await screen.findByText(/may not have been saved/);
    await waitFor(() => expect(screen.getByLabelText('Upcoming sessions')).not.toBeChecked());
  });

  it('shows a manager a switch for each of the twelve kinds', async () => {
    user = await createTestManager((await createTestRink()).id);

    await openApp('settings/notifications', 'denied');

    await waitFor(() => expect(screen.getAllByRole('switch').length).toBe(12));
  });
});

describe('signing out', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await openApp('profile', 'granted');
    await pressButton('Settings');
    await waitForTokens(user, [push.token]);
  });

  it('removes the device from the server', async () => {
    await pressButton(/^Sign out/);

    await waitForTokens(user, []);
  });

  it('unregisters from the push service while offline', async () => {
    await app.setNetwork('offline');

    await pressButton(/^Sign out/);

    await waitFor(() => expect(push.registrations).toEqual([]));
  });

  it('unregisters from the push service while an earlier sync is still pending', async () => {
    const register = jest.spyOn(push, 'register').mockReturnValueOnce(new Promise(jest.fn()));
    await app.setAppState('background');
    await app.setAppState('active');
    await waitFor(() => expect(register).toHaveBeenCalled());

    await pressButton(/^Sign out/);

    await waitFor(() => expect(push.registrations).toEqual([]));
  });

  it('removes the device once online, after an offline sign-out and a restart', async () => {
    await app.setNetwork('offline');
    await pressButton(/^Sign out/);
    await screen.findByLabelText('Profile');
    await app.restart();

    await app.setNetwork('online');

    await waitForTokens(user, []);
  });

  it('removes the device at a later clock tick when the connection was dead', async () => {
    await app.setNetwork('dead');
    await pressButton(/^Sign out/);
    await screen.findByLabelText('Profile');

    await app.setNetwork('online');

    await waitFor(async () => {
      await app.advanceClock(MINUTE_MS);
      expect(await readDeviceTokens(db, [user.id])).toEqual([]);
    });
  });

  it("leaves the next user of the phone none of the last user's pushes", async () => {
    const nextUser = await createTestUser();
    await app.setNetwork('dead');
    await pressButton(/^Sign out/);
    await screen.findByLabelText('Profile');
    await app.setNetwork('online');

    await act(() => signInWithUid(app.firebase, nextUser.id));

    await waitForTokens(nextUser, [push.token]);
    await waitForTokens(user, []);
  });
});
