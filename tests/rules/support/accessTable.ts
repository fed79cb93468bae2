import type { DocumentData } from 'firebase/firestore';
import { ACTIVE_USERS, ACTORS, type Actor } from './actors';
import {
  buildAccount,
  buildBlock,
  buildFavorite,
  buildListingWrites,
  RINK_ID,
  type Writes,
} from './documents';
import type { Filter } from './rulesClient';

type Operation = 'get' | 'listFiltered' | 'listAll' | 'create' | 'update' | 'delete';

/** The actors who may perform each operation. An operation that is left out is denied to all. */
interface AccessRow extends Partial<Record<Operation, readonly Actor[]>> {
  /** Builds a document of the user `uid`, and any that must be in the same batch. */
  buildWrites?(uid: string): Writes;
  /** Builds the filters of `listFiltered`. The default matches `userId`. */
  buildFilters?(uid: string): Filter[];
}

const RINK_FILTER: Filter = ['rinkId', '==', RINK_ID];
const VISIBLE_FILTER: Filter = ['status', '==', 'visible'];

const SERVER_ONLY: AccessRow = {};
const PUBLIC: AccessRow = { get: ACTORS, listFiltered: ACTORS, listAll: ACTORS };
const READ_BY_OWNER: AccessRow = { get: ['owner'], listFiltered: ['owner'] };
const WRITTEN_BY_OWNER: AccessRow = { create: ['owner'], update: ['owner'], delete: ['owner'] };
const READ_BY_MODERATOR: AccessRow = {
  get: ['moderator'],
  listFiltered: ['moderator'],
  listAll: ['moderator'],
};
const READ_BY_OWNER_AND_MODERATOR: AccessRow = {
  get: ['owner', 'moderator'],
  listFiltered: ['owner', 'moderator'],
  listAll: ['moderator'],
};
const READ_BY_MANAGER: AccessRow = {
  buildFilters: () => [RINK_FILTER],
  get: ['manager'],
  listFiltered: ['manager'],
};
const PUBLIC_BY_RINK: AccessRow = {
  buildFilters: () => [RINK_FILTER, VISIBLE_FILTER],
  get: ACTORS,
  listFiltered: ACTORS,
  listAll: ['moderator'],
};
const READ_BY_ACTIVE_USERS: AccessRow = {
  get: ACTIVE_USERS,
  listFiltered: ACTIVE_USERS,
  listAll: ['moderator'],
};

/** The document of a row that has no `buildWrites`. It holds the fields that most rules read. */
export function buildDefaultDocument(uid: string): DocumentData {
  return { userId: uid, rinkId: RINK_ID, status: 'visible', isRead: true };
}

/** Who may do what with a document in its usual state: visible, active or open. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  auditLog: READ_BY_MODERATOR,
  badges: { ...READ_BY_ACTIVE_USERS, listAll: ACTIVE_USERS },
  benchOpenings: {
    ...READ_BY_ACTIVE_USERS,
    buildWrites: (uid) => ({
      [`benchOpenings/${uid}`]: { userId: uid, status: 'open', isHidden: false },
    }),
    buildFilters: () => [
      ['status', '==', 'open'],
      ['isHidden', '==', false],
    ],
  },
  claims: READ_BY_OWNER_AND_MODERATOR,
  conditionCells: PUBLIC,
  contentFlags: READ_BY_MODERATOR,
  conversations: { ...READ_BY_OWNER, update: ['owner'] },
  deviceTokens: SERVER_ONLY,
  directMessages: {
    ...READ_BY_OWNER,
    buildWrites: (uid) => ({ [`directMessages/${uid}`]: { participantIds: [uid, 'recipient'] } }),
    buildFilters: (uid) => [['participantIds', 'array-contains', uid]],
  },
  directoryShards: PUBLIC,
  emailCodes: SERVER_ONLY,
  emailHashes: SERVER_ONLY,
  favorites: {
    ...READ_BY_OWNER,
    ...WRITTEN_BY_OWNER,
    buildWrites: (uid) => ({ [`favorites/${uid}_${RINK_ID}`]: buildFavorite(uid) }),
  },
  freeAgentContacts: { ...WRITTEN_BY_OWNER, get: ['owner'], buildWrites: buildListingWrites },
  freeAgents: {
    ...READ_BY_ACTIVE_USERS,
    ...WRITTEN_BY_OWNER,
    buildWrites: buildListingWrites,
    buildFilters: () => [['active', '==', true], VISIBLE_FILTER],
  },
  geocodeCache: SERVER_ONLY,
  hiddenContent: READ_BY_MODERATOR,
  managers: READ_BY_OWNER_AND_MODERATOR,
  metricEvents: SERVER_ONLY,
  metrics: READ_BY_MANAGER,
  migrations: SERVER_ONLY,
  moderators: { get: ['owner'] },
  notifications: { ...READ_BY_OWNER, update: ['owner'] },
  openingContacts: { get: ['owner'] },
  openingOffers: {
    ...READ_BY_OWNER,
    buildWrites: (uid) => ({ [`openingOffers/${uid}`]: { playerId: uid, posterId: 'poster' } }),
    buildFilters: (uid) => [['playerId', '==', uid]],
  },
  photos: SERVER_ONLY,
  rateLimits: SERVER_ONLY,
  referrals: {
    ...READ_BY_OWNER,
    buildWrites: (uid) => ({ [`referrals/referee-of-${uid}`]: { referrerId: uid } }),
    buildFilters: (uid) => [['referrerId', '==', uid]],
  },
  reminderRescans: SERVER_ONLY,
  reminderStates: SERVER_ONLY,
  reports: PUBLIC_BY_RINK,
  reviews: PUBLIC_BY_RINK,
  rinkImports: SERVER_ONLY,
  rinkRequests: READ_BY_OWNER_AND_MODERATOR,
  rinks: {
    ...READ_BY_MODERATOR,
    get: ACTORS,
    buildWrites: (uid) => ({ [`rinks/${RINK_ID}`]: { status: 'active', createdBy: uid } }),
    buildFilters: () => [['status', '==', 'active']],
  },
  rinkSummaries: { get: ACTORS, buildWrites: () => ({ [`rinkSummaries/${RINK_ID}`]: {} }) },
  scheduleChanges: SERVER_ONLY,
  schedules: { get: ACTORS, buildWrites: () => ({ [`schedules/${RINK_ID}`]: {} }) },
  sessions: READ_BY_MANAGER,
  submissionReceipts: SERVER_ONLY,
  userBlocks: {
    ...READ_BY_OWNER,
    ...WRITTEN_BY_OWNER,
    buildWrites: (uid) => ({ [`userBlocks/${uid}_other`]: buildBlock(uid) }),
  },
  users: {
    ...READ_BY_MODERATOR,
    // Their own document is how the app learns of a suspension or a deletion.
    get: ['owner', 'moderator', 'suspended', 'deleted'],
    update: ['owner'],
    buildWrites: (uid) => ({ [`users/${uid}`]: buildAccount(uid) }),
    buildFilters: (uid) => [['id', '==', uid]],
  },
};
