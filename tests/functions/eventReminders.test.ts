import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type FavoriteOptions, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { deleteDocuments } from '@fresh-sheet/functions/core/documents';
import { deleteNotificationData } from '@fresh-sheet/functions/notifications/deleteNotificationData';
import { requestRescanOnRinkChange } from '@fresh-sheet/functions/notifications/reminderRescans';
import { resetFollowerDueTime } from '@fresh-sheet/functions/notifications/reminderStates';
import { retryPushes } from '@fresh-sheet/functions/notifications/retryPushes';
import { sendEventReminders } from '@fresh-sheet/functions/notifications/sendEventReminders';
import { buildRink } from '../support/builders';
import { NotificationScenario } from '../support/notificationScenario';
import { buildSession } from '../support/sessionBuilders';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { createTestSchedule } from '../support/testSchedules';

// `buildSession` starts at 13:00 on Saturday 2027-01-16.
const OPEN_SKATE_REMINDER = 'Coming up: Open skate on Saturday at 1:00 PM.';

let scenario: NotificationScenario;

beforeEach(async () => {
  silenceFunctionLogs();
  scenario = await NotificationScenario.create();
});

function parseTorontoTime(localTime: string): number {
  return Date.parse(`${localTime}-05:00`);
}

function publishSessions(...sessions: Session[]): Promise<void> {
  const now = parseTorontoTime('2027-01-10T12:00');
  return createTestSchedule(scenario.rink.id, sessions, { db: scenario.db, now });
}

function runJobAt(localTime: string): Promise<void> {
  const now = parseTorontoTime(localTime);
  scenario.context.clock.set(now);
  return sendEventReminders(scenario.context, now);
}

function runBeforeNextTransaction(action: () => Promise<void>): void {
  jest.spyOn(scenario.db, 'runTransaction').mockImplementationOnce(async (update) => {
    await action();
    return scenario.db.runTransaction(update);
  });
}

it('announces an occurrence once', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession());

  await runJobAt('2027-01-15T13:00');
  await runJobAt('2027-01-15T13:00');
  await runJobAt('2027-01-16T09:00');

  expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
});

it('announces occurrences that are due together in one push', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession(), buildSession({ title: 'Shinny', startMinute: 9 * 60 }));

  await runJobAt('2027-01-15T13:00');

  expect(scenario.listPushBodies()).toEqual([
    'Coming up: Shinny on Saturday at 9:00 AM, then 1 more session.',
  ]);
});

it('defers the next reminder past the 12 hours and the quiet hours', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession(), buildSession({ title: 'Shinny', startMinute: 15 * 60 }));
  await runJobAt('2027-01-15T13:00');

  await runJobAt('2027-01-15T15:00');
  await runJobAt('2027-01-16T06:30');
  expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);

  await runJobAt('2027-01-16T07:00');
  expect(scenario.listPushBodies().at(-1)).toBe('Coming up: Shinny on Saturday at 3:00 PM.');
});

it('reminds in the next run when a run failed before its commit', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession(), buildSession({ startMinute: 13 * 60 + 30 }));
  await runJobAt('2027-01-15T12:30');
  jest.spyOn(scenario.db, 'runTransaction').mockRejectedValueOnce(new Error('unavailable'));
  await runJobAt('2027-01-15T13:00');

  await runJobAt('2027-01-15T13:30');

  expect(scenario.listPushBodies()).toEqual([
    'Coming up: Open skate on Saturday at 1:00 PM, then 1 more session.',
  ]);
});

it('stores no state for a follower whose account is deleted during the run', async () => {
  const follower = await scenario.createFollower();
  await publishSessions(buildSession());
  await runJobAt('2027-01-15T12:30');
  runBeforeNextTransaction(() => deleteNotificationData(scenario.context, follower.id));

  await runJobAt('2027-01-15T13:00');

  expect((await scenario.db.collection(COLLECTIONS.reminderStates).get()).size).toBe(0);
});

it('sends one reminder when two runs overlap', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession());
  await runJobAt('2027-01-15T12:30');
  runBeforeNextTransaction(() => runJobAt('2027-01-15T13:01'));

  await runJobAt('2027-01-15T13:00');

  expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
});

