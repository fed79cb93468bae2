import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DAY_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { deleteNotificationData } from '@fresh-sheet/functions/notifications/deleteNotificationData';
import {
  readDeviceTokens,
  registerDevice,
  unregisterDevice,
} from '@fresh-sheet/functions/notifications/deviceTokens';
import { retryPushes } from '@fresh-sheet/functions/notifications/retryPushes';
import { sendNotifications } from '@fresh-sheet/functions/notifications/sendNotifications';
import { buildNotification, NotificationScenario } from '../support/notificationScenario';
import type { TestServerContext } from '../support/serverContext';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { createTestBlock, createTestDevice, readInbox } from '../support/testNotifications';
import { createUserDocument } from '../support/userDocuments';

let scenario: NotificationScenario;
let context: TestServerContext;
let user: User;
let actor: User;

beforeEach(async () => {
  silenceFunctionLogs();
  scenario = await NotificationScenario.create();
  context = scenario.context;
  user = await scenario.createUser();
  actor = await createUserDocument(context.db);
});

describe('sendNotifications', () => {
  it('writes an unread inbox entry and records its push', async () => {
    context.clock.set(1_800_000_000_000);

    await sendNotifications(context, [user.id], buildNotification());

    expect(await readInbox(user.id, context.db)).toMatchObject([
      { title: 'Cedar Park Rink', isRead: false, pushedAt: 1_800_000_000_000 },
    ]);
  });

  it('gives one entry and one push when a key is sent twice at the same time', async () => {
    const notification = buildNotification();

    await Promise.all([
      sendNotifications(context, [user.id], notification),
      sendNotifications(context, [user.id], notification),
    ]);

    expect(await scenario.readInboxBodies(user)).toHaveLength(1);
    expect(scenario.listPushBodies()).toHaveLength(1);
  });

  it('returns the same recipient count when it is repeated', async () => {
    const notification = buildNotification();
    await sendNotifications(context, [user.id, 'deleted-user'], notification);

    expect(await sendNotifications(context, [user.id, 'deleted-user'], notification)).toBe(1);
  });

  it('skips the actor', async () => {
    await sendNotifications(context, [user.id], buildNotification({ actorId: user.id }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it.each<[string, Partial<User>]>([
    ['has switched the kind off', { disabledNotificationKinds: ['ice_report'] }],
    ['is suspended', { status: 'suspended' }],
  ])('skips a user who %s', async (_, fields) => {
    await scenario.writeData(COLLECTIONS.users, user.id, { ...user, ...fields });

    await sendNotifications(context, [user.id], buildNotification({ kind: 'ice_report' }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it('stores nothing about an actor whose account is being deleted', async () => {
    await scenario.writeData(COLLECTIONS.users, actor.id, { ...actor, status: 'deleting' });

    await sendNotifications(context, [user.id], buildNotification({ actorId: actor.id }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it('stores nothing about an actor whose account is deleted', async () => {
    await sendNotifications(context, [user.id], buildNotification({ actorId: 'deleted-user' }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it('skips a user who has blocked the actor', async () => {
    await createTestBlock(user.id, actor.id, context.db);

    await sendNotifications(context, [user.id], buildNotification({ actorId: actor.id }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it('skips a user whom the actor has blocked', async () => {
    await createTestBlock(actor.id, user.id, context.db);

    await sendNotifications(context, [user.id], buildNotification({ actorId: actor.id }));

    expect(await scenario.readInboxBodies(user)).toEqual([]);
  });

  it('notifies the other users when one user document is malformed', async () => {
    await scenario.writeData(COLLECTIONS.users, 'malformed', { status: 'active' });

    await sendNotifications(context, ['malformed', user.id], buildNotification());

    expect(scenario.listPushBodies()).toEqual(['New ice report: Good']);
  });

  it('truncates a long body in the push', async () => {
    await sendNotifications(context, [user.id], buildNotification({ body: '🏒'.repeat(2000) }));

    expect(scenario.listPushBodies()).toEqual([`${'🏒'.repeat(239)}…`]);
  });
});

describe('retryPushes', () => {
  async function sendWithOneFailure(): Promise<void> {
    jest.spyOn(context.pushSender, 'send').mockRejectedValueOnce(new Error('service unavailable'));
    await sendNotifications(context, [user.id], buildNotification({ actorId: actor.id }));
  }

  function runJobAfter(delayMs: number): Promise<void> {
    return retryPushes(context, context.clock.now() + delayMs);
  }

  it('sends a failed push once, however often it runs', async () => {
    await sendWithOneFailure();

    await runJobAfter(2 * MINUTE_MS);
    await runJobAfter(4 * MINUTE_MS);

    expect(scenario.listPushBodies()).toEqual(['New ice report: Good']);
  });

  it('skips the device that already received the push', async () => {
    await createTestDevice(user, context);
    await sendWithOneFailure();

    await runJobAfter(2 * MINUTE_MS);

    const tokens = context.pushSender.pushes.map(({ registration }) => registration.token);
    expect(tokens).toHaveLength(2);
    expect(tokens[0]).not.toBe(tokens[1]);
  });

  it('stops after a day', async () => {
    await sendWithOneFailure();

    await runJobAfter(DAY_MS);

    expect(scenario.listPushBodies()).toEqual([]);
  });

  it("does not repeat a push because another user's entry was deleted during it", async () => {
    const deletedUser = await scenario.createUser();
    const send = jest.spyOn(context.pushSender, 'send').mockImplementation(async () => {
      await deleteNotificationData(context, deletedUser.id);
      return 'sent';
    });
    await sendNotifications(context, [user.id, deletedUser.id], buildNotification());

    await runJobAfter(2 * MINUTE_MS);

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('stops when the user has blocked the actor since', async () => {
    await sendWithOneFailure();
    await createTestBlock(user.id, actor.id, context.db);

    await runJobAfter(2 * MINUTE_MS);

    expect(scenario.listPushBodies()).toEqual([]);
  });
});

describe('device tokens', () => {
  async function readTokens({ id }: User): Promise<string[]> {
    return (await readDeviceTokens(context.db, [id])).map(({ token }) => token);
  }

  it('moves a token to the user who registered it last', async () => {
    const token = await createTestDevice(user, context);
    const nextUser = await scenario.createUser();

    await registerDevice(context, nextUser, { platform: 'ios', token, isSandbox: true });

    expect(await readTokens(user)).not.toContain(token);
    expect(await readTokens(nextUser)).toContain(token);
  });

  it("ignores the previous user's late request to unregister", async () => {
    const token = await createTestDevice(user, context);
    const guest = { uid: null, ipAddress: '127.0.0.1' };

    await unregisterDevice(context, guest, { token, userId: 'previous-user' });

    expect(await readTokens(user)).toContain(token);
  });

  it('drops the oldest of eleven devices', async () => {
    const newTokens: string[] = [];
    while (newTokens.length < 10) {
      context.clock.advance(MINUTE_MS);
      newTokens.push(await createTestDevice(user, context));
    }

    expect((await readTokens(user)).sort()).toEqual(newTokens.sort());
  });
});

describe('deleteNotificationData', () => {
  it("deletes the user's devices and the entries that they received or caused", async () => {
    const otherUser = await scenario.createUser();
    await sendNotifications(context, [user.id, otherUser.id], buildNotification({ body: 'Kept' }));
    await sendNotifications(context, [otherUser.id], buildNotification({ actorId: user.id }));

    await deleteNotificationData(context, user.id);

    expect(await readDeviceTokens(context.db, [user.id])).toEqual([]);
    expect(await scenario.readInboxBodies(user)).toEqual([]);
    expect(await scenario.readInboxBodies(otherUser)).toEqual(['Kept']);
  });
});
