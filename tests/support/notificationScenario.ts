import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type FavoriteOptions, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import type { NotificationRequest } from '@fresh-sheet/functions/notifications/notificationRequest';
import type { Firestore } from 'firebase-admin/firestore';
import { writeData } from './adminClient';
import { buildRink, buildUser, createUniqueId } from './builders';
import { resetIsolatedDb } from './isolatedDb';
import { createTestContext, type TestServerContext } from './serverContext';
import { createTestDevice, readInbox } from './testNotifications';

export function buildNotification(
  overrides: Partial<NotificationRequest> = {},
): NotificationRequest {
  return {
    key: createUniqueId('event'),
    kind: 'ice_report',
    title: 'Cedar Park Rink',
    body: 'New ice report: Good',
    path: 'my/favorites',
    actorId: null,
    ...overrides,
  };
}

/** One Toronto rink in a project without triggers, so that only the test sends notifications. */
export class NotificationScenario {
  readonly context: TestServerContext;
  readonly rink = buildRink();

  private constructor(readonly db: Firestore) {
    this.context = createTestContext({ db });
  }

  static async create(): Promise<NotificationScenario> {
    const scenario = new NotificationScenario(await resetIsolatedDb());
    await scenario.writeData(COLLECTIONS.rinks, scenario.rink.id, scenario.rink);
    return scenario;
  }

  writeData(collectionId: string, id: string, data: object): Promise<void> {
    return writeData(collectionId, id, data, this.db);
  }

  /** Creates a user with one device. */
  async createUser(overrides: Partial<User> = {}): Promise<User> {
    const user = buildUser(overrides);
    await this.writeData(COLLECTIONS.users, user.id, user);
    await createTestDevice(user, this.context);
    return user;
  }

  /** Returns the id of the favorite. */
  async createFavorite(userId: string, options: Partial<FavoriteOptions> = {}): Promise<string> {
    const rinkId = this.rink.id;
    const favoriteId = getFavoriteId(userId, rinkId);
    const favorite = { userId, rinkId, notify: true, sessionTypes: [], createdAt: new Date() };
    await this.writeData(COLLECTIONS.favorites, favoriteId, { ...favorite, ...options });
    return favoriteId;
  }

  async createFollower(options: Partial<FavoriteOptions> = {}): Promise<User> {
    const user = await this.createUser();
    await this.createFavorite(user.id, options);
    return user;
  }

  /** Newest first. */
  async readInboxBodies(user: User): Promise<string[]> {
    return (await readInbox(user.id, this.db)).map(({ body }) => body);
  }

  /** Oldest first. */
  listPushBodies(): string[] {
    return this.context.pushSender.pushes.map(({ message }) => message.body);
  }
}
