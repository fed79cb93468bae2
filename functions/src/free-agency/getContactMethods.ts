import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type ContactMethods,
  contactMethodsSchema,
  omitDisabledValues,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import type { ContactTarget } from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { readGameContactMethods, readPosterContactMethods } from '../openings/openingContacts';
import { consumeContactLimit } from './contactLimit';
import { readListing } from './readListing';
import { readReachableUser } from './readReachableUser';

async function readListingMethods(
  { db, clock }: ServerContext,
  uid: string,
): Promise<ContactMethods | null> {
  const listing = await readListing(db, uid);
  if (!listing || !isListed(listing, clock.now())) return null;
  return readDocument(db.collection(COLLECTIONS.freeAgentContacts).doc(uid), contactMethodsSchema);
}

/** Returns null unless a listing, an open opening or a confirmed game entitles the caller. */
async function readPermittedMethods(
  context: ServerContext,
  callerUid: string,
  { userId, openingId }: ContactTarget,
): Promise<ContactMethods | null> {
  if (!openingId) return readListingMethods(context, userId);

  const { db, clock } = context;
  const methods = await readGameContactMethods(db, callerUid, { openingId, userId }, clock.now());
  if (!methods) return readPosterContactMethods(db, { openingId, userId }, clock.now());
  // The two parties of a game can always write to each other.
  if (methods.kinds.includes('note')) return methods;
  return { ...methods, kinds: [...methods.kinds, 'note'] };
}

export async function getContactMethods(
  context: ServerContext,
  caller: User,
  target: ContactTarget,
): Promise<ContactMethods> {
  const [targetUser, methods] = await Promise.all([
    readReachableUser(context.db, caller.id, target.userId),
    readPermittedMethods(context, caller.id, target),
  ]);
  if (!targetUser || !methods) {
    throw new RefusalError(
      'contact_unavailable',
      `uid "${caller.id}" may not read the contact methods of userId "${target.userId}"`,
    );
  }
  await consumeContactLimit(context, caller.id, target.userId);
  return omitDisabledValues(methods);
}
