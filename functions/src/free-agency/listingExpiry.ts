import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import {
  countDaysUntilExpiry,
  getListingState,
  LISTING_LIFETIME_DAYS,
  LISTING_LIFETIME_MS,
  LISTING_REMINDER_AGE_MS,
} from '@fresh-sheet/domain/free-agency/listingState';
import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { processDocuments } from '../core/processDocuments';
import type { ServerContext } from '../core/serverContext';
import { sendNotifications } from '../notifications/sendNotifications';

const PAGE_SIZE = 100;

function buildActiveListingsQuery(db: Firestore, maxUpdatedAt: number): Query {
  return db
    .collection(COLLECTIONS.freeAgents)
    .where('active', '==', true)
    .where('updatedAt', '<=', Timestamp.fromMillis(maxUpdatedAt));
}

export async function expireListings({ db }: ServerContext, now: number): Promise<void> {
  const pageQuery = buildActiveListingsQuery(db, now - LISTING_LIFETIME_MS).limit(PAGE_SIZE);
  let expiredCount: number;
  do {
    // The transaction keeps a listing active when its owner renews it at this moment.
    expiredCount = await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      for (const document of docs) transaction.update(document.ref, { active: false });
      return docs.length;
    });
  } while (expiredCount === PAGE_SIZE);
}

async function sendReminder(context: ServerContext, listing: Listing, now: number): Promise<void> {
  await sendNotifications(context, [listing.userId], {
    // Later runs repeat the key and send nothing. A renewal changes it.
    key: String(listing.updatedAt),
    kind: 'listing_expiry',
    title: `Your listing expires in ${formatCount(countDaysUntilExpiry(listing, now), 'day')}`,
    body: `Still looking for games? Renew it for another ${LISTING_LIFETIME_DAYS} days with one tap.`,
    path: APP_PATHS.myListing,
    actorId: null,
  });
}

export async function sendListingReminders(context: ServerContext, now: number): Promise<void> {
  const query = buildActiveListingsQuery(context.db, now - LISTING_REMINDER_AGE_MS);
  await processDocuments(query, async (document) => {
    const listing = listingSchema.parse(document.data());
    if (getListingState(listing, now) === 'expiring') await sendReminder(context, listing, now);
  });
}
