import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContactMethods } from '@fresh-sheet/domain/free-agency/contactMethods';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { canSendNote } from '@fresh-sheet/functions/free-agency/canSendNote';
import { getContactMethods } from '@fresh-sheet/functions/free-agency/getContactMethods';
import { deleteOpeningData } from '@fresh-sheet/functions/openings/deleteOpeningData';
import {
  answerOffer,
  submitOffer,
  withdrawOffer,
} from '@fresh-sheet/functions/openings/offerHandlers';
import { readGameContactMethods } from '@fresh-sheet/functions/openings/openingContacts';
import { notifyOfferChange } from '@fresh-sheet/functions/openings/openingTriggers';
import { saveOpening } from '@fresh-sheet/functions/openings/saveOpening';
import { setOpeningStatus } from '@fresh-sheet/functions/openings/setOpeningStatus';
import type { DocumentData } from 'firebase-admin/firestore';
import { readCollection } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { buildOpeningRequest } from '../support/openingBuilders';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createTestListing } from '../support/testListings';
import { createTestBlock, readInbox } from '../support/testNotifications';
import { createUserDocument } from '../support/userDocuments';

const openingId = 'game';
const EMAIL_ONLY: ContactMethods = { kinds: ['email'], phone: null, email: 'jordan@example.com' };

let context: TestServerContext;
let poster: User;
let player: User;
let openingRequest: ReturnType<typeof buildOpeningRequest>;

function sendOffer(user: User, contactMethods: ContactMethods | null = EMAIL_ONLY): Promise<null> {
  return submitOffer(context, user, {
    openingId,
    position: 'goalie',
    skill: 'advanced',
    isAdult: true,
    contactMethods,
  });
}

function confirmPlayer({ id: playerId }: User, caller: User = poster): Promise<null> {
  return answerOffer(context, caller, { openingId, playerId, status: 'confirmed' });
}

function readContactMethods(caller: User, { id: userId }: User): Promise<ContactMethods | null> {
  return readGameContactMethods(context.db, caller.id, { openingId, userId }, context.clock.now());
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  const rink = buildRink();
  poster = await createUserDocument(context.db);
  player = await createUserDocument(context.db);
  await context.db.collection(COLLECTIONS.rinks).doc(rink.id).set(rink);
  openingRequest = buildOpeningRequest({ openingId, rinkId: rink.id });
  await saveOpening(context, poster, openingRequest);
});

describe('submitOffer', () => {
  it('stores one unchanged offer when the request is sent again', async () => {
    await sendOffer(player);
    const createdAt = context.clock.now();
    context.clock.advance(1);

    await sendOffer(player);

    expect(await readCollection(COLLECTIONS.openingOffers, context.db)).toMatchObject([
      { createdAt },
    ]);
  });

  it('refuses a player with neither a listing nor contact methods', async () => {
    await expect(sendOffer(player, null)).rejects.toMatchObject({
      details: { errorCode: 'offer_contact_required' },
    });
  });

  it('refuses a player whom the poster has blocked', async () => {
    await createTestBlock(poster.id, player.id, context.db);

    await expect(sendOffer(player)).rejects.toMatchObject({
      details: { errorCode: 'opening_unavailable' },
    });
  });
});

describe('answerOffer', () => {
  beforeEach(() => sendOffer(player));

  it('confirms one of two players who are confirmed at once for one spot', async () => {
    const otherPlayer = await createUserDocument(context.db);
    await sendOffer(otherPlayer);

    const results = await Promise.allSettled([confirmPlayer(player), confirmPlayer(otherPlayer)]);

    const offers = await readCollection(COLLECTIONS.openingOffers, context.db);
    expect(offers.map(({ status }) => status).sort()).toEqual(['confirmed', 'pending']);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { errorCode: 'opening_filled' } } },
    ]);
  });

  it('refuses a player who confirms their own offer', async () => {
    await expect(confirmPlayer(player, player)).rejects.toMatchObject({
      details: { errorCode: 'poster_required' },
    });
  });

  it('refuses to confirm a player who has since been suspended', async () => {
    await context.db.collection(COLLECTIONS.users).doc(player.id).update({ status: 'suspended' });

    await expect(confirmPlayer(player)).rejects.toMatchObject({
      details: { errorCode: 'offer_unavailable' },
    });
  });

  it('refuses to confirm a player who has since blocked the poster', async () => {
    await createTestBlock(player.id, poster.id, context.db);

    await expect(confirmPlayer(player)).rejects.toMatchObject({
      details: { errorCode: 'offer_unavailable' },
    });
  });
});

describe('contact before a confirmation', () => {
  const UNAVAILABLE = { details: { errorCode: 'contact_unavailable' } };

  async function updateOpening(fields: DocumentData): Promise<void> {
    await context.db.collection(COLLECTIONS.benchOpenings).doc(openingId).update(fields);
  }

  it('gives any member the methods that the poster enabled', async () => {
    const methods = await getContactMethods(context, player, { openingId, userId: poster.id });

    expect(methods).toEqual({ kinds: ['text'], phone: '+14165550142', email: null });
  });

  it.each([{ status: 'filled' }, { isHidden: true }, { startsAt: 0 }])(
    "refuses the poster's methods once the opening has %j",
    async (fields) => {
      await updateOpening(fields);

      const request = getContactMethods(context, player, { openingId, userId: poster.id });

      await expect(request).rejects.toMatchObject(UNAVAILABLE);
    },
  );

  it("refuses the poster a waiting player's methods", async () => {
    await sendOffer(player);

    const request = getContactMethods(context, poster, { openingId, userId: player.id });

    await expect(request).rejects.toMatchObject(UNAVAILABLE);
  });

  it('allows a note to a poster who enabled notes', async () => {
    await updateOpening({ contactKinds: ['note'] });

    expect(await canSendNote(context, player.id, poster.id)).toBe(true);
  });

  it('refuses a note to a poster who enabled only texts', async () => {
    expect(await canSendNote(context, player.id, poster.id)).toBe(false);
  });
});

