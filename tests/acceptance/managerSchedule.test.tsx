import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { screen } from '@testing-library/react-native';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressByRole,
  setSwitch,
} from '../support/interactions';
import { renderApp, type TestApp } from '../support/renderApp';
import { buildCancellation, buildSession } from '../support/sessionBuilders';
import { buildPickedFile } from '../support/testFiles';
import { createTestRink } from '../support/testRinks';
import { createTestSchedule, readSchedule } from '../support/testSchedules';
import { createTestManager } from '../support/testUsers';

/** A Monday that is also in the future for the server, whose clock cannot be set. */
const NOW = Date.parse('2090-01-02T09:00-05:00');

const SHINNY = buildSession({
  type: 'drop_in_hockey',
  title: 'Shinny',
  sheetName: 'Pad A',
  date: '2090-01-02',
  startMinute: 19 * 60,
  repeatWeekly: true,
  weekdays: ['mon'],
});

let rinkId: string;

beforeEach(async () => {
  rinkId = (await createTestRink()).id;
});

async function openEditor(sessions: Session[] = []): Promise<TestApp> {
  await createTestSchedule(rinkId, sessions);
  const path = `${buildAppPath('managerDashboard', rinkId)}?tab=schedule`;
  return renderApp({ user: await createTestManager(rinkId), path, now: NOW });
}

async function readSessions(): Promise<Session[] | undefined> {
  return (await readSchedule(rinkId))?.sessions;
}

