import { getConditionCellId } from '../../reports/conditionCell';
import { getConditionArea } from '../conditionArea';

describe('getConditionArea', () => {
  it("covers Toronto's geohash, dpz, and its eight neighbors", () => {
    const { cellCenters } = getConditionArea({ lat: 43.66, lng: -79.4 });

    expect(cellCenters.map(getConditionCellId).join(' ')).toBe(
      'dpw dpx dr8 dpy dpz drb f0n f0p f20',
    );
  });

  it('has no cells beyond the antimeridian', () => {
    expect(getConditionArea({ lat: 52, lng: -179.9 }).cellCenters).toHaveLength(6);
  });
});
