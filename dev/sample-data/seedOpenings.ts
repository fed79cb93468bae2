import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { ContactMethods } from '@fresh-sheet/domain/free-agency/contactMethods';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import { isListingFit } from '@fresh-sheet/domain/free-agency/listingFit';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import { buildOpening } from '@fresh-sheet/domain/openings/buildOpening';
import { getParticipantId } from '@fresh-sheet/domain/openings/offer';
import { getOpeningStatus, type Opening } from '@fresh-sheet/domain/openings/opening';
import {
  buildOpeningState,
  type OpeningState,
  setFilledCount,
} from '@fresh-sheet/domain/openings/openingState';
import { HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import { addLocalDays } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { deleteDocuments, readDocuments } from '@fresh-sheet/functions/core/documents';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { writeGameContactMethods } from '@fresh-sheet/functions/openings/openingContacts';
import {
  getOfferReference,
  getOpeningReference,
  queryOffers,
} from '@fresh-sheet/functions/openings/openingStore';
import type { Firestore } from 'firebase-admin/firestore';
import type { Sample } from './sample';
import { listSampleOpenings, type SampleOpening } from './sampleOpenings';

const POSTER_CONTACT_METHODS: ContactMethods = {
  kinds: ['call', 'text', 'note'],
  phone: '+14165550142',
  email: null,
};
const OFFER_INTERVAL_MS = 22 * MINUTE_MS;

function buildSampleOpening(row: SampleOpening, listings: Listing[], now: number): Opening {
  const rinkTime = getZonedTime(now, row.rink.timeZone);
  const startMinute = row.startHour * MINUTES_PER_HOUR;
  const date = addLocalDays(
    rinkTime.date,
    row.dayOffset + (startMinute > rinkTime.minuteOfDay ? 0 : 1),
  );
  const draft = buildOpening(
    row.poster,
    row.rink,
    { ...row, date, startMinute, contactMethods: POSTER_CONTACT_METHODS },
    now,
  );
  const opening = setFilledCount(
    draft,
    row.offers.filter(({ status }) => status === 'confirmed').length,
  );
  return {
    ...opening,
    status: row.isCancelled ? 'cancelled' : getOpeningStatus(opening, now),
    notifiedCount: listings.filter((listing) => isListingFit(listing, opening)).length,
    createdAt: Math.min(now, opening.startsAt) - HOUR_MS,
  };
}

function buildSampleState(row: SampleOpening, listings: Listing[], now: number): OpeningState {
  const opening = buildSampleOpening(row, listings, now);
  const offers = row.offers.map(({ player, status }, index) => {
    const listing = listings.find(({ userId }) => userId === player.id);
    return {
      id: getParticipantId(opening.id, player.id),
      openingId: opening.id,
      posterId: opening.userId,
      playerId: player.id,
      playerName: player.displayName,
      position: opening.position,
      skill: listing?.skill ?? opening.skill,
      hasListing: listing !== undefined,
      status,
      createdAt: opening.createdAt + (index + 1) * OFFER_INTERVAL_MS,
    };
  });
  return buildOpeningState(opening, offers);
}

async function writeState(db: Firestore, { opening, offers }: OpeningState): Promise<void> {
  // An offer made since the last start would disagree with the opening's reset `filledCount`.
  await deleteDocuments(queryOffers(db, opening.id));
  await db.runTransaction(async (transaction) => {
    const poster = { openingId: opening.id, userId: opening.userId };
    transaction.set(getOpeningReference(db, opening.id), opening);
    writeGameContactMethods(db, transaction, poster, POSTER_CONTACT_METHODS);
    for (const offer of offers) transaction.set(getOfferReference(db, offer.id), offer);
  });
}

/** Runs after the listings are seeded. */
export async function seedOpenings(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  const allListings = await readDocuments(db.collection(COLLECTIONS.freeAgents), listingSchema);
  const listings = allListings.filter((listing) => isListed(listing, now));
  const states = listSampleOpenings(sample).map((row) => buildSampleState(row, listings, now));
  await Promise.all(states.map((state) => writeState(db, state)));
}
