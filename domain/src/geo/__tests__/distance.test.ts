import { formatDistance, getDistanceKm } from '../distance';

it('measures Toronto to Montreal as 504 km', () => {
  const toronto = { lat: 43.6532, lng: -79.3832 };
  const montreal = { lat: 45.5019, lng: -73.5674 };

  expect(getDistanceKm(toronto, montreal)).toBeCloseTo(504, 0);
});

it.each([
  [1.23, 'km', '1.2 km'],
  [9.97, 'km', '10 km'],
  [0.04, 'km', '<0.1 km'],
  [40.2, 'mi', '25 mi'],
  [3400, 'km', '3,400 km'],
])('formats %d km in %s as %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
