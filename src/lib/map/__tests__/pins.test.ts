import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { buildListedRink } from '../../../../tests/support/directoryBuilders';
import { buildPins, getReportedPinProperties, type PinArea } from '../pins';

const NOW = Date.parse('2027-01-08T14:00:00Z');
const RINK = buildListedRink({ id: 'r1', lat: 43.7, lng: -79.4 });
const LOADED_BOUNDS = { south: 42, north: 45, west: -81, east: -78 };
const CITY_AREA = { loadedBounds: LOADED_BOUNDS, isZoomedIn: true };
const DISTANT_RINK = buildListedRink({ id: 'r2', lat: 49.9, lng: -97.1 });

function listPinnedRinkIds(area: PinArea): string[] {
  return buildPins([RINK, DISTANT_RINK], {}, area).features.map((pin) => pin.properties.rinkId);
}

function getPinProperties(overrides: Partial<Condition>) {
  const condition: Condition = { rating: 5, isClosed: false, observedAt: NOW, ...overrides };
  const reportedProperties = getReportedPinProperties(new Map([['r1', condition]]), NOW);
  return buildPins([RINK], reportedProperties, CITY_AREA).features[0]?.properties;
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
    const pins = buildPins([RINK], {}, { loadedBounds: null, isZoomedIn: false });

    expect(pins.features[0]?.properties.level).toBe('unloaded');
  });

  it('leaves out rinks beyond the loaded area when zoomed in', () => {
    expect(listPinnedRinkIds(CITY_AREA)).toEqual(['r1']);
  });

  it('pins every rink when zoomed out', () => {
    expect(listPinnedRinkIds({ ...CITY_AREA, isZoomedIn: false })).toEqual(['r1', 'r2']);
  });
});
