import { countReviews, getAverageRating } from '@fresh-sheet/domain/reviews/starCounts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { AMENITY_LABELS } from '@fresh-sheet/domain/rinks/rinkLabels';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { useRinkSummary } from '../../api/rinks';
import { Fact } from '../ui/Fact';
import { RinkContactFacts } from './RinkContactFacts';
import { RinkPlaceFacts } from './RinkPlaceFacts';

function RatingFact({ rinkId }: { rinkId: string }): ReactElement | null {
  const { data: summary } = useRinkSummary(rinkId);

  if (summary === undefined) return null;

  const countText = formatCount(summary ? countReviews(summary.starCounts) : 0, 'review');
  const averageRating = summary && getAverageRating(summary.starCounts);
  return (
    <Fact label="Average rating">
      {averageRating ? `${averageRating.toFixed(1)} from ${countText}` : `None yet (${countText})`}
    </Fact>
  );
}

export function RinkFacts({ rink }: { rink: Rink }): ReactElement {
  return (
    <div className="card">
      <dl className="facts">
        <RinkPlaceFacts rink={rink} />
        <RinkContactFacts rink={rink} />
        {rink.status === 'active' && <RatingFact rinkId={rink.id} />}
      </dl>
      <dl className="facts">
        <Fact label="Amenities">
          {rink.amenities.map((amenity) => AMENITY_LABELS[amenity]).join(', ')}
        </Fact>
      </dl>
    </div>
  );
}
