import { buildDailyHours, buildListedRink } from '../../../../tests/support/directoryBuilders';
import type { Condition } from '../../reports/condition';
import { HOUR_MS } from '../../time/durations';
import {
  countActiveFilters,
  EMPTY_RINK_FILTERS,
  filterByAttributes,
  filterOpenRinks,
  listClosedRinkIds,
  listGoodIceRinkIds,
  type RinkFilters,
} from '../rinkFilters';

const NOW = Date.parse('2027-01-08T14:00:00Z');

describe('filterByAttributes', () => {
  const rinks = [
    buildListedRink({ id: 'arena', setting: 'indoor', amenities: ['lights', 'parking'] }),
    buildListedRink({ id: 'pond', setting: 'outdoor', amenities: ['lights'] }),
    buildListedRink({ id: 'court', setting: 'outdoor', surface: 'roller' }),
    buildListedRink({ id: 'club', setting: null, access: 'private' }),
  ];

  function listMatchingIds(filters: Partial<RinkFilters>): string[] {
    return filterByAttributes(rinks, { ...EMPTY_RINK_FILTERS, ...filters }).map(({ id }) => id);
  }

  it('requires a match in every group', () => {
    expect(listMatchingIds({ settings: ['outdoor'], surfaces: ['roller'] })).toEqual(['court']);
  });

  it('matches an unknown setting to neither Indoor nor Outdoor', () => {
    expect(listMatchingIds({ settings: ['indoor', 'outdoor'] })).toEqual([
      'arena',
      'pond',
      'court',
    ]);
  });

  it('requires all chosen amenities', () => {
    expect(listMatchingIds({ amenities: ['lights', 'parking'] })).toEqual(['arena']);
  });

  it('filters by access', () => {
    expect(listMatchingIds({ accessTypes: ['private'] })).toEqual(['club']);
  });
});

describe('filterOpenRinks', () => {
  it("uses each rink's own time zone", () => {
    const hours = buildDailyHours(480, 1320);
    const rinks = [
      buildListedRink({ id: 'toronto', timeZone: 'America/Toronto', hours }),
      buildListedRink({ id: 'seattle', timeZone: 'America/Los_Angeles', hours }),
    ];

    expect(filterOpenRinks(rinks, NOW)).toMatchObject([{ id: 'toronto' }]);
  });

  it('leaves out a rink with unknown hours', () => {
    expect(filterOpenRinks([buildListedRink({ hours: null })], NOW)).toEqual([]);
  });
});

describe('listGoodIceRinkIds', () => {
  it('requires a rating of 4 or 5, under 24 h old, at a rink that is not closed', () => {
    const conditions = new Map<string, Condition>([
      ['good', { rating: 4, isClosed: false, observedAt: NOW - 23 * HOUR_MS }],
      ['fair', { rating: 3, isClosed: false, observedAt: NOW }],
      ['closed', { rating: 5, isClosed: true, observedAt: NOW }],
      ['stale', { rating: 5, isClosed: false, observedAt: NOW - 24 * HOUR_MS }],
    ]);

    expect(listGoodIceRinkIds(conditions, NOW)).toEqual(['good']);
  });
});

describe('listClosedRinkIds', () => {
  it('requires a report of a closure under 6 h old', () => {
    const conditions = new Map<string, Condition>([
      ['closed', { rating: 1, isClosed: true, observedAt: NOW - 5 * HOUR_MS }],
      ['aging', { rating: 1, isClosed: true, observedAt: NOW - 6 * HOUR_MS }],
      ['open', { rating: 1, isClosed: false, observedAt: NOW }],
    ]);

    expect(listClosedRinkIds(conditions, NOW)).toEqual(['closed']);
  });
});

describe('countActiveFilters', () => {
  it('counts each chosen value and each switch that is on', () => {
    expect(
      countActiveFilters({ ...EMPTY_RINK_FILTERS, amenities: ['nets', 'food'], isOpenNow: true }),
    ).toBe(3);
  });
});
