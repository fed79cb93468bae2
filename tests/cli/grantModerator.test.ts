import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { readData } from '../support/adminClient';
import { runScript } from '../support/runScript';
import { createTestModerator, createTestUser } from '../support/testUsers';

it('makes the account with the given address a moderator', async () => {
  const user = await createTestUser();

  runScript('grant:moderator', [user.email.toUpperCase()]);

  expect(await readData(COLLECTIONS.moderators, user.id)).toMatchObject({ userId: user.id });
});

it('removes the role with --revoke', async () => {
  const moderator = await createTestModerator();

  runScript('grant:moderator', [moderator.email, '--revoke']);

  expect(await readData(COLLECTIONS.moderators, moderator.id)).toBeUndefined();
});

it('fails for an address that has no account', () => {
  const { status, stderr } = runScript('grant:moderator', ['nobody@example.com']);

  expect(status).toBe(1);
  expect(stderr).toContain('email "nobody@example.com" has no account. Sign up in the app first.');
});
