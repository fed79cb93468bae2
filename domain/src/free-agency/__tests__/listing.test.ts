import { buildUser } from '../../../../tests/support/builders';
import {
  buildListingFormValues,
  buildTestListing,
  buildTown,
} from '../../../../tests/support/listingBuilders';
import { DAY_MS } from '../../time/durations';
import { type Availability, formatAvailability, NO_AVAILABILITY } from '../availability';
import { type BoardFilters, DEFAULT_BOARD_FILTERS, isListingFilterMatch } from '../boardFilters';
import { buildListing, type Listing } from '../listing';
import { type GameRequirements, isListingFit } from '../listingFit';
import { getListingState } from '../listingState';

const FRIDAY_EVENING: Availability = { ...NO_AVAILABILITY, fri: ['evening'] };

describe('buildListing', () => {
  it('publishes the center of the cell instead of the given point', () => {
    const values = buildListingFormValues({ town: buildTown({ lat: 43.66291, lng: -79.39574 }) });

    expect(buildListing(buildUser(), values)).toEqual(
      expect.objectContaining({
        town: { city: 'Toronto', region: 'ON' },
        lat: 43.65,
        lng: -79.4,
        cellId: '873_-1588',
      }),
    );
  });
});

describe('getListingState', () => {
  it.each([
    [53 * DAY_MS - 1, 'active'],
    [53 * DAY_MS, 'expiring'],
    [60 * DAY_MS - 1, 'expiring'],
    [60 * DAY_MS, 'expired'],
  ])('at an age of %i ms is %s', (ageMs, expectedState) => {
    expect(getListingState(buildTestListing({ updatedAt: 0 }), ageMs)).toBe(expectedState);
  });
});

describe('isListingFit', () => {
  const game: GameRequirements = {
    position: 'skater',
    skill: 'intermediate',
    // Friday at 9 PM in Toronto.
    startsAt: Date.parse('2027-01-09T02:00Z'),
    timeZone: 'America/Toronto',
    lat: 43.65,
    lng: -79.4,
  };

  it.each<[string, Partial<Listing>, boolean]>([
    ['a forward', {}, true],
    ['a defense player', { positions: ['defense'] }, true],
    ['a goalie', { positions: ['goalie'] }, false],
    ['a player one level up', { skill: 'advanced' }, true],
    ['a player two levels up', { skill: 'elite' }, false],
    ['a morning player', { availability: { ...NO_AVAILABILITY, fri: ['morning'] } }, false],
    ['a player 22 km away who travels 25', { lat: 43.85, radiusKm: 25 }, true],
    ['a player 22 km away who travels 10', { lat: 43.85, radiusKm: 10 }, false],
  ])('compares a skater opening with %s', (_description, overrides, isFitExpected) => {
    const listing = buildTestListing({
      positions: ['forward'],
      availability: FRIDAY_EVENING,
      ...overrides,
    });

    expect(isListingFit(listing, game)).toBe(isFitExpected);
  });
});

describe('isListingFilterMatch', () => {
  const listing = buildTestListing({
    positions: ['skater'],
    skill: 'advanced',
    availability: FRIDAY_EVENING,
  });

  it.each<[Partial<BoardFilters>, boolean]>([
    [{ position: 'defense', skill: 'advanced', weekday: 'fri' }, true],
    [{ position: 'goalie' }, false],
    [{ skill: 'elite' }, false],
    [{ weekday: 'sat' }, false],
  ])('with %j is %p', (filters, isMatchExpected) => {
    expect(isListingFilterMatch(listing, { ...DEFAULT_BOARD_FILTERS, ...filters })).toBe(
      isMatchExpected,
    );
  });
});

describe('formatAvailability', () => {
  it.each<[string, Partial<Availability>]>([
    ['Tue, Thu · evenings', { tue: ['evening'], thu: ['evening'] }],
    ['Weekends', { sat: ['morning'], sun: ['evening'] }],
  ])('gives %p', (expectedText, days) => {
    expect(formatAvailability({ ...NO_AVAILABILITY, ...days })).toBe(expectedText);
  });
});
