import { NO_AVAILABILITY } from '@fresh-sheet/domain/free-agency/availability';
import { CONTACT_KINDS } from '@fresh-sheet/domain/free-agency/contactMethods';
import { getCellId, roundToGrid } from '@fresh-sheet/domain/free-agency/grid';
import { POSITIONS } from '@fresh-sheet/domain/free-agency/position';
import { MAX_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { SKILLS } from '@fresh-sheet/domain/free-agency/skill';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { type DocumentData, serverTimestamp } from 'firebase/firestore';
import { FULL_AVAILABILITY } from '../support/listingBuilders';
import { buildListingWrites } from './support/documents';
import { PERMISSION_DENIED } from './support/rulesClient';
import { getClient, seedDocuments } from './support/rulesProject';

const LISTING_PATH = 'freeAgents/owner';
const CONTACTS_PATH = 'freeAgentContacts/owner';

function saveListing(listingFields: DocumentData = {}, contactFields: DocumentData = {}) {
  return getClient('owner').commit(buildListingWrites('owner', listingFields, contactFields));
}

describe('listing fields', () => {
  it.each([
    ["every one of the domain's positions", { positions: POSITIONS }],
    ["every one of the domain's weekdays and day parts", { availability: FULL_AVAILABILITY }],
    ['a single time to play', { availability: { ...NO_AVAILABILITY, sun: ['evening'] } }],
    ["the domain's largest radius", { radiusKm: MAX_RADIUS_KM }],
  ])('accepts %s', async (_, fields) => {
    await expect(saveListing(fields)).resolves.toBeUndefined();
  });

  it.each(SKILLS)('accepts the skill %s', async (skill) => {
    await expect(saveListing({ skill })).resolves.toBeUndefined();
  });

  it.each([
    { lat: 45, lng: -93 },
    { lat: 21.3069, lng: -157.8583 },
    { lat: 71.2906, lng: -156.7886 },
  ])("accepts the domain's grid cell for $lat, $lng", async (point) => {
    const write = saveListing({ ...roundToGrid(point), cellId: getCellId(point) });

    await expect(write).resolves.toBeUndefined();
  });

  it.each([
    ['an exact latitude', { lat: 43.6532 }],
    ['an exact longitude', { lng: -79.3832 }],
    ['a coordinate in an unknown field', { homeLat: 43.6532 }],
    ['a coordinate inside the town', { town: { city: 'Toronto', region: 'ON', lat: 43.6532 } }],
    ['a latitude above 90', { lat: 91, lng: 0, cellId: '1820_0' }],
    ['the id of another cell', { cellId: '900_-1860' }],
    ['a missing field', { radiusKm: undefined }],
    ["another user's id", { id: 'other' }],
    ["another user's userId", { userId: 'other' }],
    ["a name other than the account's", { displayName: 'Luc Bergeron' }],
    ['no position', { positions: [] }],
    ['an unknown position', { positions: ['referee'] }],
    ['a repeated position', { positions: ['goalie', 'goalie'] }],
    ['an unknown skill', { skill: 'professional' }],
    ['no time to play', { availability: NO_AVAILABILITY }],
    ['a missing weekday', { availability: { mon: ['evening'] } }],
    ['an unknown weekday', { availability: { ...FULL_AVAILABILITY, holiday: [] } }],
    ['an empty city', { town: { city: '', region: 'ON' } }],
    ['a radius of 0', { radiusKm: 0 }],
    ["a radius above the domain's largest", { radiusKm: MAX_RADIUS_KM + 1 }],
    ['a fractional radius', { radiusKm: 2.5 }],
    ['contact kinds that differ from the private ones', { contactKinds: ['call'] }],
    ['no confirmation of age', { isAdult: false }],
    ['an active that is not a boolean', { active: 'yes' }],
    ['a status other than visible', { status: 'hidden' }],
    ["an updatedAt from the client's clock", { updatedAt: new Date('2100-01-01') }],
  ])('rejects %s', async (_, fields) => {
    await expect(saveListing(fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(WEEKDAYS)('rejects an unknown day part on %s', async (weekday) => {
    const write = saveListing({ availability: { ...FULL_AVAILABILITY, [weekday]: ['night'] } });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('contact fields', () => {
  const phone = '+14165550142';
  const email = "sam.o'neil+hockey@example.com";

  it("accepts every one of the domain's contact kinds", async () => {
    await expect(saveListing({}, { kinds: CONTACT_KINDS, phone, email })).resolves.toBeUndefined();
  });

  it.each([
    ['an unknown field', { address: '12 Cedar Street' }],
    ['a missing field', { phone: undefined }],
    ['no kind', { kinds: [] }],
    ['an unknown kind', { kinds: ['fax'] }],
    ['calls without a phone number', { kinds: ['call'] }],
    ['a phone number that is not in E.164 form', { kinds: ['text'], phone: '416-555-0142' }],
    ['a phone number while calls and texts are off', { phone }],
    ['e-mail without an address', { kinds: ['email'] }],
    ['an address with mailto parameters', { kinds: ['email'], email: `${email}?subject=hello` }],
    ['an address of 255 characters', { kinds: ['email'], email: email.padStart(255, 'a') }],
    ['an address while e-mail is off', { email }],
  ])('rejects %s', async (_, fields) => {
    await expect(saveListing({}, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([LISTING_PATH, CONTACTS_PATH])('rejects a first save without %s', async (path) => {
    const { [path]: _omittedDocument, ...writes } = buildListingWrites('owner');

    await expect(getClient('owner').commit(writes)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a visible listing', () => {
  beforeEach(() => seedDocuments(buildListingWrites('owner')));

  function updateListing(fields: DocumentData) {
    return getClient('owner').update(LISTING_PATH, { ...fields, updatedAt: serverTimestamp() });
  }

  it('can be paused without its contact methods', async () => {
    await expect(updateListing({ active: false })).resolves.toBeUndefined();
  });

  it('is validated again on an update', async () => {
    await expect(updateListing({ lat: 43.6532 })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('rejects a change to its contact methods alone', async () => {
    const fields = { kinds: ['email'], email: 'sam@example.com' };

    const write = getClient('owner').update(CONTACTS_PATH, fields);

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([LISTING_PATH, CONTACTS_PATH])('rejects deleting only %s', async (path) => {
    const write = getClient('owner').commit({ [path]: null });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a hidden listing', () => {
  beforeEach(() => seedDocuments(buildListingWrites('owner', { status: 'hidden' })));

  it('cannot be replaced with a visible one', async () => {
    await expect(saveListing()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be deleted', async () => {
    const write = getClient('owner').commit({ [LISTING_PATH]: null, [CONTACTS_PATH]: null });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
