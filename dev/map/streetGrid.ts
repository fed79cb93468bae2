import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Feature, FeatureCollection, Position } from 'geojson';

const BLOCK_SIZE_KM = 0.125;
/** The number of blocks between two streets of each rank: main, secondary and side streets. */
const STREET_INTERVALS = [16, 4, 1];
const RADIUS_BLOCK_COUNT = 800;
const KM_PER_LATITUDE_DEGREE = 111.2;
const RADIANS_PER_DEGREE = Math.PI / 180;
const TORONTO_GRID = { lat: 44, lng: -79, rotationDegrees: 16.5 };

/** Returns a schematic grid around `center`, which gives the map a sense of scale at city zoom. */
export function buildStreetGrid(center: Coordinates): FeatureCollection {
  // Anchored to whole degrees, so that the grid stays in place while the map pans.
  const lat = Math.round(center.lat);
  const lng = Math.ceil(center.lng);
  const isToronto = lat === TORONTO_GRID.lat && lng === TORONTO_GRID.lng;
  const angle = isToronto ? TORONTO_GRID.rotationDegrees * RADIANS_PER_DEGREE : 0;
  const latStep = BLOCK_SIZE_KM / KM_PER_LATITUDE_DEGREE;
  const lngStep = latStep / Math.cos(lat * RADIANS_PER_DEGREE);

  function getCorner(column: number, row: number): Position {
    return [
      lng + lngStep * (column * Math.cos(angle) - row * Math.sin(angle)),
      lat + latStep * (column * Math.sin(angle) + row * Math.cos(angle)),
    ];
  }

  const features: Feature[] = [];
  for (let index = -RADIUS_BLOCK_COUNT; index <= RADIUS_BLOCK_COUNT; index++) {
    const coordinates = [
      [getCorner(index, -RADIUS_BLOCK_COUNT), getCorner(index, RADIUS_BLOCK_COUNT)],
      [getCorner(-RADIUS_BLOCK_COUNT, index), getCorner(RADIUS_BLOCK_COUNT, index)],
    ];
    features.push({
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates },
      properties: { rank: STREET_INTERVALS.findIndex((interval) => index % interval === 0) },
    });
  }
  return { type: 'FeatureCollection', features };
}
