import { type Availability, DAY_PARTS } from '@fresh-sheet/domain/free-agency/availability';
import {
  buildListing,
  type Listing,
  type ListingFormValues,
} from '@fresh-sheet/domain/free-agency/listing';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Town } from '@fresh-sheet/domain/geo/town';
import { buildUser, TORONTO } from './builders';

const ALL_DAY = [...DAY_PARTS];

export const FULL_AVAILABILITY: Availability = {
  mon: ALL_DAY,
  tue: ALL_DAY,
  wed: ALL_DAY,
  thu: ALL_DAY,
  fri: ALL_DAY,
  sat: ALL_DAY,
  sun: ALL_DAY,
};

export function buildTown({ lat, lng }: Coordinates): Town {
  return { city: 'Toronto', region: 'ON', lat, lng };
}

/** An intermediate goalie in Toronto who is always available and takes only notes. */
export function buildListingFormValues(
  overrides: Partial<ListingFormValues> = {},
): ListingFormValues {
  return {
    positions: ['goalie'],
    skill: 'intermediate',
    availability: FULL_AVAILABILITY,
    town: buildTown(TORONTO),
    radiusKm: 25,
    contactMethods: { kinds: ['note'], phone: null, email: null },
    isAdult: true,
    ...overrides,
  };
}

export function buildTestListing(overrides: Partial<Listing> = {}): Listing {
  return {
    ...buildListing(buildUser(), buildListingFormValues()),
    updatedAt: Date.now(),
    ...overrides,
  };
}
