import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type ContactMethods,
  contactMethodsSchema,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import { getParticipantId } from '@fresh-sheet/domain/openings/offer';
import { type Opening, openingSchema } from '@fresh-sheet/domain/openings/opening';
import { collection, doc, limit, orderBy, type Query, query, where } from 'firebase/firestore';
import { findListedCopy } from '@/lib/offline/listedCopy';
import { buildPrivateKey, buildTransientKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, createListSource, type LiveSource } from './liveSource';

/** The name that follows the uid in the query key of each list of openings. */
const LIST_NAMES = { nearby: 'nearbyOpenings', rink: 'rinkOpenings', own: 'myOpenings' };

/** Includes openings that have started but that the expiry job has not reached yet. */
function buildOpenQuery({ firestore }: FirebaseClient, maxCount: number): Query {
  return query(
    collection(firestore, COLLECTIONS.benchOpenings),
    where('isHidden', '==', false),
    where('status', '==', 'open'),
    orderBy('startsAt'),
    limit(maxCount),
  );
}

export function createNearbyOpeningsSource(
  firebase: FirebaseClient,
  uid: string,
  cellIds: string[],
  maxCount: number,
): LiveSource<Opening[]> {
  return createListSource(
    buildPrivateKey(uid, LIST_NAMES.nearby, cellIds),
    query(buildOpenQuery(firebase, maxCount), where('cellId', 'in', cellIds)),
    openingSchema,
  );
}

export function createRinkOpeningsSource(
  firebase: FirebaseClient,
  uid: string,
  rinkId: string,
  maxCount: number,
): LiveSource<Opening[]> {
  return createListSource(
    buildPrivateKey(uid, LIST_NAMES.rink, rinkId),
    query(buildOpenQuery(firebase, maxCount), where('rinkId', '==', rinkId)),
    openingSchema,
  );
}

export function createMyOpeningsSource(
  { firestore }: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Opening[]> {
  const openings = collection(firestore, COLLECTIONS.benchOpenings);
  return createListSource(
    buildPrivateKey(uid, LIST_NAMES.own),
    query(openings, where('userId', '==', uid), orderBy('startsAt', 'desc'), limit(maxCount)),
    openingSchema,
  );
}

export function createOpeningSource(
  { firestore }: FirebaseClient,
  uid: string,
  openingId: string,
): LiveSource<Opening | null> {
  const reference = doc(firestore, COLLECTIONS.benchOpenings, openingId);
  const listKeys = Object.values(LIST_NAMES).map((listName) => buildPrivateKey(uid, listName));
  return {
    ...createDocumentSource(buildPrivateKey(uid, 'opening', openingId), reference, openingSchema),
    findListedCopy: (queryClient) =>
      findListedCopy(queryClient, listKeys, (openings: Opening[]) =>
        openings.find(({ id }) => id === openingId),
      ),
  };
}

export function createOpeningContactSource(
  { firestore }: FirebaseClient,
  uid: string,
  openingId: string,
): LiveSource<ContactMethods | null> {
  return createDocumentSource(
    buildTransientKey(uid, 'openingContact', openingId),
    doc(firestore, COLLECTIONS.openingContacts, getParticipantId(openingId, uid)),
    contactMethodsSchema,
  );
}
