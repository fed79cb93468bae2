import { buildTestListing } from '../../../../tests/support/listingBuilders';
import { getCellId } from '../grid';
import type { Listing } from '../listing';
import {
  findNearestListings,
  type ListingBatch,
  type ListingPage,
  type ListingSearch,
} from '../nearestListings';

const ORIGIN = { lat: 45, lng: -80 };
const BATCH_SIZE = 3;

/** Each step north is one cell, or 5.6 km. */
function buildListingNorth(id: string, stepCount: number): Listing {
  const point = { lat: ORIGIN.lat + stepCount * 0.05, lng: ORIGIN.lng };
  return buildTestListing({ id, ...point, cellId: getCellId(point) });
}

function buildListingsNorth(count: number, stepCount: number): Listing[] {
  return Array.from({ length: count }, (_, index) =>
    buildListingNorth(`${stepCount}-${index}`, stepCount),
  );
}

/** Searches `listings` as Firestore would if they were in its sort order. */
function createSearch(listings: Listing[], overrides: Partial<ListingSearch> = {}): ListingSearch {
  return {
    origin: ORIGIN,
    radiusKm: 100,
    isMatch: () => true,
    fetchSparseArea: async () => null,
    fetchBatch: jest.fn(async (cellIds, cursor): Promise<ListingBatch> => {
      const batch = listings
        .slice(listings.findIndex(({ id }) => id === cursor?.id) + 1)
        .filter(({ cellId }) => cellIds.includes(cellId))
        .slice(0, BATCH_SIZE);
      return { listings: batch, isTruncated: batch.length === BATCH_SIZE };
    }),
    ...overrides,
  };
}

function listIds({ listings }: ListingPage): string[] {
  return listings.map(({ id }) => id);
}

describe('findNearestListings', () => {
  it('returns the nearest listing first when farther ones fill a batch', async () => {
    const search = createSearch([...buildListingsNorth(5, 2), buildListingNorth('near', -1)]);

    expect(listIds(await findNearestListings(search, 2))).toEqual(['near', '2-0']);
  });

  it('leaves out a listing beyond the radius', async () => {
    const listings = [buildListingNorth('outside', 5), buildListingNorth('inside', 4)];

    const page = await findNearestListings(createSearch(listings, { radiusKm: 25 }), 10);

    expect(listIds(page)).toEqual(['inside']);
  });

  it('finds the only match behind many listings that do not match', async () => {
    const listings = [
      ...buildListingsNorth(20, 0),
      ...buildListingsNorth(20, 17),
      buildListingNorth('match', 17),
    ];
    const search = createSearch(listings, { isMatch: ({ id }) => id === 'match' });

    expect(listIds(await findNearestListings(search, 2))).toEqual(['match']);
  });

  it('continues after a cursor in the middle of a cell', async () => {
    const search = createSearch([
      ...buildListingsNorth(1, 9),
      ...buildListingsNorth(5, 3),
      ...buildListingsNorth(1, 0),
    ]);
    const firstPage = await findNearestListings(search, 4);

    const secondPage = await findNearestListings(search, 4, firstPage.nextCursor);

    expect(listIds(secondPage)).toEqual(['3-3', '3-4', '9-0']);
  });

  it('returns a sparse area as one page, nearest first', async () => {
    const listings = [
      buildListingNorth('far', 9),
      buildListingNorth('outside', 19),
      buildListingNorth('near', 1),
    ];
    const search = createSearch([], { fetchSparseArea: async () => listings });

    const page = await findNearestListings(search, 1);

    expect(page).toMatchObject({ listings: [{ id: 'near' }, { id: 'far' }], nextCursor: null });
  });

  it('fetches only one more cell when the first lacks one of three listings', async () => {
    const search = createSearch([...buildListingsNorth(2, 0), ...buildListingsNorth(2, 1)]);

    await findNearestListings(search, 3);

    expect(search.fetchBatch).toHaveBeenNthCalledWith(2, [expect.any(String)], null);
  });

  it('fetches one batch when the first cell fills the page', async () => {
    const search = createSearch(buildListingsNorth(100, 0));

    await findNearestListings(search, BATCH_SIZE);

    expect(search.fetchBatch).toHaveBeenCalledTimes(1);
  });
});
