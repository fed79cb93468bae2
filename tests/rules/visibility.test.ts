import { and, collection, collectionGroup, documentId, or, query, where } from 'firebase/firestore';
import { ACTIVE_USERS } from './support/actors';
import { listReaders } from './support/allowedActors';
import { buildAccount, buildListingWrites, RINK_ID } from './support/documents';
import { type Filter, PERMISSION_DENIED } from './support/rulesClient';
import { getClient, seedDocuments } from './support/rulesProject';

const HIDDEN_RINK = { [`rinks/${RINK_ID}`]: { status: 'hidden', createdBy: 'owner' } };
const OWNER_FILTER: Filter = ['userId', '==', 'owner'];

function listDocumentReaders(path: string) {
  return listReaders((client) => client.get(path));
}

function listQueryReaders(collectionId: string, ...filters: Filter[]) {
  return listReaders((client) => client.list(collectionId, ...filters));
}

describe('rinks', () => {
  it('shows a pending rink to its creator and moderators', async () => {
    await seedDocuments({ 'rinks/pond': { status: 'pending', createdBy: 'owner' } });

    expect(await listDocumentReaders('rinks/pond')).toEqual(['owner', 'moderator']);
  });

  it('shows a hidden rink only to moderators', async () => {
    await seedDocuments(HIDDEN_RINK);

    expect(await listDocumentReaders(`rinks/${RINK_ID}`)).toEqual(['moderator']);
  });

  it.each(['rinkSummaries', 'schedules'])('hides %s with their rink', async (collectionId) => {
    await seedDocuments({ ...HIDDEN_RINK, [`${collectionId}/${RINK_ID}`]: {} });

    expect(await listDocumentReaders(`${collectionId}/${RINK_ID}`)).toEqual([]);
  });
});

