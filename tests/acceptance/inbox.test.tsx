import type { NotificationRequest } from '@fresh-sheet/functions/notifications/notificationRequest';
import { sendNotifications } from '@fresh-sheet/functions/notifications/sendNotifications';
import { screen, waitFor } from '@testing-library/react-native';
import { FakePushGateway } from '../../dev/push/FakePushGateway';
import { createUniqueId } from '../support/builders';
import { getHeaderTitle, pressButton } from '../support/interactions';
import { buildNotification } from '../support/notificationScenario';
import { renderApp, type TestApp } from '../support/renderApp';
import { createTestContext } from '../support/serverContext';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function notifyUser(overrides: Partial<NotificationRequest> = {}): Promise<void> {
  await sendNotifications(createTestContext(), [user.id], buildNotification(overrides));
}

/** The inbox must work without push, so the permission is denied. */
function openApp(path: string): Promise<TestApp> {
  const push = new FakePushGateway(createUniqueId('token'));
  push.permission = 'denied';
  return renderApp({ user, path, services: { push } });
}

describe('the inbox', () => {
  it('shows its unread count on Profile when push is denied', async () => {
    await Promise.all([notifyUser(), notifyUser()]);

    await openApp('profile');

    expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });

  it('opens a tapped entry', async () => {
    await notifyUser({ path: 'my/favorites' });
    await openApp('inbox');

    await pressButton(/^Unread, Cedar Park Rink/);

    expect(getHeaderTitle()).toBe('My favorites');
  });

  it('marks a tapped entry read', async () => {
    await notifyUser();
    await openApp('inbox');

    await pressButton(/^Unread, Cedar Park Rink/);

    await waitFor(async () => expect(await readInbox(user.id)).toMatchObject([{ isRead: true }]));
  });

  it('marks all entries read, including those beyond the first page', async () => {
    await Promise.all(Array.from({ length: 25 }, () => notifyUser()));
    await openApp('inbox');

    await pressButton('Mark all read');

    await waitFor(async () => {
      expect((await readInbox(user.id)).filter(({ isRead }) => isRead)).toHaveLength(25);
    });
  });

  it('asks for an update when an entry has an unknown path', async () => {
    await notifyUser({ path: 'tournaments/t1' });
    await openApp('inbox');

    await pressButton(/^Unread, Cedar Park Rink/);

    expect(
      await screen.findByText('Update Fresh Sheet to open this notification.'),
    ).toBeOnTheScreen();
  });

  it('hides the earlier entries of a user who is now blocked', async () => {
    const { id: actorId } = await createTestUser();
    await notifyUser({ actorId });
    await createTestBlock(user.id, actorId);

    await openApp('inbox');

    expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
  });
});
