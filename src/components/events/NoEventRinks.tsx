import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { useRequestPosition } from '@/hooks/location/useRequestPosition';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { UnscheduledRinks } from './UnscheduledRinks';

interface NoFavoriteSchedulesProps {
  rinks: DirectoryRink[];
  onShowNearby: () => void;
}

export function NoFavoriteSchedules({
  rinks,
  onShowNearby,
}: NoFavoriteSchedulesProps): ReactElement {
  const openTab = useOpenTab();
  const action = { label: 'Show nearby sessions', onPress: onShowNearby };

  if (rinks.length > 0)
    return <UnscheduledRinks title="Your favorites" rinks={rinks} action={action} />;

  return (
    <ScrollScreen>
      <EmptyState
        icon="heart-outline"
        title="No favorites yet"
        message="Tap the heart on a rink and its sessions will show up here."
        action={action}
        secondaryAction={{
          label: 'Find rinks on the map',
          onPress: () => openTab('Map'),
        }}
      />
    </ScrollScreen>
  );
}

interface NoNearbySchedulesProps {
  rinks: DirectoryRink[];
  onChooseTown: () => void;
}

export function NoNearbySchedules({ rinks, onChooseTown }: NoNearbySchedulesProps): ReactElement {
  const { origin } = useSearchOrigin();
  const requestPosition = useRequestPosition();
  const action = { label: origin ? 'Try another town' : 'Choose a town', onPress: onChooseTown };

  if (rinks.length > 0)
    return <UnscheduledRinks title="Nearest rinks" rinks={rinks} action={action} />;

  return (
    <ScrollScreen>
      {origin ? (
        <EmptyState
          title="No rinks around here"
          message="We don't know of a rink within an hour's drive."
          action={action}
        />
      ) : (
        <EmptyState
          icon="location-outline"
          title="Where do you skate?"
          message="Pick a town to see its public skates, drop-in hockey and lessons."
          action={action}
          secondaryAction={{ label: 'Use my location', onPress: requestPosition }}
        />
      )}
    </ScrollScreen>
  );
}
