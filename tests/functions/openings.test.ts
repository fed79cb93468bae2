import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { NO_AVAILABILITY } from '@fresh-sheet/domain/free-agency/availability';
import type { ListingFormValues } from '@fresh-sheet/domain/free-agency/listing';
import { type Opening, openingSchema } from '@fresh-sheet/domain/openings/opening';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import { expireOpenings } from '@fresh-sheet/functions/openings/expireOpenings';
import { notifyFittingPlayers } from '@fresh-sheet/functions/openings/notifyFittingPlayers';
import { saveOpening } from '@fresh-sheet/functions/openings/saveOpening';
import { setOpeningStatus } from '@fresh-sheet/functions/openings/setOpeningStatus';
import { buildRink, TORONTO } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { buildTown } from '../support/listingBuilders';
import { buildOpeningRequest, type OpeningRequest } from '../support/openingBuilders';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createTestListing } from '../support/testListings';
import { createTestBlock, createTestDevice, readInbox } from '../support/testNotifications';
import { createTestOpening } from '../support/testOpenings';
import { createUserDocument } from '../support/userDocuments';

const NOW = Date.parse('2027-01-08T18:00-06:00');
const RINK = buildRink({ timeZone: 'America/Chicago' });

let context: TestServerContext;
let poster: User;

function postOpening(overrides: Partial<OpeningRequest> = {}, user: User = poster): Promise<null> {
  return saveOpening(
    context,
    user,
    buildOpeningRequest({ rinkId: RINK.id, date: '2027-01-08', ...overrides }),
  );
}

function readOpenings(): Promise<Opening[]> {
  return readDocuments(context.db.collection(COLLECTIONS.benchOpenings), openingSchema);
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  context.clock.set(NOW);
  poster = await createUserDocument(context.db);
  await context.db.collection(COLLECTIONS.rinks).doc(RINK.id).set(RINK);
});

describe('saveOpening', () => {
  it("reads the date and time in the rink's zone", async () => {
    await postOpening();

    expect(await readOpenings()).toMatchObject([{ startsAt: Date.parse('2027-01-09T03:15Z') }]);
  });

  it('keeps the phone number out of the public document', async () => {
    await postOpening({ openingId: 'game' });

    const snapshot = await context.db.collection(COLLECTIONS.benchOpenings).doc('game').get();
    expect(JSON.stringify(snapshot.data())).not.toContain('5550142');
  });

  it('posts once when the request is sent twice', async () => {
    await postOpening({ openingId: 'game' });
    await postOpening({ openingId: 'game' });

    expect(await readOpenings()).toHaveLength(1);
  });

  it('refuses the eleventh opening in a day', async () => {
    for (let postCount = 0; postCount < 10; postCount++) await postOpening();

    await expect(postOpening()).rejects.toMatchObject({
      details: { errorCode: 'opening_limit_reached' },
    });
  });

  it.each([
    [{ startMinute: 18 * 60 }, 'start_time_passed'],
    [{ date: '2027-03-10' }, 'start_time_too_distant'],
    [{ rinkId: 'unknown' }, 'rink_not_found'],
  ])('refuses %j with %s', async (overrides, errorCode) => {
    await expect(postOpening(overrides)).rejects.toMatchObject({ details: { errorCode } });
  });

  it("refuses an edit of another user's opening", async () => {
    await postOpening({ openingId: 'game' });

    const edit = postOpening({ openingId: 'game' }, await createUserDocument(context.db));

    await expect(edit).rejects.toMatchObject({ details: { errorCode: 'poster_required' } });
  });
});

describe('setOpeningStatus', () => {
  it("refuses to cancel another user's opening", async () => {
    const { id: openingId } = await createTestOpening({}, [], context.db);

    const cancellation = setOpeningStatus(context, poster, { openingId, status: 'cancelled' });

    await expect(cancellation).rejects.toMatchObject({ details: { errorCode: 'poster_required' } });
  });
});

describe('notifyFittingPlayers', () => {
  async function createListedPlayer(overrides: Partial<ListingFormValues> = {}): Promise<User> {
    const player = await createUserDocument(context.db);
    await createTestListing(player, overrides, { updatedAt: NOW }, context.db);
    return player;
  }

  beforeEach(() => postOpening({ openingId: 'game' }));

  it('pushes once to a fitting player when it runs twice', async () => {
    await createTestDevice(await createListedPlayer(), context);

    await notifyFittingPlayers(context, 'game');
    await notifyFittingPlayers(context, 'game');

    expect(context.pushSender.pushes).toMatchObject([
      {
        message: {
          title: 'Goalie needed',
          body: 'Harbour Owls · Fri, Jan 8, 9:15 PM · Cedar Park Rink',
        },
      },
    ]);
  });

  it('counts neither a player of another position, a blocking player nor the poster', async () => {
    await createListedPlayer();
    await createListedPlayer({ positions: ['forward'] });
    await createTestBlock((await createListedPlayer()).id, poster.id, context.db);
    await createTestListing(poster, {}, { updatedAt: NOW }, context.db);

    await notifyFittingPlayers(context, 'game');

    expect(await readOpenings()).toMatchObject([{ notifiedCount: 1 }]);
  });

  it("counts a skater for a defense opening on the rink's Friday evening", async () => {
    const availability = { ...NO_AVAILABILITY, fri: ['evening'] };
    await createListedPlayer({ positions: ['skater'], availability });
    await postOpening({ openingId: 'defense-game', position: 'defense' });

    await notifyFittingPlayers(context, 'defense-game');

    expect(await readOpenings()).toContainEqual(
      expect.objectContaining({ id: 'defense-game', notifiedCount: 1 }),
    );
  });

  it('notifies only the nearest 50', async () => {
    const distantPlayer = await createListedPlayer({
      town: buildTown({ ...TORONTO, lat: TORONTO.lat + 0.15 }),
    });
    await Promise.all(Array.from({ length: 50 }, () => createListedPlayer()));

    await notifyFittingPlayers(context, 'game');

    expect(await readOpenings()).toMatchObject([{ notifiedCount: 50 }]);
    expect(await readInbox(distantPlayer.id, context.db)).toEqual([]);
  });
});

describe('expireOpenings', () => {
  it.each<[string, string, Partial<Opening>]>([
    ['an open opening at its start', 'expired', { startsAt: NOW }],
    ['an open opening before its start', 'open', { startsAt: NOW + 1 }],
    ['a filled opening at its start', 'filled', { startsAt: NOW, status: 'filled' }],
  ])('gives %s the status "%s"', async (_description, expectedStatus, overrides) => {
    await createTestOpening(overrides, [], context.db);

    await expireOpenings(context, NOW);

    expect(await readOpenings()).toMatchObject([{ status: expectedStatus }]);
  });
});
