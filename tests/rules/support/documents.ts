import type { User } from '@fresh-sheet/domain/accounts/user';
import { NOTE_ONLY_CONTACT_METHODS } from '@fresh-sheet/domain/free-agency/contactMethods';
import { buildListing } from '@fresh-sheet/domain/free-agency/listing';
import { type DocumentData, serverTimestamp } from 'firebase/firestore';
import { buildUser } from '../../support/builders';
import { buildListingFormValues } from '../../support/listingBuilders';

/** Document data by path. Null deletes the document, and an undefined field is left out. */
export type Writes = Record<string, DocumentData | null>;

/** An active rink, which the actor `manager` manages. */
export const RINK_ID = 'cedar-park';

const USER_TEMPLATE = buildUser();

/** Returns equal data on every call, so that writing it again changes no field. */
export function buildAccount(uid: string, overrides: Partial<User> = {}): User {
  return { ...USER_TEMPLATE, id: uid, authSubject: uid, ...overrides };
}

/** The state in which every test starts. */
export const INITIAL_DOCUMENTS: Writes = {
  'users/owner': buildAccount('owner'),
  'users/other': buildAccount('other'),
  'users/manager': buildAccount('manager'),
  'users/moderator': buildAccount('moderator'),
  'users/suspended': buildAccount('suspended', { status: 'suspended' }),
  'users/deleted': null,
  'moderators/moderator': { userId: 'moderator' },
  [`managers/${RINK_ID}`]: { userId: 'manager' },
  [`rinks/${RINK_ID}`]: { status: 'active', createdBy: null },
};

export function buildFavorite(userId: string, overrides: DocumentData = {}): DocumentData {
  return {
    userId,
    rinkId: RINK_ID,
    notify: true,
    sessionTypes: [],
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildBlock(userId: string, overrides: DocumentData = {}): DocumentData {
  return {
    userId,
    blockedUserId: 'other',
    blockedUserName: 'Luc Bergeron',
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

/** A valid listing and its contact methods, which the rules accept only in one batch. */
export function buildListingWrites(
  uid: string,
  listingOverrides: DocumentData = {},
  contactOverrides: DocumentData = {},
): Writes {
  const contactMethods = { ...NOTE_ONLY_CONTACT_METHODS, ...contactOverrides };
  const listing = buildListing(buildAccount(uid), buildListingFormValues({ contactMethods }));
  return {
    [`freeAgents/${uid}`]: { ...listing, updatedAt: serverTimestamp(), ...listingOverrides },
    [`freeAgentContacts/${uid}`]: contactMethods,
  };
}
