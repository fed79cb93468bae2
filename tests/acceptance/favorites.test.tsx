import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as toggleModule from '@/hooks/favorites/useFavoriteToggle';
import * as favoritesApi from '@/lib/api/favorites';
import * as haptics from '@/lib/device/haptics';
import { db, readData } from '../support/adminClient';
import { createDeferred } from '../support/deferred';
import { pressButton, pressByRole, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestReport } from '../support/testContributions';
import { createTestFavorite } from '../support/testFavorites';
import { createTestRink } from '../support/testRinks';
import { createTestUser, type TestUser } from '../support/testUsers';

const ADD_LABEL = 'Add Cedar Park Rink to favorites';
const REMOVE_LABEL = 'Remove Cedar Park Rink from favorites';

let rink: Rink;
let user: TestUser;

function readFavorite(): ReturnType<typeof readData> {
  return readData(COLLECTIONS.favorites, `${user.id}_${rink.id}`);
}

beforeEach(async () => {
  [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
});

describe('the favorite heart', () => {
  it('ends in the state of the last of three quick taps', async () => {
    await createTestFavorite(user.id, rink.id);
    await renderApp({ path: `rinks/${rink.id}`, user });

    await pressButton(REMOVE_LABEL);
    await pressButton(ADD_LABEL);
    await pressButton(REMOVE_LABEL);

    expect(await screen.findByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
    await waitFor(async () => expect(await readFavorite()).toBeUndefined());
  });

  it('rolls back with a message when the phone is offline', async () => {
    await createTestFavorite(user.id, rink.id);
    const app = await renderApp({ path: `rinks/${rink.id}`, user });
    await screen.findByRole('button', { name: REMOVE_LABEL });
    await app.setNetwork('offline');

    await pressButton(REMOVE_LABEL);

    expect(await screen.findByText(/You're offline, so your favorites/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it('rolls back with a message when the write fails', async () => {
    await createTestFavorite(user.id, rink.id);
    await renderApp({ path: `rinks/${rink.id}`, user });
    await screen.findByRole('button', { name: REMOVE_LABEL });
    jest.spyOn(favoritesApi, 'deleteFavorite').mockRejectedValueOnce(new Error('timed out'));

    await pressButton(REMOVE_LABEL);

    expect(await screen.findByText(/We couldn't update your favorites/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it('stores nothing on the phone when the write ends after a sign-out', async () => {
    const write = createDeferred();
    const createFavorite = jest
      .spyOn(favoritesApi, 'createFavorite')

      .mockReturnValueOnce(write.promise);
    const app = await renderApp({ path: `rinks/${rink.id}`, user });
    await pressButton(ADD_LABEL);
    await waitFor(() => expect(createFavorite).toHaveBeenCalled());
    await act(() => app.firebase.auth.signOut());

    write.resolve();

    await screen.findByLabelText(ADD_LABEL, { includeHiddenElements: true });
    expect(String(await AsyncStorage.getAllKeys())).not.toContain(user.id);
  });

  it('fills while the write is still pending', async () => {
    jest.spyOn(favoritesApi, 'createFavorite').mockReturnValueOnce(new Promise(jest.fn()));
    await renderApp({ path: `rinks/${rink.id}`, user });

    await pressButton(ADD_LABEL);

    await waitFor(() => expect(favoritesApi.createFavorite).toHaveBeenCalled());
    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it('plays one haptic before the write ends', async () => {
    const playTapHaptic = jest.spyOn(haptics, 'playTapHaptic');
    jest.spyOn(favoritesApi, 'createFavorite').mockReturnValueOnce(new Promise(jest.fn()));
    await renderApp({ path: `rinks/${rink.id}`, user });

    await pressButton(ADD_LABEL);

    await waitFor(() => expect(favoritesApi.createFavorite).toHaveBeenCalled());
    expect(playTapHaptic).toHaveBeenCalledTimes(1);
  });
});

describe("a favorite's notification options", () => {
  beforeEach(async () => {
    await createTestFavorite(user.id, rink.id);
    await renderApp({ path: `rinks/${rink.id}`, user });
    await pressButton('Notifications, All updates');
  });

  it('mutes the rink', async () => {
    await setSwitch('Notify me about this rink', false);

    await waitFor(async () => expect(await readFavorite()).toMatchObject({ notify: false }));
  });

  it('limits the rink to the chosen session types', async () => {
    await pressByRole('checkbox', 'Open skate');
    await screen.findByRole('checkbox', { name: 'Open skate', checked: true });
    await pressByRole('checkbox', 'Lessons');

    await waitFor(async () =>
      expect(await readFavorite()).toMatchObject({ sessionTypes: ['open_skate', 'lessons'] }),
    );
  });
});

describe('My favorites', () => {
  it('shows the current ice of a favorite', async () => {
    await Promise.all([
      createTestFavorite(user.id, rink.id),
      createTestReport({ rinkId: rink.id, rating: 5 }),
    ]);
    await rebuildDirectoryShards(db, Date.now());

    await renderApp({ path: 'my/favorites', user });

    expect(await screen.findByText(/^Perfect$/)).toBeOnTheScreen();
  });

  it('keeps a removed favorite on screen so that it can be restored', async () => {
    await createTestFavorite(user.id, rink.id);
    await renderApp({ path: 'my/favorites', user });

    await pressButton(REMOVE_LABEL);

    await waitFor(() =>
      expect(screen.queryByLabelText(/^Notifications for/)).not.toBeOnTheScreen(),
    );
    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  });

  it('re-renders no other row when a heart is toggled', async () => {
    const otherRink = await createTestRink({ name: 'Maple Arena' });
    await Promise.all([
      createTestFavorite(user.id, rink.id),
      createTestFavorite(user.id, otherRink.id),
    ]);
    await rebuildDirectoryShards(db, Date.now());
    await renderApp({ path: 'my/favorites', user, location: null });
    await screen.findAllByText('No recent report');
    // Each render of a row's heart calls this hook with the row's rink.
    const toggleHook = jest.spyOn(toggleModule, 'useFavoriteToggle');

    await pressButton(REMOVE_LABEL);
    await waitFor(() =>
      expect(screen.queryByLabelText(/^Notifications for Cedar/)).not.toBeOnTheScreen(),
    );

    const renderedNames = toggleHook.mock.calls.map(([{ name }]) => name);
    expect(new Set(renderedNames)).toEqual(new Set(['Cedar Park Rink']));
  });

  it('lets the user remove a favorite whose rink was hidden', async () => {
    rink = await createTestRink({ status: 'hidden' });
    await createTestFavorite(user.id, rink.id);
    await renderApp({ path: 'my/favorites', user });

    await pressButton('Remove unlisted rink from favorites');

    await waitFor(async () => expect(await readFavorite()).toBeUndefined());
  });
});
