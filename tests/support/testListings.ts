import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  buildListing,
  type Listing,
  type ListingFormValues,
} from '@fresh-sheet/domain/free-agency/listing';
import type { Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from './adminClient';
import { buildListingFormValues } from './listingBuilders';

/** Writes the listing of `owner` and its contact methods. */
export async function createTestListing(
  owner: User,
  formOverrides: Partial<ListingFormValues> = {},
  listingOverrides: Partial<Listing> = {},
  db: Firestore = sharedDb,
): Promise<Listing> {
  const values = buildListingFormValues(formOverrides);
  const listing = { ...buildListing(owner, values), updatedAt: Date.now(), ...listingOverrides };
  const storedListing = { ...listing, updatedAt: new Date(listing.updatedAt) };
  await db
    .batch()
    .set(db.collection(COLLECTIONS.freeAgents).doc(owner.id), storedListing)
    .set(db.collection(COLLECTIONS.freeAgentContacts).doc(owner.id), values.contactMethods)
    .commit();
  return listing;
}
