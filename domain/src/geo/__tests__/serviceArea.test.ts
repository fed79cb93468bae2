import { isInServiceArea } from '../serviceArea';

describe('isInServiceArea', () => {
  it.each([
    ['Honolulu', 21.31, -157.86],
    ['Fairbanks', 64.84, -147.72],
    ['Iqaluit', 63.75, -68.52],
    ["St. John's", 47.56, -52.71],
    ['San Diego', 32.72, -117.16],
    ['El Paso', 31.76, -106.49],
    ['Brownsville', 25.9, -97.5],
    ['Key West', 24.56, -81.78],
  ])('includes %s', (_, lat, lng) => {
    expect(isInServiceArea({ lat, lng })).toBe(true);
  });

  it.each([
    ['London', 51.51, -0.13],
    ['Mexico City', 19.43, -99.13],
    ['Havana', 23.11, -82.37],
    ['Nuuk', 64.18, -51.69],
  ])('excludes %s', (_, lat, lng) => {
    expect(isInServiceArea({ lat, lng })).toBe(false);
  });
});
