import { isOnBoard, type Opening } from '@fresh-sheet/domain/openings/opening';
import { formatOpeningTitle, formatSpotTitle } from '@fresh-sheet/domain/openings/openingFormat';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { GameCard } from '@/components/openings/GameCard';
import { GameHistoryList } from '@/components/openings/GameHistoryList';
import { getOpeningStatusTag } from '@/components/openings/statusTags';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/core/useNow';
import { useMyOpenings } from '@/hooks/openings/useMyOpenings';

function MyOpenings(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { history, countUnansweredOffers } = useMyOpenings();
  const postAction = {
    label: 'Post opening',
    onPress: (): void => navigation.navigate('OpeningForm'),
  };

  function renderCard(opening: Opening): ReactElement {
    const isOpen = isOnBoard(opening, now);
    const offerCount = isOpen ? countUnansweredOffers(opening.id) : 0;
    const title = isOpen ? formatOpeningTitle(opening) : formatSpotTitle(opening);
    return (
      <GameCard openingId={opening.id} game={opening} title={title}>
        <Tag {...getOpeningStatusTag(opening, now)} />
        {offerCount > 0 && (
          <Tag
            variant="accent"
            icon="hand-right"
            label={`${formatCount(offerCount, 'offer')} to answer`}
          />
        )}
      </GameCard>
    );
  }

  return (
    <GameHistoryList
      subject="openings"
      history={history}
      renderCard={renderCard}
      emptyState={
        <EmptyState
          title="No openings yet"
          message="Short a player? Post the game and free agents who fit hear about it in seconds."
          action={postAction}
        />
      }
      footer={
        <ActionBar>
          <Button icon="add" {...postAction} />
        </ActionBar>
      }
    />
  );
}

export function MyOpeningsScreen(): ReactElement {
  return <FreeAgencyGate>{() => <MyOpenings />}</FreeAgencyGate>;
}
