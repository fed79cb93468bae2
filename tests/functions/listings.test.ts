import { updateDisplayNameContract } from '@fresh-sheet/domain/accounts/accountContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DEFAULT_BOARD_FILTERS } from '@fresh-sheet/domain/free-agency/boardFilters';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import {
  expireListings,
  sendListingReminders,
} from '@fresh-sheet/functions/free-agency/listingExpiry';
import { saveListing, setListingActive } from '@/lib/api/listings';
import { fetchPlayerPage } from '@/lib/api/players';
import { readData } from '../support/adminClient';
import { buildUser } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { buildListingFormValues, buildTown } from '../support/listingBuilders';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createSignedInClient, type SignedInClient } from '../support/testClients';
import { createTestListing } from '../support/testListings';
import { readInbox } from '../support/testNotifications';
import { reserveLocation } from '../support/testRinks';

describe('writes by the owner', () => {
  let client: SignedInClient;

  beforeEach(async () => {
    client = await createSignedInClient();
  });

  it('accepts an edit with every contact method at a point in whole degrees', async () => {
    await createTestListing(client.user);
    const values = buildListingFormValues({
      town: buildTown({ lat: 45, lng: -93 }),
      contactMethods: {
        kinds: ['call', 'text', 'email', 'note'],
        phone: '+14165550123',
        email: "o'neil+hockey@example.com",
      },
    });

    await expect(saveListing(client.firebase, client.user, values, false)).resolves.toBeUndefined();
  });

  it('renews under the new name after a name change', async () => {
    const { id } = await createTestListing(client.user, {}, { active: false });
    await client.call(updateDisplayNameContract, { displayName: 'Sam Roy' });

    await setListingActive(client.firebase, id, true);

    expect(await readData(COLLECTIONS.freeAgents, id)).toMatchObject({
      displayName: 'Sam Roy',
      active: true,
    });
  });
});

describe('reads', () => {
  it('pages through a dense area whose listings share a cell and an update time', async () => {
    const origin = await reserveLocation();
    const updatedAt = Date.now();
    await Promise.all(
      Array.from({ length: 81 }, () =>
        createTestListing(buildUser(), { town: buildTown(origin) }, { updatedAt }),
      ),
    );
    const { firebase } = await createSignedInClient();
    const search = { origin, filters: DEFAULT_BOARD_FILTERS, excludedUserIds: [] };

    const firstPage = await fetchPlayerPage(firebase, search, null);
    const secondPage = await fetchPlayerPage(firebase, search, firstPage.nextCursor);

    const listings = [...firstPage.listings, ...secondPage.listings];
    expect(new Set(listings.map(({ id }) => id)).size).toBe(40);
  });
});

describe('listing jobs', () => {
  const UPDATED_AT = Date.parse('2027-01-01T12:00Z');
  const owner = buildUser();
  let context: TestServerContext;

  beforeEach(async () => {
    context = createTestContext({ db: await resetIsolatedDb() });
    await context.db.collection(COLLECTIONS.users).doc(owner.id).set(owner);
    await createTestListing(owner, {}, { updatedAt: UPDATED_AT }, context.db);
  });

  it.each([
    [59, true],
    [60, false],
  ])('at day %i gives the listing active = %p', async (dayCount, isActiveExpected) => {
    await expireListings(context, UPDATED_AT + dayCount * DAY_MS);

    const listing = await context.db.collection(COLLECTIONS.freeAgents).doc(owner.id).get();
    expect(listing.get('active')).toBe(isActiveExpected);
  });

  it('sends no reminder at day 52', async () => {
    await sendListingReminders(context, UPDATED_AT + 52 * DAY_MS);

    expect(await readInbox(owner.id, context.db)).toEqual([]);
  });

  it('sends one reminder from day 53', async () => {
    await sendListingReminders(context, UPDATED_AT + 53 * DAY_MS);
    await sendListingReminders(context, UPDATED_AT + 54 * DAY_MS);

    expect(await readInbox(owner.id, context.db)).toMatchObject([
      { title: 'Your listing expires in 7 days', path: 'my/listing' },
    ]);
  });

  it('sends no reminder for a hidden listing', async () => {
    await createTestListing(owner, {}, { updatedAt: UPDATED_AT, status: 'hidden' }, context.db);

    await sendListingReminders(context, UPDATED_AT + 53 * DAY_MS);

    expect(await readInbox(owner.id, context.db)).toEqual([]);
  });
});
