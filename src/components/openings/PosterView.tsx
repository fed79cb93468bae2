import { isOnBoard } from '@fresh-sheet/domain/openings/opening';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useNow } from '@/hooks/core/useNow';
import { useShareOpening } from '@/hooks/openings/useShareOpening';
import { GameDetailsSection } from './GameDetailsSection';
import { ManageSection } from './ManageSection';
import { MatchingBanner } from './MatchingBanner';
import { OfferSections } from './OfferSections';
import { OpeningHero } from './OpeningHero';
import type { OpeningViewProps } from './openingViewProps';

export function PosterView({
  opening,
  offers,
  offlineBanner,
  onRefresh,
}: OpeningViewProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const shareOpening = useShareOpening(opening);
  const isOpen = isOnBoard(opening, now);

  function postAgain(): void {
    navigation.navigate('RepostOpening', { openingId: opening.id });
  }

  const actionBar = (
    <ActionBar>
      {isOpen ? (
        <Button icon="share-outline" label="Share to team chat" onPress={shareOpening} />
      ) : (
        <Button variant="secondary" icon="copy-outline" label="Post again" onPress={postAgain} />
      )}
    </ActionBar>
  );

  return (
    <ScrollScreen footer={!opening.isHidden && actionBar} onRefresh={onRefresh}>
      <ScreenHeader title="Your opening" />
      {offlineBanner}
      <OpeningHero opening={opening} viewer="poster" />
      {opening.isHidden && (
        <Banner
          variant="danger"
          icon="eye-off-outline"
          title="Hidden by a moderator"
          message="Only you can see this opening. Contact support if you think that's a mistake."
        />
      )}
      {isOpen && <MatchingBanner notifiedCount={opening.notifiedCount} />}
      <OfferSections opening={opening} offers={offers} />
      <GameDetailsSection opening={opening} />
      <ManageSection opening={opening} offers={offers} onPostAgain={postAgain} />
    </ScrollScreen>
  );
}
