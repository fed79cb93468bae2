import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import * as searchIndexModule from '@fresh-sheet/domain/search/searchIndex';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as artTintModule from '@/components/directory/rinkArtTint';
import { pressButton } from '../support/interactions';
import { typeSearch, waitForPin } from '../support/mapQueries';
import { type RenderAppOptions, renderApp } from '../support/renderApp';
import { TestMapView } from '../support/TestMapView';
import { createListedRink, createTestRink, reserveLocation } from '../support/testRinks';
import { createTestUser } from '../support/testUsers';

let nearbyRink: Rink;
let distantRink: Rink;

beforeAll(async () => {
  const { lat, lng } = await reserveLocation();
  nearbyRink = await createTestRink({ lat, lng, name: 'Juniper Arena' });
  await createTestRink({ lat: lat + 0.022, lng, name: 'Juniper Roller Hall' });
  await createTestRink({ lat: lat + 0.022, lng, name: 'Juniper Annex' });
  distantRink = await createListedRink({
    lat: lat + 0.5,
    lng,
    name: 'Summit Rink',
    city: 'Zephyr Falls',
  });
});

async function openMap(options: RenderAppOptions = {}) {
  const app = await renderApp({ location: nearbyRink, ...options });
  await waitForPin(nearbyRink, 'none');
  return app;
}

it('moves the map to a chosen city', async () => {
  await openMap();

  typeSearch('zephir falls');
  await pressButton(/^Zephyr Falls, ON/);

  await waitForPin(distantRink, 'none');
});

it('looks for events around the chosen city when the phone has no location', async () => {
  await renderApp({ locationPermission: 'denied' });
  typeSearch('zephyr');
  await pressButton(/^Zephyr Falls, ON/);

  await pressButton(/^Events/);

  expect(await screen.findByRole('button', { name: 'Rinks: Zephyr Falls' })).toBeVisible();
});

it('builds the index before the user opens the search', async () => {
  const buildIndex = jest.spyOn(searchIndexModule, 'buildSearchIndexInSteps');

  await openMap();

  await waitFor(() => expect(buildIndex).toHaveBeenCalled());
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
  typeSearch('juniper');
  await screen.findByRole('heading', { name: 'Rinks' });
  // Each render of a rink's row calls this function for its thumbnail.
  const getRinkArtTint = jest.spyOn(artTintModule, 'getRinkArtTint');

  fireEvent.changeText(screen.getByRole('searchbox'), 'juniper annex');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Juniper Roller/ })).not.toBeOnTheScreen(),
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

describe('offline', () => {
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

    await waitForPin(distantRink, 'none');
  });
});