describe('readGameContactMethods', () => {
  it("uses the listing's methods for a player who gave none", async () => {
    await createTestListing(player, { contactMethods: EMAIL_ONLY }, {}, context.db);
    await sendOffer(player, null);
    await confirmPlayer(player);

    expect(await readContactMethods(poster, player)).toEqual(EMAIL_ONLY);
  });

  describe('after the confirmation', () => {
    beforeEach(async () => {
      await sendOffer(player);
      await confirmPlayer(player);
    });

    it("gives each party the other's methods", async () => {
      expect(await readContactMethods(poster, player)).toEqual(EMAIL_ONLY);
      expect(await readContactMethods(player, poster)).toMatchObject({ phone: '+14165550142' });
    });

    it('gives a third user nothing', async () => {
      const otherUser = await createUserDocument(context.db);

      expect(await readContactMethods(otherUser, player)).toBeNull();
      expect(await readContactMethods(otherUser, poster)).toBeNull();
    });

    it.each<[string, () => unknown]>([
      ['a withdrawal', () => withdrawOffer(context, player, { openingId })],
      [
        'a cancellation',
        () => setOpeningStatus(context, poster, { openingId, status: 'cancelled' }),
      ],
      ['the game', () => context.clock.advance(5 * DAY_MS)],
    ])('gives nothing after %s', async (_description, endParticipation) => {
      await endParticipation();

      expect(await readContactMethods(player, poster)).toBeNull();
    });
  });
});

describe('a block between the poster and a confirmed player', () => {
  /** Runs the offer's trigger for the write that `changeOffer` makes. */
  async function runTrigger(changeOffer: () => Promise<unknown>) {
    const reference = context.db.doc(`${COLLECTIONS.openingOffers}/${openingId}_${player.id}`);
    const before = await reference.get();
    await changeOffer();
    await notifyOfferChange(context, { before, after: await reference.get() }, 'event');
  }

  function editOpening(fields: object) {
    return saveOpening(context, poster, { ...openingRequest, ...fields });
  }

  beforeEach(async () => {
    await sendOffer(player);
    await confirmPlayer(player);
    await createTestBlock(player.id, poster.id, context.db);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['Game cancelled', () => setOpeningStatus(context, poster, { openingId, status: 'cancelled' })],
    ['Game updated: new time', () => editOpening({ startMinute: openingRequest.startMinute + 30 })],
    [
      "You're no longer in this game",
      () => answerOffer(context, poster, { openingId, playerId: player.id, status: 'declined' }),
    ],
  ])('still tells the player "%s"', async (title, changeOffer) => {
    await runTrigger(changeOffer);

    expect(await readInbox(player.id, context.db)).toMatchObject([{ title, actorId: null }]);
  });

  it('tells the poster about a withdrawal, without the name', async () => {
    await runTrigger(() => withdrawOffer(context, player, { openingId }));

    expect(await readInbox(poster.id, context.db)).toMatchObject([
      { title: 'A player can no longer play', actorId: null },
    ]);
  });

  it('stops the notice of a new note', async () => {
    await runTrigger(() => editOpening({ note: 'Answer me.' }));

    expect(await readInbox(player.id, context.db)).toEqual([]);
  });
});

describe('deleteOpeningData', () => {
  beforeEach(async () => {
    await sendOffer(player);
    await confirmPlayer(player);
  });

  it("tells a deleted poster's player once that the game is cancelled", async () => {
    await deleteOpeningData(context, poster.id);
    await deleteOpeningData(context, poster.id);

    expect(await readInbox(player.id, context.db)).toMatchObject([
      { title: 'Game cancelled', actorId: null },
    ]);
  });

  it("removes a deleted poster's opening with its offers and contact methods", async () => {
    await deleteOpeningData(context, poster.id);

    expect(await readCollection(COLLECTIONS.benchOpenings, context.db)).toEqual([]);
    expect(await readCollection(COLLECTIONS.openingOffers, context.db)).toEqual([]);
    expect(await readCollection(COLLECTIONS.openingContacts, context.db)).toEqual([]);
  });

  it("reopens a deleted player's spot", async () => {
    await deleteOpeningData(context, player.id);

    expect(await readCollection(COLLECTIONS.benchOpenings, context.db)).toMatchObject([
      { status: 'open' },
    ]);
  });

  it('tells the poster about a deleted player', async () => {
    await deleteOpeningData(context, player.id);

    expect(await readInbox(poster.id, context.db)).toMatchObject([
      { title: 'A player can no longer play', actorId: null },
    ]);
  });

  it("removes a deleted player's offer and contact methods", async () => {
    await deleteOpeningData(context, player.id);

    expect(await readCollection(COLLECTIONS.openingOffers, context.db)).toEqual([]);
    expect(await readCollection(COLLECTIONS.openingContacts, context.db)).toMatchObject([
      { userId: poster.id },
    ]);
  });
});
