import { DISPLAY_NAME_MAX_LENGTH } from '@fresh-sheet/domain/accounts/user';
import { notificationKindSchema } from '@fresh-sheet/domain/notifications/notification';
import { sessionTypeSchema } from '@fresh-sheet/domain/schedules/sessionType';
import { type DocumentData, deleteField } from 'firebase/firestore';
import { buildAccount, buildBlock, buildFavorite, RINK_ID } from './support/documents';
import { PERMISSION_DENIED } from './support/rulesClient';
import { getClient, seedDocuments } from './support/rulesProject';

describe('users', () => {
  const homeTown = { city: 'Trois-Rivières', region: 'QC' };
  const home = { homeTown, homeLat: 46.343, homeLng: -72.5421 };

  function updateUser(fields: DocumentData) {
    return getClient('owner').update('users/owner', fields);
  }

  it('accepts a home town', async () => {
    await expect(updateUser(home)).resolves.toBeUndefined();
  });

  it('accepts removing the home town', async () => {
    await updateUser(home);

    const write = updateUser({ homeTown: null, homeLat: null, homeLng: null });

    await expect(write).resolves.toBeUndefined();
  });

  it("accepts every one of the domain's notification kinds", async () => {
    const write = updateUser({ disabledNotificationKinds: notificationKindSchema.options });

    await expect(write).resolves.toBeUndefined();
  });

  it.each([
    ['id', 'other'],
    ['authSubject', 'other'],
    ['displayName', 'Luc Bergeron'],
    ['referralCode', 'GOALIE'],
    ['referredBy', 'other'],
    ['points', 1000],
    ['reportCount', 10],
    ['reviewCount', 5],
    ['rewardedReferralCount', 3],
    ['status', 'deleting'],
    ['termsAcceptedAt', 0],
    ['createdAt', 0],
  ])('rejects a change to the server field %s', async (fieldName, value) => {
    await expect(updateUser({ [fieldName]: value })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['an unknown field', { isModerator: true }],
    ['a removed field', { homeTown: deleteField() }],
    ['a town without coordinates', { homeLat: null, homeLng: null }],
    ['coordinates without a town', { homeTown: null }],
    ['a town that is not a map', { homeTown: 'Toronto' }],
    ['an unknown town field', { homeTown: { ...homeTown, street: '12 Cedar Street' } }],
    ['an empty city', { homeTown: { ...homeTown, city: '' } }],
    ['a city of 81 bytes', { homeTown: { ...homeTown, city: `a${'🏒'.repeat(20)}` } }],
    ['a city that is not a string', { homeTown: { ...homeTown, city: ['Toronto'] } }],
    ['a region of three letters', { homeTown: { ...homeTown, region: 'ONT' } }],
    ['a latitude above 90', { homeLat: 90.1 }],
    ['a longitude below -180', { homeLng: -180.1 }],
    ['a latitude of NaN', { homeLat: Number.NaN }],
    ['a latitude that is not a number', { homeLat: '46.343' }],
    ['an unknown notification kind', { disabledNotificationKinds: ['newsletter'] }],
    ['a repeated notification kind', { disabledNotificationKinds: ['ice_report', 'ice_report'] }],
    ['notification kinds that are not a list', { disabledNotificationKinds: 'ice_report' }],
  ])('rejects %s', async (_, fields) => {
    await expect(updateUser({ ...home, ...fields })).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('favorites', () => {
  const path = `favorites/owner_${RINK_ID}`;

  function setFavorite(fields: DocumentData = {}, favoritePath = path) {
    return getClient('owner').commit({ [favoritePath]: buildFavorite('owner', fields) });
  }

  it("accepts every one of the domain's session types", async () => {
    await expect(setFavorite({ sessionTypes: sessionTypeSchema.options })).resolves.toBeUndefined();
  });

  it('accepts muting a rink that has since been hidden', async () => {
    await setFavorite();
    await seedDocuments({ [`rinks/${RINK_ID}`]: { status: 'hidden' } });

    await expect(getClient('owner').update(path, { notify: false })).resolves.toBeUndefined();
  });

  it('accepts deleting a favorite that is already deleted', async () => {
    await expect(getClient('owner').commit({ [path]: null })).resolves.toBeUndefined();
  });

  it('does not reveal to another user that a favorite is missing', async () => {
    const write = getClient('other').commit({ [path]: null });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['missing', null],
    ['pending', { status: 'pending', createdBy: 'owner' }],
  ])('rejects a %s rink', async (_, rink) => {
    await seedDocuments({ 'rinks/pond': rink });

    const write = setFavorite({ rinkId: 'pond' }, 'favorites/owner_pond');

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("rejects a document id with another user's uid", async () => {
    const write = setFavorite({}, `favorites/other_${RINK_ID}`);

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  describe.each([
    ['create', null],
    ['update', buildFavorite('owner')],
  ])('on %s', (_operation, storedFavorite) => {
    it.each([
      ['an unknown field', { note: 'Home rink' }],
      ['a missing field', { sessionTypes: undefined }],
      ['a rinkId that differs from the document id', { rinkId: 'pond' }],
      ['a notify that is not a boolean', { notify: 'yes' }],
      ['an unknown session type', { sessionTypes: ['curling'] }],
      ["a createdAt from the client's clock", { createdAt: new Date(0) }],
    ])('rejects %s', async (_, fields) => {
      await seedDocuments({ [path]: storedFavorite, 'rinks/pond': { status: 'active' } });

      await expect(setFavorite(fields)).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });
});

describe('userBlocks', () => {
  const path = 'userBlocks/owner_other';

  function setBlock(fields: DocumentData = {}, blockPath = path) {
    return getClient('owner').commit({ [blockPath]: buildBlock('owner', fields) });
  }

  it('accepts the longest display name', async () => {
    const write = setBlock({ blockedUserName: '🏒'.repeat(DISPLAY_NAME_MAX_LENGTH) });

    await expect(write).resolves.toBeUndefined();
  });

  it('accepts deleting a block that is already deleted', async () => {
    await expect(getClient('owner').commit({ [path]: null })).resolves.toBeUndefined();
  });

  it.each([
    ['an unknown field', { reason: 'Spam' }],
    ['a missing field', { blockedUserName: undefined }],
    ['a blockedUserId that differs from the document id', { blockedUserId: 'manager' }],
    ['a name of 241 bytes', { blockedUserName: 'a'.repeat(241) }],
    ["a createdAt from the client's clock", { createdAt: new Date(0) }],
  ])('rejects %s', async (_, fields) => {
    await expect(setBlock(fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(['owner', '', 'not a uid'])('rejects the blockedUserId "%s"', async (blockedUserId) => {
    const write = setBlock({ blockedUserId }, `userBlocks/owner_${blockedUserId}`);

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['deleted', null],
    ['being deleted', buildAccount('other', { status: 'deleting' })],
  ])('rejects blocking an account that is %s', async (_, account) => {
    await seedDocuments({ 'users/other': account });

    await expect(setBlock()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("rejects replacing another user's block", async () => {
    const otherPath = 'userBlocks/manager_other';
    await seedDocuments({ [otherPath]: buildBlock('manager') });

    await expect(setBlock({}, otherPath)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(['notifications', 'conversations'])('%s', (collectionId) => {
  const path = `${collectionId}/entry`;

  beforeEach(() => seedDocuments({ [path]: { userId: 'owner', isRead: false } }));

  it('accepts marking one as read', async () => {
    await expect(getClient('owner').update(path, { isRead: true })).resolves.toBeUndefined();
  });

  it.each([
    ['an isRead that is not a boolean', { isRead: 1 }],
    ['a change to another field', { isRead: true, userId: 'other' }],
    ['an unknown field', { isRead: true, isPinned: true }],
  ])('rejects %s', async (_, fields) => {
    await expect(getClient('owner').update(path, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
