import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useListing } from '@/hooks/free-agency/useListing';
import { boardSegmentAtom } from '@/lib/stores/freeAgency';

/** The main action of the selected segment. Its label is short enough to stay beside the title. */
export function BoardActionButton(): ReactElement {
  const { navigate } = useNavigation();
  const segment = useAtomValue(boardSegmentAtom);
  const isNarrowScreen = useIsNarrowScreen();
  const { data: listing } = useListing();

  if (segment === 'openings') {
    return (
      <Button
        size="pill"
        icon="add"
        aria-label="Post opening"
        label={isNarrowScreen ? 'Post' : 'Post opening'}
        onPress={() => navigate('OpeningForm')}
      />
    );
  }
  if (listing) {
    return (
      <Button
        size="pill"
        variant="secondary"
        aria-label="My listing"
        label={isNarrowScreen ? 'Listing' : 'My listing'}
        onPress={() => navigate('MyListing')}
      />
    );
  }
  return (
    <Button
      size="pill"
      icon={isNarrowScreen ? undefined : 'add'}
      label="List me"
      onPress={() => navigate('ListingForm')}
    />
  );
}
