import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { deleteDocuments } from '@fresh-sheet/functions/core/documents';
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

it('leaves one complete entry when a run died before storing its state', async () => {
  const follower = await scenario.createFollower();
  await publishSessions(buildSession(), buildSession({ startMinute: 13 * 60 + 30 }));
  await runJobAt('2027-01-15T13:00');
  await deleteDocuments(scenario.db.collection(COLLECTIONS.reminderStates));

  await runJobAt('2027-01-15T13:30');

  expect(await scenario.readInboxBodies(follower)).toEqual([
    'Coming up: Open skate on Saturday at 1:00 PM, then 1 more session.',
  ]);
});

it('stores no state for a follower whose favorite is deleted during the run', async () => {
  await scenario.createFollower();
  await publishSessions(buildSession());
  jest.spyOn(scenario.context.pushSender, 'send').mockImplementation(async () => {
    await deleteDocuments(scenario.db.collection(COLLECTIONS.favorites));
    return 'sent';
  });

  await runJobAt('2027-01-15T13:00');

  expect((await scenario.db.collection(COLLECTIONS.reminderStates).get()).size).toBe(0);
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
  await scenario.createFollower();
  await publishSessions(buildSession());

  await runJobAt('2027-01-15T13:00');

  expect(scenario.listPushBodies()).toEqual([OPEN_SKATE_REMINDER]);
});
