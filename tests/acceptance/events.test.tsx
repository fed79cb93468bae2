import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { db } from '../support/adminClient';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { type RenderAppOptions, renderApp, type TestApp } from '../support/renderApp';
import {
  ADULT_SHINNY,
  createScheduledRink,
  FAMILY_SKATE,
  NOW,
  STICK_TIME,
} from '../support/scheduleScenario';
import { createTestFavorite } from '../support/testFavorites';
import { createTestRink, reserveLocation } from '../support/testRinks';
import { createTestSchedule } from '../support/testSchedules';
import { createTestUser } from '../support/testUsers';

let location: Coordinates;

let pond: Rink;
let unscheduledRink: Rink;

function openEvents(options: RenderAppOptions = {}): Promise<TestApp> {
  return renderApp({ now: NOW, location, path: 'events', ...options });
}

beforeAll(async () => {
  location = await reserveLocation();
  await createScheduledRink({ ...location, name: 'Granite Arena', city: 'Skateville' }, [
    FAMILY_SKATE,
    ADULT_SHINNY,
  ]);
  pond = await createScheduledRink({ ...location, lat: location.lat + 0.02, name: 'Heron Pond' }, [
    STICK_TIME,
  ]);
  unscheduledRink = await createTestRink({
    ...(await reserveLocation()),
    name: 'Prairie Rink',
    phone: '+14165550123',
  });
  await rebuildDirectoryShards(db, Date.now());
});

beforeEach(() => {
  // The phone is in Toronto, whatever the zone of the host.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
});

describe('Events', () => {
  it('shows a public skate for Saturday three taps from launch', async () => {
    await renderApp({ now: NOW, location });

    await pressButton(/^Events/);
    await pressByRole('radio', 'Saturday, January 9');
    await pressByRole('checkbox', 'Open skate');

    expect(
      await screen.findByLabelText(
        'Family skate, 1:00 PM to 2:00 PM, Granite Arena, <0.1 km · All ages · $4',
      ),
    ).toBeVisible();
    expect(screen.queryByText('Adult shinny')).toBeNull();
  });

  it("shows a rink's first schedule after a pull to refresh", async () => {
    const town = await reserveLocation();
    await createScheduledRink(town, [ADULT_SHINNY]);
    await rebuildDirectoryShards(db, Date.now());
    await openEvents({ location: town });
    await screen.findByText('Adult shinny');
    await createScheduledRink(town, [{ ...ADULT_SHINNY, title: 'Opening night' }]);
    await rebuildDirectoryShards(db, Date.now());

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Opening night')).toBeVisible();
  });

  it('hides adult sessions from a child', async () => {
    await openEvents();
    await screen.findByText('Adult shinny');

    await pressButton('Age: Anyone');
    await pressByRole('radio', /^Child/);

    expect(await screen.findByText('No sessions for kids left today')).toBeVisible();
  });

  it('leads from an empty day to the next one with a match', async () => {
    await openEvents();
    await pressByRole('checkbox', 'Stick & puck');
    await screen.findByText('The next one is Tuesday at 7:00 AM at Heron Pond.');

    await pressButton('Show Tuesday');

    expect(await screen.findByText('Stick time')).toBeVisible();
  });

  it('starts on favorites and switches to nearby', async () => {
    const user = await createTestUser();
    await createTestFavorite(user.id, pond.id);
    await openEvents({ user });
    await screen.findByText('No sessions left today');

    await pressButton('Rinks: Favorites');
    await pressByRole('radio', 'Nearby');

    expect(await screen.findByText('Adult shinny')).toBeVisible();
  });

  it('lets a user without a location pick a town', async () => {
    await openEvents({ locationPermission: 'denied' });

    await pressButton('Choose a town');
    await fillField(/^Search/, 'Skateville');
    await pressButton(/^Skateville/);

    expect(await screen.findByText('Adult shinny')).toBeVisible();
  });

  it('offers the phone of nearby rinks where none has a schedule', async () => {
    const app = await openEvents({ location: unscheduledRink });

    await pressButton('Call Prairie Rink');

    expect(app.services.links.openUrl).toHaveBeenCalledWith('tel:+14165550123');
  });

  it('shows a cancellation in an open session sheet, although the list has no listener', async () => {
    const rink = await createScheduledRink(await reserveLocation(), [STICK_TIME]);
    await rebuildDirectoryShards(db, Date.now());
    await openEvents({ location: rink });
    await pressByRole('radio', 'Tuesday, January 12');
    await pressButton(/Stick time/);

    await createTestSchedule(rink.id, [{ ...STICK_TIME, cancelled: true }], { now: NOW });

    expect(await screen.findByText('This session is cancelled')).toBeOnTheScreen();
  });
});
