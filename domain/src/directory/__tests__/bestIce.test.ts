import { buildListedRink } from '../../../../tests/support/directoryBuilders';
import type { Condition } from '../../reports/condition';
import { HOUR_MS } from '../../time/durations';
import { listBestIce } from '../bestIce';

const NOW = Date.parse('2027-01-08T14:00:00Z');

function listBestIds(overridesByRinkId: Record<string, Partial<Condition>>): string[] {
  const conditions = new Map<string, Condition>();
  for (const [rinkId, overrides] of Object.entries(overridesByRinkId)) {
    conditions.set(rinkId, { rating: 5, isClosed: false, observedAt: NOW, ...overrides });
  }
  const rinks = [...conditions.keys()].map((id) => buildListedRink({ id }));
  return listBestIce(rinks, conditions, NOW).map(({ rink }) => rink.id);
}

describe('listBestIce', () => {
  it('orders by rating, then by the newer report', () => {
    const rinkIds = listBestIds({
      fair: { rating: 3 },
      older: { observedAt: NOW - HOUR_MS },
      newer: {},
    });

    expect(rinkIds).toEqual(['newer', 'older', 'fair']);
  });

  it('leaves out poor, closed and stale reports', () => {
    const rinkIds = listBestIds({
      poor: { rating: 2 },
      closed: { isClosed: true },
      stale: { observedAt: NOW - 24 * HOUR_MS },
    });

    expect(rinkIds).toEqual([]);
  });

  it('returns at most five rinks', () => {
    expect(listBestIds({ a: {}, b: {}, c: {}, d: {}, e: {}, f: {} })).toHaveLength(5);
  });
});
