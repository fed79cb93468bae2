import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type ContactMethods,
  contactMethodsSchema,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import {
  buildListing,
  type Listing,
  type ListingFormValues,
  listingSchema,
} from '@fresh-sheet/domain/free-agency/listing';
import type { ListingPage } from '@fresh-sheet/domain/free-agency/nearestListings';
import type { InfiniteData } from '@tanstack/react-query';
import { type DocumentReference, doc, serverTimestamp } from 'firebase/firestore';
import { findListedCopy } from '@/lib/offline/listedCopy';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';
import { buildPlayersKey } from './players';

function getListingReference({ firestore }: FirebaseClient, ownerId: string): DocumentReference {
  return doc(firestore, COLLECTIONS.freeAgents, ownerId);
}

function getContactsReference({ firestore }: FirebaseClient, uid: string): DocumentReference {
  return doc(firestore, COLLECTIONS.freeAgentContacts, uid);
}

/** The listing of `ownerId` as `uid` may see it. */
export function createListingSource(
  firebase: FirebaseClient,
  uid: string,
  ownerId: string = uid,
): LiveSource<Listing | null> {
  const reference = getListingReference(firebase, ownerId);
  return {
    ...createDocumentSource(buildPrivateKey(uid, 'listing', ownerId), reference, listingSchema),
    findListedCopy: (queryClient) =>
      findListedCopy(queryClient, [buildPlayersKey(uid)], ({ pages }: InfiniteData<ListingPage>) =>
        pages.flatMap((page) => page.listings).find(({ id }) => id === ownerId),
      ),
  };
}

export function createOwnContactMethodsSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<ContactMethods | null> {
  return createDocumentSource(
    buildPrivateKey(uid, 'ownContactMethods'),
    getContactsReference(firebase, uid),
    contactMethodsSchema,
  );
}

export function saveListing(
  firebase: FirebaseClient,
  owner: User,
  values: ListingFormValues,
  isActive: boolean,
): Promise<void> {
  const listing = {
    ...buildListing(owner, values),
    active: isActive,
    updatedAt: serverTimestamp(),
  };
  return commitWrite(firebase, (transaction) =>
    transaction
      .set(getListingReference(firebase, owner.id), listing)
      .set(getContactsReference(firebase, owner.id), values.contactMethods),
  );
}

/** Like every write by the owner, it also restarts the listing's lifetime. */
export function setListingActive(
  firebase: FirebaseClient,
  uid: string,
  isActive: boolean,
): Promise<void> {
  const fields = { active: isActive, updatedAt: serverTimestamp() };
  return commitWrite(firebase, (transaction) =>
    transaction.update(getListingReference(firebase, uid), fields),
  );
}

export function deleteListing(firebase: FirebaseClient, uid: string): Promise<void> {
  return commitWrite(firebase, (transaction) =>
    transaction
      .delete(getListingReference(firebase, uid))
      .delete(getContactsReference(firebase, uid)),
  );
}
