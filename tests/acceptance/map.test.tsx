import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as artTintModule from '@/components/directory/rinkArtTint';
import { db, writeData } from '../support/adminClient';
import { buildReport } from '../support/builders';
import { pressButton, pressByRole } from '../support/interactions';
import { type RenderAppOptions, renderApp } from '../support/renderApp';
import { TestMapView } from '../support/TestMapView';
import { createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser } from '../support/testUsers';

const CONTINENT_VIEW = { text: '42.00, -96.00 zoom 2.0' };

let location: Coordinates;
let rinks: Record<'pond' | 'arena' | 'court' | 'hidden' | 'distant', Rink>;

/** A degree of latitude is 111 km. */
function createRinkAt(latOffset: number, overrides: Partial<Rink>): Promise<Rink> {
  return createTestRink({
    ...location,
    lat: location.lat + latOffset,
    city: 'Mapleton',
    ...overrides,
  });
}

beforeAll(async () => {
  location = await reserveLocation();
  rinks = {
    pond: await createRinkAt(0.005, { name: 'Willow Pond', setting: 'outdoor' }),
    arena: await createRinkAt(0.02, { name: 'Quarry Arena' }),
    court: await createRinkAt(-0.015, {
      name: 'Depot Court',
      surface: 'roller',
      setting: 'outdoor',
    }),
    hidden: await createRinkAt(0.03, { name: 'Hidden Rink', status: 'hidden' }),
    distant: await createRinkAt(0.5, { name: 'Summit Rink', city: 'Zephyr Falls' }),
  };
  await createRinkAt(0.022, { name: 'Quarry Roller Hall', surface: 'roller' });
  await createRinkAt(0.0221, { name: 'Quarry Annex' });
  await createRinkAt(-0.03, { name: 'Gemini East' });
  await createRinkAt(-0.03, { name: 'Gemini West' });
  const report = buildReport({ rinkId: rinks.pond.id, rating: 5 });
  await writeData(COLLECTIONS.reports, report.id, report);
  await rebuildDirectoryShards(db, Date.now());
});

function queryPin(rink: Rink) {
  return screen.queryByRole('button', { name: `Pin ${rink.id}` });
}

function waitForPin(rink: Rink, text: string) {
  return waitFor(() => expect(queryPin(rink)).toHaveAccessibilityValue({ text }));
}

function listMarkLabels(): string[] {
  return screen.queryAllByLabelText(/^(Pin|Cluster) /).map(({ props }) => props.accessibilityLabel);
}

function listRinkNames(): string[] {
  return screen
    .getAllByText(/^(Willow Pond|Quarry Arena|Depot Court)$/)
    .map(({ props }) => props.children);
}

