import { getAverageRating } from '../starCounts';

describe('getAverageRating', () => {
  it('is null with fewer than three reviews', () => {
    expect(getAverageRating({ 1: 0, 2: 0, 3: 0, 4: 0, 5: 2 })).toBeNull();
  });

  it('rounds the mean to one decimal', () => {
    expect(getAverageRating({ 1: 0, 2: 0, 3: 0, 4: 2, 5: 1 })).toBe(4.3);
  });

  it('rounds a mean of 4.35 up', () => {
    expect(getAverageRating({ 1: 0, 2: 0, 3: 0, 4: 13, 5: 7 })).toBe(4.4);
  });
});
