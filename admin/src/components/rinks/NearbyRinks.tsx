import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { filterWithinRadius, sortByDistance } from '@fresh-sheet/domain/geo/nearest';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { findSimilarRinks } from '@fresh-sheet/domain/rinks/similarRinks';
import type { ReactElement } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';
import type { RinkOverview } from '../../hooks/useAllRinks';
import { Tag } from '../ui/Tag';
import { RinkRow } from './RinkRow';

const METERS_PER_KM = 1000;
const NEARBY_RADIUS_METERS = 500;

interface NearbyRinksProps {
  rink: Rink;
  rinksById: Map<string, RinkOverview>;
}

/** The rinks that `rink` may duplicate, pending and hidden ones included. */
export function NearbyRinks({ rink, rinksById }: NearbyRinksProps): ReactElement {
  const radiusKm = NEARBY_RADIUS_METERS / METERS_PER_KM;
  const nearbyRinks = filterWithinRadius([...rinksById.values()], rink, radiusKm).filter(
    ({ id }) => id !== rink.id,
  );
  const similarRinks = findSimilarRinks(rink, nearbyRinks);

  if (nearbyRinks.length === 0) {
    return (
      <p className="verdict positive">
        <IoCheckmarkCircle aria-hidden />
        No other rink within {NEARBY_RADIUS_METERS} m
      </p>
    );
  }

  return (
    <ul aria-label="Nearby rinks" className="rows">
      {sortByDistance(nearbyRinks, rink).map((nearbyRink) => (
        <li key={nearbyRink.id}>
          <RinkRow
            rink={nearbyRink}
            distanceText={`${Math.round(getDistanceKm(rink, nearbyRink) * METERS_PER_KM)} m away`}
          >
            {similarRinks.includes(nearbyRink) && <Tag tone="notice">Possible duplicate</Tag>}
          </RinkRow>
        </li>
      ))}
    </ul>
  );
}
