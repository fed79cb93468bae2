import { TORONTO } from '../../../../tests/support/builders';
import { buildTestOpening } from '../../../../tests/support/openingBuilders';
import { type BoardFilters, DEFAULT_BOARD_FILTERS } from '../../free-agency/boardFilters';
import { listOpeningCellIds } from '../openingCells';
import { filterOpenings } from '../openingFilters';
import { formatGameDay, formatShareText } from '../openingFormat';
import { getNextWeeklyDate } from '../startTime';

/** A Friday at the rink, and a Saturday in UTC. */
const OPENING = buildTestOpening({
  position: 'defense',
  startsAt: Date.parse('2027-01-08T21:15-05:00'),
});

describe('filterOpenings', () => {
  it.each<[Partial<BoardFilters>, number]>([
    [{ position: 'skater' }, 1],
    [{ position: 'forward' }, 0],
    [{ skill: 'advanced' }, 0],
    [{ weekday: 'fri' }, 1],
    [{ weekday: 'sat' }, 0],
    [{ radiusKm: 10 }, 0],
  ])('with %j keeps %i of one defense opening 17 km away', (filters, expectedCount) => {
    const origin = { ...TORONTO, lat: TORONTO.lat + 0.15 };

    const openings = filterOpenings([OPENING], origin, { ...DEFAULT_BOARD_FILTERS, ...filters });

    expect(openings).toHaveLength(expectedCount);
  });
});

describe('listOpeningCellIds', () => {
  it('includes each cell that the circle reaches', () => {
    expect(listOpeningCellIds({ lat: 43.9, lng: -79.1 }, 25)).toEqual([
      '43:-80',
      '43:-79',
      '44:-80',
      '44:-79',
    ]);
  });

  it('stays within the 30 values of an "in" filter in the far north', () => {
    expect(listOpeningCellIds({ lat: 82.5, lng: -62.5 }, 100)).toHaveLength(27);
  });
});

describe('formatGameDay', () => {
  it.each([
    ['2027-01-08T09:00-05:00', 'Tonight'],
    ['2027-01-07T23:00-05:00', 'Fri'],
    ['2027-01-01T09:00-05:00', 'Jan 8'],
    ['2027-01-09T09:00-05:00', 'Jan 8'],
  ])('at %s returns "%s"', (time, expectedText) => {
    expect(formatGameDay(OPENING, Date.parse(time))).toBe(expectedText);
  });
});

describe('formatShareText', () => {
  it('lists the game in rink time and ends with the link', () => {
    const text = formatShareText(
      { ...OPENING, spots: 3, filledCount: 1, cost: '$20' },
      'https://example.com/o',
    );

    expect(text.split('\n')).toEqual([
      'Defense needed for Harbour Owls',
      'Fri, Jan 8, 9:15 PM at Cedar Park Rink',
      'Intermediate · 2 of 3 spots left · $20',
      'Can you play? https://example.com/o',
    ]);
  });
});

describe('getNextWeeklyDate', () => {
  it.each([
    ['2027-01-07T12:00-05:00', '2027-01-15'],
    ['2027-01-22T18:00-05:00', '2027-01-22'],
    ['2027-01-22T22:00-05:00', '2027-01-29'],
  ])('at %s returns %s', (time, expectedDate) => {
    expect(getNextWeeklyDate(OPENING, Date.parse(time))).toBe(expectedDate);
  });
});
