import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { db } from '../support/adminClient';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { type RenderAppOptions, renderApp, type TestApp } from '../support/renderApp';
import { buildCancellation, buildSession } from '../support/sessionBuilders';
import { createTestFavorite } from '../support/testFavorites';
import { createTestRink, reserveLocation } from '../support/testRinks';
import { createTestSchedule } from '../support/testSchedules';
import { createTestUser } from '../support/testUsers';

/** A Friday. */
const NOW = Date.parse('2027-01-08T17:41-05:00');

const FAMILY_SKATE = buildSession({
  title: 'Family skate',
  date: '2027-01-09',
  repeatWeekly: true,
  weekdays: ['sat'],
  minAge: 0,
  priceNote: '$4',
});
const ADULT_SHINNY = buildSession({
  type: 'drop_in_hockey',
  title: 'Adult shinny',
  date: '2027-01-08',
  startMinute: 17 * 60,
  repeatWeekly: true,
  weekdays: ['fri', 'sat'],
  minAge: 18,
});
const STICK_TIME = buildSession({
  type: 'stick_and_puck',
  title: 'Stick time',
  date: '2027-01-12',
  startMinute: 7 * 60,
});

let location: Coordinates;
let arena: Rink;
let pond: Rink;
let unscheduledRink: Rink;

async function createScheduledRink(overrides: Partial<Rink>, sessions: Session[]): Promise<Rink> {
  const rink = await createTestRink(overrides);
  await createTestSchedule(rink.id, sessions, { now: NOW });
  return rink;
}

function openSchedule(rink: Rink): Promise<TestApp> {
  return renderApp({ now: NOW, path: buildAppPath('schedule', rink.id) });
}

function openEvents(options: RenderAppOptions = {}): Promise<TestApp> {
  return renderApp({ now: NOW, location, path: 'events', ...options });
}

beforeAll(async () => {
  location = await reserveLocation();
  arena = await createScheduledRink({ ...location, name: 'Granite Arena', city: 'Skateville' }, [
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
});

describe('Schedule', () => {
  it.each([
    ['2027-01-23', 'Saturday, January 23'],
    ['2027-01-01', 'Friday, January 8'],
    ['invalid', 'Friday, January 8'],
  ])('opens a link with date "%s" on %s', async (date, expectedDay) => {
    await renderApp({ now: NOW, path: `rinks/${arena.id}/schedule?date=${date}` });

    expect(await screen.findByRole('radio', { name: expectedDay })).toBeChecked();
  });

  it('strikes a session through when it is cancelled while on screen', async () => {
    const rink = await createScheduledRink({}, [FAMILY_SKATE]);
    await openSchedule(rink);
    await screen.findByText('Family skate');

    const exceptions = { '2027-01-09': buildCancellation('Tournament') };
    await createTestSchedule(rink.id, [{ ...FAMILY_SKATE, exceptions }], { now: NOW });

    await screen.findByLabelText(/^Family skate, Cancelled, .*Tournament$/);
    expect(screen.getByText('Family skate')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it("keeps Seattle's Monday 23:00 on Monday, labelled as rink time", async () => {
    const session = buildSession({ date: '2027-01-11', startMinute: 23 * 60 });
    await openSchedule(await createScheduledRink({ timeZone: 'America/Los_Angeles' }, [session]));

    await pressButton('Open skate, 11:00 PM to 12:00 AM');

    expect(await screen.findByText('Monday, January 11')).toBeVisible();
    expect(screen.getByText('1 h · Rink time, 3 h behind you')).toBeVisible();
  });

  it('is readable offline after a restart, in a week that was never opened', async () => {
    const app = await openSchedule(arena);
    await screen.findByText('Family skate');
    await app.setNetwork('offline');
    await app.restart({ path: buildAppPath('schedule', arena.id) });

    await pressButton('Next week');

    expect(await screen.findByText('Sat, Jan 16')).toBeVisible();
    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('says when a rink has published nothing, and offers its phone', async () => {
    await openSchedule(unscheduledRink);

    expect(await screen.findByText('No schedule published')).toBeVisible();
    expect(await screen.findByText('(416) 555-0123')).toBeVisible();
  });

  it('adds a session to the calendar', async () => {
    const app = await openSchedule(arena);

    await pressButton(/^Family skate/);
    await pressButton('Add to calendar');

    expect(app.services.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Family skate',
        startsAt: Date.parse('2027-01-09T18:00Z'),
        endsAt: Date.parse('2027-01-09T19:00Z'),
      }),
    );
  });

  it('shares a session with its time and rink', async () => {
    const app = await openSchedule(arena);

    await pressButton(/^Family skate/);
    await pressButton('Share');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Family skate at Granite Arena\nSat, Jan 9 · 1:00 – 2:00 PM'),
    );
  });

  it('subscribes to one type', async () => {
    const app = await openSchedule(arena);

    await pressByRole('checkbox', 'Open skate');
    await pressButton('Subscribe in your calendar');
    await pressButton('Apple Calendar or Outlook');

    expect(app.services.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(`^webcal://.+/calendar/${arena.id}\\.ics\\?types=open_skate$`),
    );
  });
});

describe('an open session sheet', () => {
  let rink: Rink;

  beforeEach(async () => {
    rink = await createScheduledRink(await reserveLocation(), [STICK_TIME]);
  });

  it("shows the session's new time", async () => {
    await openSchedule(rink);
    await pressButton(/^Stick time/);

    await createTestSchedule(rink.id, [{ ...STICK_TIME, startMinute: 9 * 60 }], { now: NOW });

    // One is the row, and the other the sheet.
    await waitFor(() => expect(screen.getAllByText(/^9:00.*10:00/).length).toBe(2));
  });

  it('shows a cancellation in Events, whose list has no listener', async () => {
    await rebuildDirectoryShards(db, Date.now());
    await openEvents({ location: rink });
    await pressByRole('radio', 'Tuesday, January 12');
    await pressButton(/Stick time/);

    await createTestSchedule(rink.id, [{ ...STICK_TIME, cancelled: true }], { now: NOW });

    expect(await screen.findByText('This session is cancelled')).toBeOnTheScreen();
  });

  it("says so when the rink's only session is deleted", async () => {
    await renderApp({ now: NOW, path: buildAppPath('rink', rink.id) });
    await pressButton(/^Stick time/);

    await createTestSchedule(rink.id, [], { now: NOW });

    expect(await screen.findByText('No longer on the schedule')).toBeOnTheScreen();
  });
});

it('shows the next five sessions on Rink detail, starting with the one that is on now', async () => {
  await renderApp({ now: NOW, path: buildAppPath('rink', arena.id) });

  const rows = await screen.findAllByLabelText(/^(Adult shinny|Family skate)/);

  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveAccessibleName('Adult shinny, On now, Today 5:00 PM, 1 h · 18+');
});
