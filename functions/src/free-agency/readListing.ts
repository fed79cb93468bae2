import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';

export function readListing(db: Firestore, uid: string): Promise<Listing | null> {
  return readDocument(db.collection(COLLECTIONS.freeAgents).doc(uid), listingSchema);
}
