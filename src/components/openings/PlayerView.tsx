import {
  canExchangeContacts,
  isActiveOffer,
  isOfferAwaitingStart,
} from '@fresh-sheet/domain/openings/offer';
import { getOpeningStatus, isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { type ReactElement, useEffect } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useNow } from '@/hooks/core/useNow';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { useBrowseOpenings } from '@/hooks/openings/useBrowseOpenings';
import { GameDetailsSection } from './GameDetailsSection';
import { OfferButton } from './OfferButton';
import { OpeningHero } from './OpeningHero';
import type { OpeningViewProps } from './openingViewProps';
import { PlayerBanner } from './PlayerBanner';
import { PlayerHeader } from './PlayerHeader';
import { PosterSection } from './PosterSection';
import { WithdrawButton } from './WithdrawButton';

export function PlayerView({
  opening,
  offers: [offer],
  offlineBanner,
  onRefresh,
}: OpeningViewProps): ReactElement {
  const now = useNow();
  const browseAction = useBrowseOpenings();
  const explainPush = usePushExplanation();
  const isPosterBlocked = useBlockedUserIds().has(opening.userId);
  const canWithdraw = offer !== undefined && isActiveOffer(offer) && isUpcoming(opening, now);
  const isConfirmed = offer !== undefined && canExchangeContacts(offer, now);
  const isAvailable = getOpeningStatus(opening, now) === 'open' && offer?.status !== 'declined';
  const isAwaitingAnswer = canWithdraw && offer.status === 'pending';

  useEffect(() => {
    if (isAwaitingAnswer) explainPush('offer');
  }, [isAwaitingAnswer, explainPush]);

  function renderAction(): ReactElement {
    if (canWithdraw) return <WithdrawButton offer={offer} />;
    return isAvailable ? <OfferButton opening={opening} /> : <Button {...browseAction} />;
  }

  if (isPosterBlocked && !(offer && isOfferAwaitingStart(offer, now))) {
    return (
      <ScrollScreen>
        <PlayerHeader opening={opening} />
        <EmptyState
          icon="ban-outline"
          title="You blocked this person"
          message="Their openings are hidden from you."
          action={browseAction}
        />
      </ScrollScreen>
    );
  }

  const posterSection = <PosterSection opening={opening} isConfirmed={isConfirmed} />;

  return (
    <ScrollScreen footer={<ActionBar>{renderAction()}</ActionBar>} onRefresh={onRefresh}>
      <PlayerHeader opening={opening} />
      {offlineBanner}
      <OpeningHero
        opening={opening}
        viewer={offer?.status === 'confirmed' ? 'confirmedPlayer' : 'other'}
      />
      <PlayerBanner opening={opening} offer={offer} />
      {isConfirmed && posterSection}
      <GameDetailsSection opening={opening} />
      {!isConfirmed && posterSection}
    </ScrollScreen>
  );
}
