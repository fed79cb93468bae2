import type { Bounds } from '../geo/bounds';
import { type Coordinates, coordinatesSchema } from '../geo/coordinates';

/** The height and width of a 3-character geohash. */
const CELL_SIZE_DEGREES = 360 / 2 ** 8;
const CELL_CENTER_OFFSETS = [0.5, 1.5, 2.5].map((cellCount) => cellCount * CELL_SIZE_DEGREES);

/** A block of three by three condition cells. */
interface ConditionArea {
  bounds: Bounds;
  cellCenters: Coordinates[];
}

/** Returns the cell that holds `center` and its neighbors. It is the same anywhere in that cell. */
export function getConditionArea(center: Coordinates): ConditionArea {
  const south = (Math.floor(center.lat / CELL_SIZE_DEGREES) - 1) * CELL_SIZE_DEGREES;
  const west = (Math.floor(center.lng / CELL_SIZE_DEGREES) - 1) * CELL_SIZE_DEGREES;
  const sizeDegrees = CELL_CENTER_OFFSETS.length * CELL_SIZE_DEGREES;
  const cellCenters = CELL_CENTER_OFFSETS.flatMap((latOffset) =>
    CELL_CENTER_OFFSETS.map((lngOffset) => ({ lat: south + latOffset, lng: west + lngOffset })),
  );
  return {
    bounds: { south, west, north: south + sizeDegrees, east: west + sizeDegrees },
    // There are no neighbors beyond a pole or the antimeridian.
    cellCenters: cellCenters.filter((point) => coordinatesSchema.safeParse(point).success),
  };
}
