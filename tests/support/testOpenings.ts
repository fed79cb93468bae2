import type { Offer } from '@fresh-sheet/domain/openings/offer';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import {
  getOfferReference,
  getOpeningReference,
} from '@fresh-sheet/functions/openings/openingStore';
import type { Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from './adminClient';
import { buildTestOffer, buildTestOpening } from './openingBuilders';

/** Writes an opening, and one offer for each item of `offerOverrides`. */
export async function createTestOpening(
  overrides: Partial<Opening> = {},
  offerOverrides: Partial<Offer>[] = [],
  db: Firestore = sharedDb,
): Promise<Opening> {
  const opening = buildTestOpening(overrides);
  const offers = offerOverrides.map((fields) => buildTestOffer(opening, fields));
  const batch = db.batch().set(getOpeningReference(db, opening.id), opening);
  for (const offer of offers) batch.set(getOfferReference(db, offer.id), offer);
  await batch.commit();
  return opening;
}
