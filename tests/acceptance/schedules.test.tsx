import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../support/interactions';
import { renderApp, type TestApp } from '../support/renderApp';
import {
  ADULT_SHINNY,
  createScheduledRink,
  FAMILY_SKATE,
  NOW,
  STICK_TIME,
} from '../support/scheduleScenario';
import { buildCancellation, buildSession } from '../support/sessionBuilders';
import { createTestRink } from '../support/testRinks';
import { createTestSchedule } from '../support/testSchedules';

let arena: Rink;

let unscheduledRink: Rink;

function openSchedule(rink: Rink): Promise<TestApp> {
  return renderApp({ now: NOW, path: buildAppPath('schedule', rink.id) });
}

beforeAll(async () => {
  arena = await createScheduledRink({ name: 'Granite Arena' }, [FAMILY_SKATE, ADULT_SHINNY]);
  unscheduledRink = await createTestRink({ phone: '+14165550123' });
});

beforeEach(() => {
  // The phone is in Toronto, whatever the zone of the host.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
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
    rink = await createScheduledRink({}, [STICK_TIME]);
  });

  it("shows the session's new time", async () => {
    await openSchedule(rink);
    await pressButton(/^Stick time/);

    await createTestSchedule(rink.id, [{ ...STICK_TIME, startMinute: 9 * 60 }], { now: NOW });

    // Only the sheet has both times in one text.
    expect(await screen.findByText(/^9:00.*10:00/)).toBeOnTheScreen();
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