function typeSearch(text: string): void {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function openMap(options: RenderAppOptions = {}) {
  const app = await renderApp({ location, ...options });
  await waitForPin(rinks.pond, 'good 5 solid');
  return app;
}

describe('pins', () => {
  it('check 1: shows a guest nearby rinks as clusters, and opens one', async () => {
    await openMap({ locationPermission: 'undetermined' });
    expect(queryPin(rinks.hidden)).toBeNull();
    expect(queryPin(rinks.arena)).toBeNull();

    await pressButton('Cluster of 3 rinks');
    await pressButton(`Pin ${rinks.arena.id}`);

    expect(await screen.findByRole('heading', { name: 'Quarry Arena' })).toBeVisible();
  });

  it.each(['Gemini East', 'Gemini West'])('opens %s, which shares its coordinate', async (name) => {
    await openMap();

    await pressButton('Cluster of 2 rinks');
    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });

  it('ages a pin without a reload', async () => {
    const app = await openMap();

    await app.advanceClock(7 * HOUR_MS);
    await waitForPin(rinks.pond, 'good 5 ring');

    await app.advanceClock(18 * HOUR_MS);
    await waitForPin(rinks.pond, 'none');
  });

  it('shows the best ice in view on a card', async () => {
    await openMap();

    expect(screen.getByRole('heading', { name: 'Best ice nearby' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Willow Pond' })).toHaveTextContent(/Perfect/);
  });

  it('keeps the same pin data through a clock tick', async () => {
    const MapView = jest.fn(TestMapView);
    const app = await openMap({ services: { MapView } });
    const pins = MapView.mock.lastCall?.[0].pins;

    await app.advanceClock(MINUTE_MS);

    expect(MapView.mock.lastCall?.[0].pins).toBe(pins);
  });

  it('does not render the map while the user types', async () => {
    const MapView = jest.fn(TestMapView);
    await openMap({ services: { MapView } });
    typeSearch('');
    await screen.findByRole('heading', { name: 'Nearby' });
    MapView.mockClear();

    fireEvent.changeText(screen.getByRole('searchbox'), 'zephyr');

    await screen.findByRole('button', { name: /^Zephyr Falls, ON/ });
    expect(MapView).not.toHaveBeenCalled();
  });

  it('does not render the map when a heart is toggled', async () => {
    const MapView = jest.fn(TestMapView);
    await openMap({ user: await createTestUser(), services: { MapView } });
    await pressButton(`Pin ${rinks.pond.id}`);
    await screen.findByText('No reviews yet');
    MapView.mockClear();

    await pressButton('Add Willow Pond to favorites');

    await screen.findByRole('heading', { name: 'Know before you go' });
    expect(MapView).not.toHaveBeenCalled();
  });
});

describe('filters', () => {
  it('check 2: keeps only outdoor roller rinks and counts 2 on the chip', async () => {
    await openMap();

    await pressByRole('checkbox', 'Outdoor');
    await pressByRole('checkbox', 'Roller');

    expect(listMarkLabels()).toEqual([`Pin ${rinks.court.id}`]);
    expect(screen.getByRole('button', { name: 'Filters · 2' })).toBeVisible();
  });

  it('counts the matching rinks while the sheet is open', async () => {
    await openMap();
    await pressButton('Filters');

    await pressByRole('checkbox', 'Indoor');

    expect(screen.getByRole('button', { name: 'Show 5 rinks' })).toBeVisible();
  });

  it('says that hours are missing when Open now empties the view', async () => {
    await openMap();

    await pressByRole('checkbox', 'Open now');

    expect(await screen.findByText("Many haven't listed their hours.")).toBeVisible();
  });

  it('leads from Open now to the sessions of the rinks that it hides', async () => {
    await openMap();
    await pressByRole('checkbox', 'Open now');

    await pressButton('See sessions');

    expect(await screen.findByRole('heading', { name: 'Events' })).toBeVisible();
  });

  it('keeps only rinks with a good current report for Good ice', async () => {
    await openMap();

    await pressByRole('checkbox', 'Good ice');

    expect(listMarkLabels()).toEqual([`Pin ${rinks.pond.id}`]);
  });
});

describe('list and location', () => {
  it('lists rinks nearest first, even without a map token', async () => {
    await renderApp({ location, services: { MapView: null } });

    await screen.findByRole('heading', { name: '7 rinks · Nearest first' });
    expect(listRinkNames()).toEqual(['Willow Pond', 'Depot Court', 'Quarry Arena']);
  });

  it('lists rinks by name when location is denied', async () => {
    await renderApp({ locationPermission: 'denied' });
    typeSearch('mapleton');
    await pressButton(/^Mapleton, ON/);

    await pressButton('List');

    await screen.findByRole('heading', { name: '7 rinks · A to Z' });
    expect(listRinkNames()).toEqual(['Depot Court', 'Quarry Arena', 'Willow Pond']);
  });

  it.each<[string, RenderAppOptions]>([
    ['Location is off', { locationPermission: 'denied' }],
    ["We can't find you right now", { location: null }],
    ['Fresh Sheet covers the US and Canada', { location: { lat: 51.5, lng: -0.1 } }],
  ])('opens on the continent and says "%s"', async (title, options) => {
    await renderApp(options);

    expect(await screen.findByText(title)).toBeVisible();
    expect(screen.getByLabelText('Map view')).toHaveAccessibilityValue(CONTINENT_VIEW);
  });
});

describe('search', () => {
  it('moves the map to a chosen city', async () => {
    await openMap();

    typeSearch('zephir falls');
    await pressButton(/^Zephyr Falls, ON/);

    await waitForPin(rinks.distant, 'none');
  });

  it('offers a recent search after a restart', async () => {
    const app = await openMap();
    typeSearch('zephyr');
    await pressButton(/^Zephyr Falls, ON/);

    await app.restart();
    typeSearch('');

    expect(await screen.findByRole('button', { name: /^Zephyr Falls, ON/ })).toBeVisible();
  });

  it('forgets recent searches at sign-out', async () => {
    const app = await openMap({ user: await createTestUser() });
    typeSearch('zephyr');
    await pressButton(/^Zephyr Falls, ON/);

    await app.firebase.auth.signOut();
    typeSearch('');

    await screen.findByRole('heading', { name: 'Nearby' });
    expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();
  });

  it('does not render a result again while it keeps matching', async () => {
    await openMap();
    typeSearch('quarry');
    await screen.findByRole('heading', { name: 'Rinks' });
    // Each render of a rink's row calls this function for its thumbnail.
    const getRinkArtTint = jest.spyOn(artTintModule, 'getRinkArtTint');

    fireEvent.changeText(screen.getByRole('searchbox'), 'quarry annex');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Quarry Roller/ })).toBeNull(),
    );
    expect(getRinkArtTint).not.toHaveBeenCalled();
  });

  it('leads from an empty result to Add rink, with the name filled in', async () => {
    await openMap({ user: await createTestUser() });
    typeSearch('Xylophone Gardens');
    await screen.findByRole('heading', { name: 'No match for “Xylophone Gardens”' });

    await pressButton(/^Add a rink/);

    expect(await screen.findByLabelText('Rink name')).toHaveDisplayValue('Xylophone Gardens');
  });
});

describe('offline', () => {
  it.each(['offline', 'dead'] as const)(
    'shows cached pins after a cold start on a network that is %s',
    async (network) => {
      const app = await openMap();

      await app.setNetwork(network);
      await app.restart();

      await waitForPin(rinks.pond, 'good 5 solid');
      expect(await screen.findByText('Offline')).toBeVisible();
      expect(queryPin(rinks.court)).toBeOnTheScreen();
    },
  );

  it('searches the cache after a cold start', async () => {
    const app = await openMap();
    await app.setNetwork('offline');
    await app.restart();

    typeSearch('zephyr');

    expect(await screen.findByRole('button', { name: /^Zephyr Falls, ON/ })).toBeVisible();
  });

  it('reopens on the last map area', async () => {
    const app = await openMap();
    await app.setNetwork('offline');
    typeSearch('zephyr');
    await pressButton(/^Zephyr Falls, ON/);

    await app.restart();

    await waitForPin(rinks.distant, 'none');
  });
});
