import { getObservedAt } from '../submission';

describe('getObservedAt', () => {
  it('subtracts the time in the queue from server time, whatever the phone clock shows', () => {
    expect(getObservedAt({ filedAt: 900_000, sentAt: 902_000 }, 10_000)).toBe(8_000);
  });

  it('is never in the future when the phone clock was set back', () => {
    expect(getObservedAt({ filedAt: 5_000, sentAt: 1_000 }, 10_000)).toBe(10_000);
  });

  it('is never negative', () => {
    expect(getObservedAt({ filedAt: 0, sentAt: 50_000 }, 10_000)).toBe(0);
  });
});
