import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { act, screen } from '@testing-library/react-native';
import { db } from '../support/adminClient';
import { pressButton, pressByRole } from '../support/interactions';
import { listMarkerLabels, queryPin, typeSearch, waitForPin } from '../support/mapQueries';
import { type RenderAppOptions, renderApp } from '../support/renderApp';
import { TestMapView } from '../support/TestMapView';
import { createTestReport } from '../support/testContributions';
import { createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser } from '../support/testUsers';

const CONTINENT_VIEW = { text: '42.00, -96.00 zoom 2.0' };

let location: Coordinates;
let rinks: Record<'pond' | 'court', Rink>;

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

    court: await createRinkAt(-0.015, {
      name: 'Depot Court',
      surface: 'roller',
      setting: 'outdoor',
    }),
  };
  await createRinkAt(0.03, { name: 'Hidden Rink', status: 'hidden' });
  await createRinkAt(0.5, { name: 'Distant Rink', city: 'Birchwood' });
  await createRinkAt(0.02, { name: 'Quarry Arena' });
  await createRinkAt(0.022, { name: 'Quarry Roller Hall', surface: 'roller' });
  await createRinkAt(0.0221, { name: 'Quarry Annex' });
  await createRinkAt(-0.03, { name: 'Gemini East' });
  await createRinkAt(-0.03, { name: 'Gemini West' });
  await createTestReport({ rinkId: rinks.pond.id, rating: 5 });
  await rebuildDirectoryShards(db, Date.now());
});

function listRinkNames(): string[] {
  return screen
    .getAllByText(/^(Willow Pond|Quarry Arena|Depot Court)$/)
    .map(({ props }) => props.children);
}

async function openMap(options: RenderAppOptions = {}) {
  const app = await renderApp({ location, ...options });
  await waitForPin(rinks.pond, 'good 5 solid');
  return app;
}

describe('pins', () => {
  it.each(['Gemini East', 'Gemini West'])('opens %s, which shares its coordinate', async (name) => {
    await openMap();

    await pressButton('Cluster of 2 rinks');
    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });

  it.each([
    [7, 'good 5 ring'],
    [25, 'none'],
  ])('changes a pin after %i h to "%s" without a reload', async (ageHours, expectedValue) => {
    const app = await openMap();

    await app.advanceClock(ageHours * HOUR_MS);

    await waitForPin(rinks.pond, expectedValue);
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

    expect(listMarkerLabels()).toEqual([`Pin ${rinks.pond.id}`]);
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

it('leads to the list when the map has no tiles', async () => {
  const MapView = jest.fn(TestMapView);
  await openMap({ services: { MapView } });

  act(() => MapView.mock.lastCall?.[0].onAvailabilityChange?.(false));
  await pressButton('Show list');

  expect(await screen.findByRole('heading', { name: /Nearest first/ })).toBeVisible();
});

describe('offline', () => {
  it.each([
    ['offline', "You're offline"],
    ['dead', "Can't reach Fresh Sheet"],
  ] as const)('explains a first launch on a network that is %s', async (network, title) => {
    await renderApp({ network });

    expect(await screen.findByText(title)).toBeVisible();
  });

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
});