describe('editing', () => {
  it('publishes once when the first reply is lost', async () => {
    const app = await openEditor();
    await pressButton('Add session');
    app.dropNextReply();
    await pressButton('Publish session');
    await screen.findByText(/We couldn't reach Fresh Sheet/);

    await pressButton('Publish session');
    await screen.findByText('Session published');

    expect(await readSessions()).toHaveLength(1);
  });

  it('asks for a weekday when a weekly session has none', async () => {
    await openEditor();
    await pressButton('Add session');
    await setSwitch('Repeat weekly', true);

    await pressByRole('checkbox', 'Monday');
    await pressButton('Publish session');

    expect(await screen.findByText('Choose at least one day.')).toBeVisible();
  });

  it('changes every date of a series', async () => {
    await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Edit series');
    await fillField('Price (optional)', '$12');
    await pressButton('Save changes');
    await screen.findByText('Session updated');

    expect(await readSessions()).toEqual([{ ...SHINNY, priceNote: '$12' }]);
  });

  it('asks before publishing a duplicate that overlaps on one sheet', async () => {
    const app = await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Duplicate series');
    await pressButton('Publish session');
    await screen.findByText('2 sessions published');

    expect(app.services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Overlaps 1 session on Pad A' }),
    );
  });

  it('publishes a duplicate on another sheet without asking', async () => {
    const app = await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Duplicate series');
    await fillField('Sheet (optional)', 'Pad B');
    await pressButton('Publish session');
    await screen.findByText('2 sessions published');

    expect(app.services.dialogs.confirm).not.toHaveBeenCalled();
  });

  it('moves one date of a series', async () => {
    await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Change the time');
    await pickDateTime('Starts', new Date(2026, 0, 15, 20, 30));
    await pressButton('Change this date only');

    expect(
      await screen.findByRole('button', { name: /^Shinny, New time, 8:30 PM to 9:30 PM/ }),
    ).toBeVisible();
  });

  it('cancels one date with a reason', async () => {
    await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Cancel this date');
    await pressByRole('radio', 'Tournament');
    await pressButton('Cancel on Mon, Jan 2');
    await screen.findByText('Session cancelled');

    expect(await readSessions()).toEqual([
      { ...SHINNY, exceptions: { '2090-01-02': buildCancellation('Tournament') } },
    ]);
  });

  it('closes a whole day', async () => {
    await openEditor([SHINNY, buildSession({ date: '2090-01-02' })]);

    await pressButton('Close a day');
    await pressButton('Close Mon, Jan 2');

    expect(await screen.findAllByRole('button', { name: /Cancelled/ })).toHaveLength(2);
  });

  it('reopens a closed day', async () => {
    await openEditor([{ ...SHINNY, exceptions: { '2090-01-02': buildCancellation() } }]);

    await pressButton('Reopen this day');

    expect(await screen.findByRole('button', { name: /^Shinny, 7:00 PM/ })).toBeVisible();
  });

  it('deletes a series', async () => {
    await openEditor([SHINNY]);

    await pressButton(/^Shinny/);
    await pressButton('Delete series');

    expect(await screen.findByText('Publish your season')).toBeVisible();
  });
});

describe('import', () => {
  const WEEKLY_HEADER = 'Title,Days,Start,End,Sheet';

  async function chooseFile(app: TestApp, rows: string[]): Promise<void> {
    app.services.filePicker.pickFile.mockResolvedValueOnce(
      buildPickedFile('season.csv', rows.join('\n')),
    );
    await pressButton('Import file');
    await pressButton('Choose a file');
  }

  async function publishFile(): Promise<void> {
    await pressButton(/^Publish/);
    await screen.findByText('Schedule published');
  }

  it('publishes 60 weekly sessions on two sheets with three taps', async () => {
    const rows = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].flatMap((day) =>
      [16, 17, 18, 19, 20, 21].flatMap((hour) => [
        `Public skate,${day},${hour}:00,${hour}:50,Pad A`,
        `Stick and puck,${day},${hour}:00,${hour}:50,Pad B`,
      ]),
    );

    await chooseFile(await openEditor(), [WEEKLY_HEADER, ...rows]);
    await pressButton('Publish 60 changes');

    expect(await screen.findByText('60 sessions published')).toBeVisible();
  });

  it('publishes a corrected type', async () => {
    await chooseFile(await openEditor(), [WEEKLY_HEADER, 'Night Owls,Tue,22:00,23:00,Pad A']);

    await pressButton('Choose a type');
    await pressByRole('radio', 'League');
    await publishFile();

    expect(await readSessions()).toMatchObject([{ title: 'Night Owls', type: 'league' }]);
  });

  it('reads ambiguous dates in the order that the manager chooses', async () => {
    await chooseFile(await openEditor(), ['Title,Date,Start,End', 'Shinny,03/04/2090,19:00,20:00']);

    await pressButton(/^Day first/);
    await publishFile();

    expect(await readSessions()).toMatchObject([{ date: '2090-04-03' }]);
  });

  it('previews what changes in a session that was imported earlier', async () => {
    const app = await openEditor([{ ...SHINNY, importHash: 'earlier' }]);

    await chooseFile(app, [WEEKLY_HEADER, 'Shinny,Mon,19:00,20:30,Pad A']);

    expect(await screen.findByText('Time: 7:00 – 8:00 PM → 7:00 – 8:30 PM')).toBeVisible();
  });

  it('keeps absent sessions on request', async () => {
    const app = await openEditor([{ ...SHINNY, importHash: 'earlier' }]);
    await chooseFile(app, [WEEKLY_HEADER, 'Public skate,Sat,13:00,14:00,Pad B']);

    await pressByRole('radio', 'Removed, 1');
    await setSwitch('Keep earlier sessions', true);
    await publishFile();

    expect(await readSessions()).toHaveLength(2);
  });

  it('asks before it removes absent sessions', async () => {
    const app = await openEditor([{ ...SHINNY, importHash: 'earlier' }]);
    await chooseFile(app, [WEEKLY_HEADER, 'Public skate,Sat,13:00,14:00,Pad B']);

    await publishFile();

    expect(app.services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Remove 1 session?' }),
    );
  });

  it('shares a template', async () => {
    const app = await openEditor();

    await pressButton('Import file');
    await pressButton(/^Get the template/);

    expect(app.services.sharing.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringMatching(/^Title,Days,Date/) }),
    );
  });
});
