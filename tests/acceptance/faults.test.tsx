import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeStoredValue } from '@/lib/offline/versionedStorage';
import { db, writeData } from '../support/adminClient';
import { buildReport, buildRink } from '../support/builders';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestReport } from '../support/testContributions';
import { createTestListing } from '../support/testListings';
import { createTestRink } from '../support/testRinks';
import { createTestUser, type TestUser } from '../support/testUsers';

async function createReportedRink(): Promise<Rink> {
  const rink = await createTestRink();
  await createTestReport({ rinkId: rink.id, observedAt: Date.now() - 90 * MINUTE_MS });
  return rink;
}

describe('a phone clock that is 30 hours ahead', () => {
  async function openReports(user?: TestUser) {
    const path = buildAppPath('reports', (await createReportedRink()).id);
    const app = await renderApp({ user, path, now: Date.now() + 30 * HOUR_MS, isClockWrong: true });
    return { app, path };
  }

  it("shows a report's true age", async () => {
    await openReports();

    expect(await screen.findByText('1 h ago')).toBeOnTheScreen();
  });

  it('stays corrected after a cold start with no network', async () => {
    const { app, path } = await openReports();
    await screen.findByText('1 h ago');
    await app.setNetwork('offline');

    await app.restart({ path });

    expect(await screen.findByText('1 h ago')).toBeOnTheScreen();
  });

  it('applies the cooldown to a report that is still queued', async () => {
    const { app } = await openReports(await createTestUser());
    await screen.findByText('1 h ago');
    await app.setNetwork('offline');
    await pressButton('File report');
    await pressByRole('radio', '2, Poor');
    await pressButton(/^Send report/);

    await pressButton('File report');

    expect(await screen.findByText('You just reported here')).toBeOnTheScreen();
  });
});

describe('the stored cache', () => {
  afterEach(() => jest.restoreAllMocks());

  it('recovers through "Start again" from data that crashes a screen', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const rink = await createTestRink();
    const app = await renderApp({ path: 'profile' });
    const queryKey = ['public', 'rink', rink.id];
    const storedQuery = { queryKey, data: { ...rink, photoUrls: null }, updatedAt: 1 };
    await writeStoredValue(`query:${JSON.stringify(queryKey)}`, storedQuery);
    await app.restart({ path: buildAppPath('rink', rink.id) });

    await pressButton('Start again');

    expect(await screen.findByRole('heading', { name: 'Cedar Park Rink' })).toBeOnTheScreen();
  });

  it('shows server data while the storage is full', async () => {
    const path = buildAppPath('reports', (await createReportedRink()).id);

    await jest.mocked(AsyncStorage.setItem).withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      async () => {
        await renderApp({ path });

        expect(await screen.findByText('1 h ago')).toBeOnTheScreen();
      },
    );
  });
});

describe('a malformed document', () => {
  const malformedRink = { ...buildRink(), amenities: 7 };

  // Other test files rebuild the directory from every rink.
  afterAll(() => db.collection(COLLECTIONS.rinks).doc(malformedRink.id).delete());

  it('leaves the rest of its list on screen', async () => {
    const rink = await createReportedRink();
    const report = buildReport({ rinkId: rink.id, note: 'Malformed' });
    await writeData(COLLECTIONS.reports, report.id, { ...report, subStatus: 7 });

    await renderApp({ path: buildAppPath('reports', rink.id) });

    expect(await screen.findByText('1 h ago')).toBeOnTheScreen();
    expect(screen.queryByText('Malformed')).toBeNull();
  });

  it('gives its own screen an error state', async () => {
    await writeData(COLLECTIONS.rinks, malformedRink.id, malformedRink);

    await renderApp({ path: buildAppPath('rink', malformedRink.id) });

    expect(await screen.findByRole('heading', { name: "That didn't load" })).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it.each([
    ['rinks/../schedule', 'This rink is no longer listed'],
    ['manage/__reserved__', 'This rink is no longer listed'],
    ['openings/a%2Fb', 'This opening is gone'],
    ['players/a%2Fb', 'Not on the board'],
    ['notes/deleted-user?userName=Support', 'These notes are gone'],
  ])('to %s says "%s"', async (path, name) => {
    await renderApp({ user: await createTestUser(), path });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it("removes the previous player's menu from the screen that it reuses", async () => {
    const player = await createTestUser({ displayName: 'Ana Roy' });
    await createTestListing(player);
    const app = await renderApp({ user: await createTestUser(), path: `players/${player.id}` });
    await screen.findByRole('button', { name: 'More options: Ana Roy' });

    await app.openLink('players/deleted-user');

    await screen.findByRole('heading', { name: 'Not on the board' });
    expect(screen.queryByRole('button', { name: 'More options: Ana Roy' })).toBeNull();
  });

  it('keeps its screen open when the form below it finishes saving', async () => {
    const rink = await createTestRink();
    const app = await renderApp({ user: await createTestUser(), path: 'profile' });
    await pressButton(/edit profile$/);
    await fillField('Name', 'Priya Nair');
    await pressButton('Save');

    await app.openLink(buildAppPath('reviews', rink.id));

    await screen.findByText('Profile saved');
    expect(await screen.findByRole('heading', { name: 'No reviews yet' })).toBeOnTheScreen();
  });
});
