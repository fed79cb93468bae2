import { isPositionMatch } from '@fresh-sheet/domain/free-agency/position';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { submitOfferContract } from '@fresh-sheet/domain/openings/openingContracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useCallableAction } from '@/hooks/core/useCallableAction';
import { useListing } from '@/hooks/free-agency/useListing';

interface OfferButtonProps {
  opening: Opening;
}

/** Offers in one tap when the user's listing covers the position. Otherwise it opens a form. */
export function OfferButton({ opening }: OfferButtonProps): ReactElement {
  const navigation = useNavigation();
  const { data: listing, isPending: isListingPending } = useListing();
  const { sendRequest, pendingRequest } = useCallableAction(submitOfferContract);

  function startOffer(): void {
    const openingId = opening.id;
    const position = listing?.positions.find((listed) => isPositionMatch(listed, opening.position));
    if (listing && position) {
      sendRequest(
        { openingId, position, skill: listing.skill, isAdult: listing.isAdult },
        'Offer sent',
      );
    } else {
      navigation.navigate('OfferForm', { openingId });
    }
  }

  return (
    <Button
      icon="hand-right"
      label="I can play"
      isDisabled={isListingPending}
      isLoading={pendingRequest !== null}
      onPress={startOffer}
    />
  );
}