it('honors a state that version 1.0.0 stored', async () => {
  const { id: userId } = await scenario.createFollower();
  await publishSessions(
    buildSession({ id: 'skate' }),
    buildSession({ title: 'Shinny', startMinute: 15 * 60 }),
  );
  await deleteDocuments(scenario.db.collection(COLLECTIONS.reminderRescans));
  await scenario.writeData(COLLECTIONS.reminderStates, getFavoriteId(userId, scenario.rink.id), {
    userId,
    remindedAt: parseTorontoTime('2027-01-15T13:00'),
    occurrenceKeys: ['skate_2027-01-16'],
    deleteAt: new Date('2027-07-14'),
  });

  await runJobAt('2027-01-15T15:00');
  expect(scenario.listPushBodies()).toEqual([]);

  await runJobAt('2027-01-16T07:00');
  expect(scenario.listPushBodies()).toEqual(['Coming up: Shinny on Saturday at 3:00 PM.']);
});

describe('after a run in which nothing was due', () => {
  async function saveFavorite(userId: string, options: Partial<FavoriteOptions>): Promise<void> {
    const favoriteId = await scenario.createFavorite(userId, options);
    const snapshot = await scenario.db.collection(COLLECTIONS.favorites).doc(favoriteId).get();
    await resetFollowerDueTime(scenario.context, snapshot);
  }

  async function updateRink(fields: object): Promise<void> {
    const reference = scenario.db.collection(COLLECTIONS.rinks).doc(scenario.rink.id);
    const before = await reference.get();
    await reference.update(fields);
    await requestRescanOnRinkChange(scenario.db, { before, after: await reference.get() });
  }

  it('announces a session that is added', async () => {
    await scenario.createFollower();
    const laterSession = buildSession({ date: '2027-01-30' });
    await publishSessions(laterSession);
    await runJobAt('2027-01-15T13:00');

    await publishSessions(laterSession, buildSession());
    await runJobAt('2027-01-15T13:30');

    expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
  });

  it.each([
    ['unmutes the rink', { notify: false }],
    ['follows another session type', { sessionTypes: ['league'] }],
  ])('reminds a user who %s', async (_description, initialOptions) => {
    const follower = await scenario.createFollower(initialOptions);
    await publishSessions(buildSession());
    await runJobAt('2027-01-15T13:00');

    await saveFavorite(follower.id, { notify: true, sessionTypes: [] });
    await runJobAt('2027-01-15T13:30');

    expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
  });

  it('does not remind a user who mutes the rink', async () => {
    const follower = await scenario.createFollower();
    await publishSessions(buildSession());
    await runJobAt('2027-01-15T12:30');

    await saveFavorite(follower.id, { notify: false });
    await runJobAt('2027-01-15T13:00');

    expect(scenario.listPushBodies()).toEqual([]);
  });

  it('reminds a user who changed their favorite during that run', async () => {
    const follower = await scenario.createFollower();
    await publishSessions(buildSession());
    await runJobAt('2027-01-15T12:30');
    await saveFavorite(follower.id, { sessionTypes: ['league'] });
    runBeforeNextTransaction(() => saveFavorite(follower.id, { sessionTypes: [] }));
    await runJobAt('2027-01-15T13:00');

    await runJobAt('2027-01-15T13:30');

    expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
  });

  it('reminds the followers of a rink that is restored', async () => {
    await scenario.createFollower();
    await publishSessions(buildSession());
    await updateRink({ status: 'hidden' });
    await runJobAt('2027-01-15T13:00');

    await updateRink({ status: 'active' });
    await runJobAt('2027-01-15T13:30');

    expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
  });
});

it('does not retry a failed reminder in the quiet hours', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession());
  const send = jest.spyOn(scenario.context.pushSender, 'send');
  send.mockRejectedValueOnce(new Error('service unavailable'));
  await runJobAt('2027-01-15T21:30');

  await retryPushes(scenario.context, parseTorontoTime('2027-01-15T22:00'));

  expect(send).toHaveBeenCalledTimes(1);
});

it('continues after a rink with a malformed schedule', async () => {
  await scenario.writeData(COLLECTIONS.rinks, 'a-first', buildRink({ id: 'a-first' }));
  await scenario.writeData(COLLECTIONS.schedules, 'a-first', { sessionsJson: '{' });
  await scenario.writeData(COLLECTIONS.reminderStates, 'sam_a-first', {
    rinkId: 'a-first',
    dueAt: 0,
  });
  await scenario.createFollower();
  await publishSessions(buildSession());

  await runJobAt('2027-01-15T13:00');

  expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
});
