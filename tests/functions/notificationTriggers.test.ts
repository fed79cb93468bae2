import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Report } from '@fresh-sheet/domain/reports/report';
import type { ScheduleChange } from '@fresh-sheet/domain/schedules/scheduleChange';
import { DAY_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { notifyFavorite } from '@fresh-sheet/functions/notifications/notifyManager';
import { notifyReport } from '@fresh-sheet/functions/notifications/notifyReport';
import { notifyScheduleChange } from '@fresh-sheet/functions/notifications/notifyScheduleChange';
import { buildReport, buildUser, createUniqueId } from '../support/builders';
import { NotificationScenario } from '../support/notificationScenario';
import type { TestServerContext } from '../support/serverContext';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { createManagerRole } from '../support/testUsers';
import { createUserDocument } from '../support/userDocuments';

let scenario: NotificationScenario;
let context: TestServerContext;
let actor: User;

beforeEach(async () => {
  scenario = await NotificationScenario.create();
  context = scenario.context;
  actor = await createUserDocument(context.db);
});

describe('a new report', () => {
  async function createReport(overrides: Partial<Report> = {}): Promise<string> {
    const report = buildReport({ rinkId: scenario.rink.id, userId: actor.id, ...overrides });
    await scenario.writeData(COLLECTIONS.reports, report.id, report);
    return report.id;
  }

  it('skips a muted favorite', async () => {
    const follower = await scenario.createFollower({ notify: false });

    await notifyReport(context, await createReport());

    expect(await scenario.readInboxBodies(follower)).toEqual([]);
  });

  it('skips its author', async () => {
    const author = await scenario.createFollower();

    await notifyReport(context, await createReport({ userId: author.id }));

    expect(await scenario.readInboxBodies(author)).toEqual([]);
  });

  it.each<[string, Partial<Report>]>([
    ['stale', { observedAt: Date.now() - DAY_MS }],
    ['hidden', { status: 'hidden' }],
  ])('notifies nobody when it is %s', async (_, fields) => {
    const follower = await scenario.createFollower();

    await notifyReport(context, await createReport(fields));

    expect(await scenario.readInboxBodies(follower)).toEqual([]);
  });

  it('leaves no entry when it is deleted before the entries are committed', async () => {
    const follower = await scenario.createFollower();
    const reportId = await createReport();
    jest.spyOn(context.db, 'runTransaction').mockImplementationOnce(async (update) => {
      await context.db.collection(COLLECTIONS.reports).doc(reportId).delete();
      return context.db.runTransaction(update);
    });

    await notifyReport(context, reportId);

    expect(await scenario.readInboxBodies(follower)).toEqual([]);
  });

  it("shares its collapse key with the rink's previous report", async () => {
    await scenario.createFollower();

    await notifyReport(context, await createReport());
    await notifyReport(context, await createReport());

    const collapseKeys = context.pushSender.pushes.map(({ message }) => message.collapseKey);
    expect(collapseKeys).toHaveLength(2);
    expect(collapseKeys[0]).toBe(collapseKeys[1]);
  });

  it('gives 260 followers one entry each when the first run fails after one page', async () => {
    const users = Array.from({ length: 260 }, () => buildUser());
    await Promise.all(users.map((user) => scenario.writeData(COLLECTIONS.users, user.id, user)));
    await Promise.all(users.map((user) => scenario.createFavorite(user.id)));
    const reportId = await createReport();
    const runTransaction = context.db.runTransaction.bind(context.db);
    jest
      .spyOn(context.db, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('instance terminated'));
    await expect(notifyReport(context, reportId)).rejects.toThrow('instance terminated');

    await notifyReport(context, reportId);

    const entries = await context.db.collection(COLLECTIONS.notifications).get();
    const notifiedIds = entries.docs.map((entry) => entry.get('userId'));
    expect(notifiedIds.sort()).toEqual(users.map(({ id }) => id).sort());
  });
});

describe('a schedule change', () => {
  async function publishChange(
    summary: string,
    overrides: Partial<ScheduleChange> = {},
  ): Promise<string> {
    const change: ScheduleChange = {
      id: createUniqueId('change'),
      rinkId: scenario.rink.id,
      rinkName: scenario.rink.name,
      actorId: actor.id,
      summary,
      sessionTypes: ['open_skate'],
      isCancellation: false,
      date: null,
      createdAt: context.clock.now(),
      ...overrides,
    };
    await scenario.writeData(COLLECTIONS.scheduleChanges, change.id, change);
    await notifyScheduleChange(context, change.id);
    return change.id;
  }

  it('only updates the inbox entry within 10 minutes of the first edit', async () => {
    const follower = await scenario.createFollower();
    await publishChange('First.');
    context.clock.advance(9 * MINUTE_MS);

    await publishChange('Second.');

    expect(scenario.listPushBodies()).toEqual(['First.']);
    expect(await scenario.readInboxBodies(follower)).toEqual(['2 schedule changes. Second.']);
  });

  it('pushes again 10 minutes after the first edit', async () => {
    await scenario.createFollower();
    await publishChange('First.');
    context.clock.advance(9 * MINUTE_MS);
    await publishChange('Second.');
    context.clock.advance(MINUTE_MS);

    await publishChange('Third.');

    expect(scenario.listPushBodies()).toEqual(['First.', 'Third.']);
  });

  it('reaches a follower who has blocked the manager', async () => {
    const follower = await scenario.createFollower();
    await createTestBlock(follower.id, actor.id, context.db);

    await publishChange('Cancelled.', { isCancellation: true });

    expect(scenario.listPushBodies()).toEqual(['Cancelled.']);
  });

  it('does not reach the manager who made it', async () => {
    const follower = await scenario.createFollower();

    await publishChange('First.', { actorId: follower.id });

    expect(await scenario.readInboxBodies(follower)).toEqual([]);
  });

  it('pushes a cancellation within the 10 minutes', async () => {
    await scenario.createFollower();
    await publishChange('First.');
    context.clock.advance(MINUTE_MS);

    await publishChange('Cancelled.', { isCancellation: true });

    expect(scenario.listPushBodies()).toEqual(['First.', 'Cancelled.']);
  });

  it('keeps the newer text when the trigger of the first edit runs again', async () => {
    const follower = await scenario.createFollower();
    const firstChangeId = await publishChange('First.');
    context.clock.advance(MINUTE_MS);
    await publishChange('Second.');

    await notifyScheduleChange(context, firstChangeId);

    expect(await scenario.readInboxBodies(follower)).toEqual(['2 schedule changes. Second.']);
  });

  it("pushes the first edit of a follower's own session types", async () => {
    await scenario.createFollower({ sessionTypes: ['league'] });
    await publishChange('Open skate moved.');
    context.clock.advance(MINUTE_MS);

    await publishChange('League moved.', { sessionTypes: ['league'] });

    expect(scenario.listPushBodies()).toEqual(['League moved.']);
  });
});

describe('a new favorite', () => {
  let manager: User;

  beforeEach(async () => {
    manager = await scenario.createUser();
    await createManagerRole(scenario.rink.id, manager.id, context.db);
  });

  it('notifies the manager once when the heart is toggled repeatedly', async () => {
    await notifyFavorite(context, await scenario.createFavorite('skater'));
    context.clock.advance(DAY_MS);
    await notifyFavorite(context, await scenario.createFavorite('skater'));

    expect(scenario.listPushBodies()).toEqual(['A skater added your rink to their favorites.']);
  });

  it('does not identify the skater', async () => {
    await notifyFavorite(context, await scenario.createFavorite('skater'));

    expect(await readInbox(manager.id, context.db)).toMatchObject([{ actorId: null }]);
  });

  it("skips the manager's own favorite", async () => {
    await notifyFavorite(context, await scenario.createFavorite(manager.id));

    expect(await scenario.readInboxBodies(manager)).toEqual([]);
  });
});
