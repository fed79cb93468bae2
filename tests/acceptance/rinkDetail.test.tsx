import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { db, findData } from '../support/adminClient';
import { buildWeeklyHours } from '../support/directoryBuilders';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { pressButton, pressByRole } from '../support/interactions';
import { renderApp, type TestApp } from '../support/renderApp';
import { createTestReport } from '../support/testContributions';
import { createListedRink, createTestRink } from '../support/testRinks';
import { createTestUser } from '../support/testUsers';

const MONDAY_HOURS = buildWeeklyHours({ mon: [{ openMinute: 9 * 60, closeMinute: 22 * 60 }] });

async function readEventKinds(rinkId: string): Promise<string[]> {
  const events = await findData(COLLECTIONS.metricEvents, 'rinkId', rinkId);
  return events.map(({ kind }) => kind).sort();
}

async function openMapWithRink(): Promise<{ app: TestApp; rink: Rink }> {
  const rink = await createListedRink();
  const app = await renderApp({ location: rink });
  await screen.findByRole('button', { name: `Pin ${rink.id}` });
  return { app, rink };
}

describe('Rink detail', () => {
  it('changes from open to closed at the closing time in the zone of the rink', async () => {
    const rink = await createTestRink({ hours: MONDAY_HOURS, timeZone: 'America/Los_Angeles' });
    const now = Date.parse('2027-01-04T21:30-08:00');
    const app = await renderApp({ path: `rinks/${rink.id}`, now });
    await screen.findByText('Open until 10:00 PM');

    await app.advanceClock(HOUR_MS);

    expect(screen.getByText('Closed until Mon 9:00 AM')).toBeOnTheScreen();
  });

  it('does not call a rink with unknown hours closed', async () => {
    const rink = await createTestRink({ hours: null });

    await renderApp({ path: `rinks/${rink.id}` });

    expect(await screen.findByText('Hours not listed')).toBeOnTheScreen();
    expect(screen.queryByText(/Closed/)).toBeNull();
  });

  it.each([
    ['button', 'Directions', 'https://maps.apple.com/?daddr=43.7,-79.4'],
    ['button', /\(416\) 555-0123/, 'tel:+14165550123'],
    ['button', /^cedar\.example/, 'https://www.cedar.example/skate'],
    ['link', /OpenStreetMap/, 'https://osm.example/copyright'],
  ] as const)('opens another app from the %s %s', async (role, name, expectedUrl) => {
    const credit = { text: '© OpenStreetMap contributors', url: 'https://osm.example/copyright' };
    const rink = await createTestRink({
      lat: 43.7,
      lng: -79.4,
      phone: '+14165550123',
      website: 'https://www.cedar.example/skate',
      source: { recordKeys: [], credits: [credit] },
    });
    const app = await renderApp({ path: `rinks/${rink.id}` });

    await pressByRole(role, name);

    expect(app.services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('offers a web search for a rink with neither a phone nor a website', async () => {
    const rink = await createTestRink({ name: 'Oak & Elm', phone: null, website: null });
    const app = await renderApp({ path: `rinks/${rink.id}` });

    await pressButton('Search the web for Oak & Elm');

    expect(app.services.links.openUrl).toHaveBeenCalledWith(
      'https://www.google.com/search?q=Oak%20%26%20Elm%20Toronto%2C%20ON%20skating%20hours',
    );
  });

  it('shares a link to the landing page of the rink', async () => {
    const rink = await createTestRink();
    const app = await renderApp({ path: `rinks/${rink.id}` });

    await pressButton('Share this rink');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      `Cedar Park Rink in Toronto, ON, on Fresh Sheet: ${FUNCTIONS_BASE_URL}/web/rinks/${rink.id}`,
    );
  });

  it('opens a photo full screen', async () => {
    const rink = await createTestRink({ photoUrls: ['photo/first', 'photo/second'] });
    await renderApp({ path: `rinks/${rink.id}` });

    await pressButton('Open photo 1 of 2');

    expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
  });

  it('shows a rink in its first render, without awaiting a request', async () => {
    const { app, rink } = await openMapWithRink();
    await app.setNetwork('dead');

    await pressButton(`Pin ${rink.id}`);

    expect(screen.getByRole('heading', { name: 'Cedar Park Rink' })).toBeOnTheScreen();
  });

  it('opens offline, from the directory, a rink that was never viewed', async () => {
    const { app, rink } = await openMapWithRink();
    await app.setNetwork('offline');

    await app.restart({ path: `rinks/${rink.id}` });

    expect(await screen.findByRole('heading', { name: 'Cedar Park Rink' })).toBeOnTheScreen();
    expect(screen.getByText(/Showing details saved/)).toBeOnTheScreen();
  });

  it("shows offline the condition that a rink's pin had", async () => {
    const { app, rink } = await openMapWithRink();
    await createTestReport({ rinkId: rink.id, rating: 2 });
    const name = `Pin ${rink.id}`;
    await screen.findByRole('button', { name, value: { text: 'poor 2 solid' } });
    await app.setNetwork('offline');

    await app.restart({ path: `rinks/${rink.id}` });

    expect(await screen.findByRole('button', { name: 'All reports' })).toBeOnTheScreen();
    expect(screen.getByText('Poor')).toBeOnTheScreen();
  });

  it('says that a rink is no longer listed when it is hidden while open', async () => {
    const rink = await createTestRink();
    await renderApp({ path: `rinks/${rink.id}` });
    await screen.findByRole('heading', { name: 'Cedar Park Rink' });

    await db.doc(`rinks/${rink.id}`).update({ status: 'hidden' });

    expect(await screen.findByText('This rink is no longer listed')).toBeOnTheScreen();
  });

  it.each(['deleted-rink', 'a%2Fb'])(
    'says that the linked rink %s is not listed',
    async (rinkId) => {
      await renderApp({ path: `rinks/${rinkId}` });

      expect(await screen.findByText('This rink is no longer listed')).toBeOnTheScreen();
    },
  );

  it("does not show another user's pending rink", async () => {
    const rink = await createTestRink({ status: 'pending', createdBy: 'other-user' });

    await renderApp({ path: `rinks/${rink.id}`, user: await createTestUser() });

    expect(await screen.findByText('This rink is no longer listed')).toBeOnTheScreen();
  });

  it("records a guest's view and direction tap", async () => {
    const rink = await createTestRink();
    await renderApp({ path: `rinks/${rink.id}` });

    await pressButton('Directions');

    await waitFor(async () =>
      expect(await readEventKinds(rink.id)).toEqual(['directions', 'view']),
    );
  });

  it('records a new favorite', async () => {
    const rink = await createTestRink();
    await renderApp({ path: `rinks/${rink.id}`, user: await createTestUser() });

    await pressButton('Add Cedar Park Rink to favorites');

    await waitFor(async () => expect(await readEventKinds(rink.id)).toContain('favorite'));
  });
});
