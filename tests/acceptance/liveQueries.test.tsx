import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useAuthStateSync } from '@/hooks/auth/useAuthStateSync';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDeviceStateSync } from '@/hooks/core/useDeviceStateSync';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { useRink } from '@/hooks/rinks/useRink';
import { AppProviders } from '@/lib/providers/AppProviders';
import { db, writeData } from '../support/adminClient';
import { type RenderAppOptions, renderApp } from '../support/renderApp';
import { createTestRink } from '../support/testRinks';
import { createTestUser } from '../support/testUsers';

function QueryStates({ rinkId }: { rinkId: string }) {
  useDeviceStateSync();
  useAuthStateSync();
  const rinkQuery = useRink(rinkId);
  const userQuery = useCurrentUser();
  const isOffline = useIsOffline(rinkQuery.error);

  return (
    <>
      <Text>{rinkQuery.data === null ? 'Missing' : rinkQuery.data?.name}</Text>
      <Text>{userQuery.data?.displayName}</Text>
      <Text>{isOffline ? 'Offline' : 'Online'}</Text>
      {(rinkQuery.isError || userQuery.isError) && <Text>Failed</Text>}
    </>
  );
}

async function renderQueryStates(options: RenderAppOptions = {}) {
  const rink = await createTestRink({ name: 'Cedar Park Rink' });
  const app = await renderApp({
    ...options,
    RootComponent: ({ services }) => (
      <AppProviders services={services}>
        <QueryStates rinkId={rink.id} />
      </AppProviders>
    ),
  });
  return { app, rink };
}

async function renderLoadedRink(options?: RenderAppOptions) {
  const result = await renderQueryStates(options);
  await screen.findByText('Cedar Park Rink');
  return result;
}

async function renderSignedIn() {
  const user = await createTestUser({ displayName: 'Priya Nair' });
  const { app } = await renderLoadedRink({ user });
  await screen.findByText('Priya Nair');
  return { app, user };
}

describe('a live query', () => {
  it('follows a change on the server', async () => {
    const { rink } = await renderLoadedRink();

    await writeData(COLLECTIONS.rinks, rink.id, { ...rink, name: 'Maple Arena' });

    expect(await screen.findByText('Maple Arena')).toBeOnTheScreen();
  });

  it('keeps its data and reports offline when the connection is dead', async () => {
    const { app } = await renderLoadedRink();

    await app.setNetwork('dead');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Cedar Park Rink')).toBeOnTheScreen();
  });

  it('clears its error when the server returns with unchanged data', async () => {
    const { app } = await renderLoadedRink();
    await app.setNetwork('dead');
    await screen.findByText('Offline');

    await app.setNetwork('online');

    expect(await screen.findByText('Online')).toBeOnTheScreen();
  });

  it('fails instead of reporting a missing document when offline with no cache', async () => {
    await renderQueryStates({ network: 'offline' });

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByText('Missing')).not.toBeOnTheScreen();
  });

  it('catches up when the app returns from the background', async () => {
    const { app, rink } = await renderLoadedRink();
    await app.setAppState('background');
    await writeData(COLLECTIONS.rinks, rink.id, { ...rink, name: 'Maple Arena' });

    await app.setAppState('active');

    expect(await screen.findByText('Maple Arena')).toBeOnTheScreen();
  });

  it('reports a document that becomes hidden as missing', async () => {
    const { rink } = await renderLoadedRink();

    await writeData(COLLECTIONS.rinks, rink.id, { ...rink, status: 'hidden' });

    expect(await screen.findByText('Missing')).toBeOnTheScreen();
  });

  it('follows a hidden document again once it is restored', async () => {
    const { rink } = await renderLoadedRink();
    await writeData(COLLECTIONS.rinks, rink.id, { ...rink, status: 'hidden' });
    await screen.findByText('Missing');

    await writeData(COLLECTIONS.rinks, rink.id, rink);

    expect(await screen.findByText('Cedar Park Rink')).toBeOnTheScreen();
  });

  it('keeps its data and fails when the document becomes malformed', async () => {
    const { user } = await renderSignedIn();

    await db.collection(COLLECTIONS.users).doc(user.id).update({ points: 'many' });

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  });
});

describe('the stored cache', () => {
  async function readStorageText(): Promise<string> {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  it('supplies public and private data after a cold start with no network', async () => {
    const { app } = await renderSignedIn();
    await app.setNetwork('offline');

    await app.restart();

    expect(screen.getByText('Cedar Park Rink')).toBeOnTheScreen();
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  });

  it("drops the user's pending rink at sign-out", async () => {
    const user = await createTestUser();
    const { app, rink } = await renderLoadedRink({ user });
    const pendingRink = { ...rink, name: 'Backyard Rink', status: 'pending', createdBy: user.id };
    await writeData(COLLECTIONS.rinks, rink.id, pendingRink);
    await screen.findByText('Backyard Rink');
    await app.setNetwork('offline');

    await app.firebase.auth.signOut();

    await waitFor(async () => expect(await readStorageText()).not.toContain('Backyard Rink'));
  });

  it('keeps only public data after sign-out', async () => {
    const { app, user } = await renderSignedIn();

    await app.firebase.auth.signOut();

    await waitFor(async () => expect(await readStorageText()).not.toContain(user.id));
    expect(await readStorageText()).toContain('Cedar Park Rink');
  });
});