describe.each(['reports', 'reviews'])('%s', (collectionId) => {
  const path = `${collectionId}/contribution`;
  const contribution = { userId: 'owner', rinkId: RINK_ID, status: 'visible' };

  it('shows a hidden one to its author and moderators', async () => {
    await seedDocuments({ [path]: { ...contribution, status: 'hidden' } });

    expect(await listDocumentReaders(path)).toEqual(['owner', 'moderator']);
  });

  it('shows one of a hidden rink to its author and moderators', async () => {
    await seedDocuments({ ...HIDDEN_RINK, [path]: contribution });

    expect(await listDocumentReaders(path)).toEqual(['owner', 'moderator']);
  });

  it("lets only the author and moderators list a person's across rinks", async () => {
    const readers = await listQueryReaders(collectionId, OWNER_FILTER, ['status', '==', 'visible']);

    expect(readers).toEqual(['owner', 'moderator']);
  });

  it.each([
    ['a range of rinkId', where('rinkId', '>=', RINK_ID)],
    ['every rinkId but one', where('rinkId', '!=', RINK_ID)],
    ['a range of document ids', where(documentId(), '>=', 'a')],
    ['a rink or an author', or(where('rinkId', '==', RINK_ID), where('userId', '==', 'someone'))],
  ])('lets only moderators list by %s', async (_, filter) => {
    const visibleFilter = and(where('status', '==', 'visible'), filter);

    const readers = await listReaders((client) =>
      client.runQuery((firestore) => query(collection(firestore, collectionId), visibleFilter)),
    );

    expect(readers).toEqual(['moderator']);
  });

  it('lets nobody list them as a collection group', async () => {
    const readers = await listReaders((client) =>
      client.runQuery((firestore) => collectionGroup(firestore, collectionId)),
    );

    expect(readers).toEqual([]);
  });

  it('refuses a list of 30 named rinks at once', async () => {
    const rinkIds = Array.from({ length: 30 }, (_, index) => `rink-${index}`);
    await seedDocuments(
      Object.fromEntries(rinkIds.map((id) => [`rinks/${id}`, { status: 'active' }])),
    );

    const read = getClient('other').list(
      collectionId,
      ['rinkId', 'in', rinkIds],
      ['status', '==', 'visible'],
    );

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("lets only moderators list a rink's without a status filter", async () => {
    expect(await listQueryReaders(collectionId, ['rinkId', '==', RINK_ID])).toEqual(['moderator']);
  });
});

describe('Free Agency', () => {
  it('refuses an active listing to a guest', async () => {
    await seedDocuments(buildListingWrites('owner'));

    const read = getClient('guest').get('freeAgents/owner');

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['paused', { active: false }],
    ['hidden', { status: 'hidden' }],
  ])('shows a %s listing to its owner and moderators', async (_, fields) => {
    await seedDocuments(buildListingWrites('owner', fields));

    expect(await listDocumentReaders('freeAgents/owner')).toEqual(['owner', 'moderator']);
  });

  it("shows a listing's contact methods only to their owner", async () => {
    await seedDocuments(buildListingWrites('owner'));

    expect(await listDocumentReaders('freeAgentContacts/owner')).toEqual(['owner']);
  });

  it("hides a poster's contact methods even from a confirmed player", async () => {
    await seedDocuments({
      'openingContacts/game_owner': { userId: 'owner', phone: '+14165550142' },
      'openingOffers/game_other': { posterId: 'owner', playerId: 'other', status: 'confirmed' },
    });

    expect(await listDocumentReaders('openingContacts/game_owner')).toEqual(['owner']);
  });

  it('shows a note only to its two participants', async () => {
    await seedDocuments({ 'directMessages/note': { participantIds: ['owner', 'other'] } });

    expect(await listDocumentReaders('directMessages/note')).toEqual(['owner', 'other']);
  });

  it('lets nobody list notes by their thread id alone', async () => {
    expect(await listQueryReaders('directMessages', ['threadId', '==', 'other_owner'])).toEqual([]);
  });

  it('shows an offer only to the poster and the player', async () => {
    await seedDocuments({ 'openingOffers/game_other': { posterId: 'owner', playerId: 'other' } });

    expect(await listDocumentReaders('openingOffers/game_other')).toEqual(['owner', 'other']);
  });

  it('lets only the poster list the offers that they received', async () => {
    expect(await listQueryReaders('openingOffers', ['posterId', '==', 'owner'])).toEqual(['owner']);
  });

  it('shows a hidden opening to its poster and moderators', async () => {
    await seedDocuments({
      'benchOpenings/game': { userId: 'owner', status: 'open', isHidden: true },
    });

    expect(await listDocumentReaders('benchOpenings/game')).toEqual(['owner', 'moderator']);
  });

  it('shows a filled opening to any user who has its link', async () => {
    await seedDocuments({
      'benchOpenings/game': { userId: 'owner', status: 'filled', isHidden: false },
    });

    expect(await listDocumentReaders('benchOpenings/game')).toEqual(ACTIVE_USERS);
  });

  it("lets only the poster and moderators list a person's past games", async () => {
    const readers = await listQueryReaders('benchOpenings', OWNER_FILTER, [
      'isHidden',
      '==',
      false,
    ]);

    expect(readers).toEqual(['owner', 'moderator']);
  });
});

describe('roles', () => {
  beforeEach(() => seedDocuments({ 'metrics/views': { rinkId: RINK_ID }, 'auditLog/entry': {} }));

  it.each(['metrics', 'sessions'])("hides %s from another rink's manager", async (collectionId) => {
    await seedDocuments({ 'managers/pond': { userId: 'other' } });

    expect(await listQueryReaders(collectionId, ['rinkId', '==', 'pond'])).toEqual(['other']);
  });

  describe.each([
    { uid: 'manager', rolePath: `managers/${RINK_ID}`, restrictedPath: 'metrics/views' },
    { uid: 'moderator', rolePath: 'moderators/moderator', restrictedPath: 'auditLog/entry' },
  ])('a $uid', ({ uid, rolePath, restrictedPath }) => {
    it('has access while the role document exists', async () => {
      expect(await listDocumentReaders(restrictedPath)).toEqual([uid]);
    });

    it.each([
      ['the role is removed', { [rolePath]: null }],
      ['suspended', { [`users/${uid}`]: buildAccount(uid, { status: 'suspended' }) }],
      ['deletion starts', { [`users/${uid}`]: buildAccount(uid, { status: 'deleting' }) }],
      ['deleted', { [`users/${uid}`]: null }],
    ])('loses access once %s', async (_, writes) => {
      await seedDocuments(writes);

      expect(await listDocumentReaders(restrictedPath)).toEqual([]);
    });
  });
});
