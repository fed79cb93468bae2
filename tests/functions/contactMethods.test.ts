import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { consumeContactLimit } from '@fresh-sheet/functions/free-agency/contactLimit';
import { getContactMethods } from '@fresh-sheet/functions/free-agency/getContactMethods';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createTestListing } from '../support/testListings';
import { createTestBlock } from '../support/testNotifications';
import { createTestOpening } from '../support/testOpenings';
import { createTestUser } from '../support/testUsers';

const UNAVAILABLE = { details: { errorCode: 'contact_unavailable' } };

let context: TestServerContext;
let caller: User;
let player: User;

beforeEach(async () => {
  context = createTestContext();
  [caller, player] = await Promise.all([createTestUser(), createTestUser()]);
  await createTestListing(player);
});

function getPlayerMethods(): ReturnType<typeof getContactMethods> {
  return getContactMethods(context, caller, { userId: player.id });
}

describe('getContactMethods', () => {
  it('withholds the stored value of a disabled method', async () => {
    await createTestListing(player, {
      contactMethods: { kinds: ['email'], phone: '+14165550123', email: 'sam@example.com' },
    });

    expect(await getPlayerMethods()).toEqual({
      kinds: ['email'],
      phone: null,
      email: 'sam@example.com',
    });
  });

  it.each<[string, Partial<Listing>]>([
    ['paused', { active: false }],
    ['hidden', { status: 'hidden' }],
    ['expired', { updatedAt: Date.now() - 61 * DAY_MS }],
  ])('refuses a listing that is %s', async (_state, overrides) => {
    await createTestListing(player, {}, overrides);

    await expect(getPlayerMethods()).rejects.toMatchObject(UNAVAILABLE);
  });

  it('adds notes to the methods of a confirmed player', async () => {
    await createTestListing(player, {
      contactMethods: { kinds: ['text'], phone: '+14165550123', email: null },
    });
    const opening = await createTestOpening({ userId: caller.id }, [
      { playerId: player.id, status: 'confirmed' },
    ]);

    const methods = await getContactMethods(context, caller, {
      userId: player.id,
      openingId: opening.id,
    });

    expect(methods.kinds).toEqual(['text', 'note']);
  });

  it('refuses a caller whom the player blocked', async () => {
    await createTestBlock(player.id, caller.id);

    await expect(getPlayerMethods()).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses a caller who blocked the player', async () => {
    await createTestBlock(caller.id, player.id);

    await expect(getPlayerMethods()).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('the daily limit', () => {
  async function lookUpOtherPeople(personCount: number): Promise<void> {
    for (let index = 0; index < personCount; index += 1) {
      await consumeContactLimit(context, caller.id, `other-${index}`);
    }
  }

  it('refuses the 51st person', async () => {
    await lookUpOtherPeople(50);

    await expect(getPlayerMethods()).rejects.toMatchObject({
      details: { errorCode: 'contact_limit_reached' },
    });
  });

  it('counts the same person once', async () => {
    await lookUpOtherPeople(49);
    await getPlayerMethods();

    expect(await getPlayerMethods()).toMatchObject({ kinds: ['note'] });
  });

  it('allows more people a day later', async () => {
    await lookUpOtherPeople(50);
    context.clock.advance(DAY_MS);

    expect(await getPlayerMethods()).toMatchObject({ kinds: ['note'] });
  });
});
