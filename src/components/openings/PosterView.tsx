import { isOnBoard, isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useNow } from '@/hooks/core/useNow';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';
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
  const openWebPage = useOpenWebPage();
  const isOpen = isOnBoard(opening, now);
  const canEdit = isUpcoming(opening, now) && !opening.isHidden;

  function postAgain(): void {
    navigation.navigate('RepostOpening', { openingId: opening.id });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit opening"
      onPress={() => navigation.navigate('EditOpening', { openingId: opening.id })}
    />
  );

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
      <ScreenHeader title="Your opening" action={canEdit && editButton} />
      {offlineBanner}
      <OpeningHero opening={opening} viewer="poster" />
      {opening.isHidden && (
        <Banner
          variant="danger"
          icon="eye-off-outline"
          title="Hidden by a moderator"
          message="Only you can see this opening."
          action={{ label: 'Contact support', onPress: () => openWebPage('support') }}
        />
      )}
      <OfferSections opening={opening} offers={offers} />
      {isOpen && <MatchingBanner notifiedCount={opening.notifiedCount} />}
      <GameDetailsSection opening={opening} />
      <ManageSection opening={opening} offers={offers} onPostAgain={postAgain} />
    </ScrollScreen>
  );
}
