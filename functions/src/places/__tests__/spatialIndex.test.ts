import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import fc from 'fast-check';
import { createSpatialIndex } from '../spatialIndex';

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 20, max: 85 }),
  lng: fc.integer({ min: -170, max: -50 }),
});

it('finds the same points as a scan of all of them', () => {
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 200 }),
      pointArbitrary,
      fc.nat(2000),
      (points, center, radiusKm) => {
        const expectedPoints = points.filter((point) => getDistanceKm(center, point) <= radiusKm);

        const foundPoints = createSpatialIndex(points).findWithin(center, radiusKm);

        expect(new Set(foundPoints)).toEqual(new Set(expectedPoints));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
