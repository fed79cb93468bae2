import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { buildListedRink } from '../../../../tests/support/directoryBuilders';
import { buildPins, getReportedPinProperties } from '../pins';

const NOW = Date.parse('2027-01-08T14:00:00Z');
const RINK = buildListedRink({ id: 'r1', lat: 43.7, lng: -79.4 });
const LOADED_BOUNDS = { south: 42, north: 45, west: -81, east: -78 };

function getPinProperties(overrides: Partial<Condition>) {
  const condition: Condition = { rating: 5, isClosed: false, observedAt: NOW, ...overrides };
  const reportedProperties = getReportedPinProperties(new Map([['r1', condition]]), NOW);
  return buildPins([RINK], reportedProperties, LOADED_BOUNDS).features[0]?.properties;
}

describe('buildPins', () => {
  it('marks a closed rink with a cross whatever its rating', () => {
    expect(getPinProperties({ isClosed: true })).toMatchObject({ level: 'poor', label: '×' });
  });

  it('stops being fresh at 6 h', () => {
    expect(getPinProperties({ observedAt: NOW - 6 * HOUR_MS })).toMatchObject({
      label: '5',
      isFresh: false,
    });
  });

  it('drops the report at 24 h', () => {
    expect(getPinProperties({ observedAt: NOW - 24 * HOUR_MS })).toEqual({
      rinkId: 'r1',
      level: 'none',
    });
  });

  it('does not claim that a rink has no report when none are loaded', () => {
    expect(buildPins([RINK], {}, null).features[0]?.properties.level).toBe('unloaded');
  });
});
