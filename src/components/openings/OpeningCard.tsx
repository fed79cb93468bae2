import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { formatOpeningTitle } from '@fresh-sheet/domain/openings/openingFormat';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { memo, type ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { useUid } from '@/hooks/auth/useUid';
import { GameCard } from './GameCard';
import { ListingFitLabel } from './ListingFitLabel';

interface OpeningCardProps {
  opening: Opening;
  isListingFit: boolean;
  distanceText?: string | null;
}

export const OpeningCard = memo(function OpeningCard({
  opening,
  isListingFit,
  distanceText,
}: OpeningCardProps): ReactElement {
  const uid = useUid();

  return (
    <GameCard
      openingId={opening.id}
      game={opening}
      title={formatOpeningTitle(opening)}
      distanceText={distanceText}
    >
      <Tag label={SKILL_LABELS[opening.skill]} />
      <Tag label={formatCount(opening.spots - opening.filledCount, 'spot')} />
      {opening.userId === uid && <Tag variant="accent" label="Yours" />}
      {isListingFit && <ListingFitLabel />}
    </GameCard>
  );
});
