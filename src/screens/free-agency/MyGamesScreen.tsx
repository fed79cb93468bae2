import { getOfferOutcome } from '@fresh-sheet/domain/openings/offerOutcome';
import { formatSpotTitle } from '@fresh-sheet/domain/openings/openingFormat';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { GameCard } from '@/components/openings/GameCard';
import { GameHistoryList } from '@/components/openings/GameHistoryList';
import { OFFER_OUTCOME_TAGS } from '@/components/openings/statusTags';
import { EmptyState } from '@/components/ui/EmptyState';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/core/useNow';
import { useBrowseOpenings } from '@/hooks/openings/useBrowseOpenings';
import { useMyGames } from '@/hooks/openings/useMyGames';

function MyGames(): ReactElement {
  const now = useNow();
  const history = useMyGames();
  const browseAction = useBrowseOpenings();

  return (
    <GameHistoryList
      subject="games"
      history={history}
      renderCard={(offer) => (
        <GameCard openingId={offer.openingId} game={offer.game} title={formatSpotTitle(offer.game)}>
          <Tag
            {...OFFER_OUTCOME_TAGS[getOfferOutcome(offer, now)]}
            {...(offer.game.startsAt <= now && { variant: 'neutral' })}
          />
        </GameCard>
      )}
      emptyState={
        <EmptyState
          title="No games yet"
          message="Tap “I can play” on a bench opening to see it here."
          action={browseAction}
        />
      }
    />
  );
}

export function MyGamesScreen(): ReactElement {
  return <FreeAgencyGate>{() => <MyGames />}</FreeAgencyGate>;
}
