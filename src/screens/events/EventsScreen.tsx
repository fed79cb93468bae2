import type { Town } from '@fresh-sheet/domain/geo/town';
import { type ReactElement, useState } from 'react';
import { EventBrowser } from '@/components/events/EventBrowser';
import { EventSourceChip } from '@/components/events/EventSourceChip';
import { NoFavoriteSchedules, NoNearbySchedules } from '@/components/events/NoEventRinks';
import { TownPickerModal } from '@/components/search/TownPickerModal';
import { ErrorState } from '@/components/ui/ErrorState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useEventRinks } from '@/hooks/events/useEventRinks';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';

export function EventsScreen(): ReactElement {
  const { source, setSource, rinks, failedQuery } = useEventRinks();
  const { setPickedTown } = useSearchOrigin();
  const [isTownPickerOpen, setIsTownPickerOpen] = useState(false);

  function openTownPicker(): void {
    setIsTownPickerOpen(true);
  }

  function showSessionsNear(town: Town | null): void {
    setPickedTown(town);
    setSource('nearby');
  }

  function renderContent(): ReactElement {
    if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (!rinks || rinks.some((rink) => rink.hasSchedule)) return <EventBrowser rinks={rinks} />;
    if (source === 'nearby')
      return <NoNearbySchedules rinks={rinks} onChooseTown={openTownPicker} />;
    return <NoFavoriteSchedules rinks={rinks} onShowNearby={() => setSource('nearby')} />;
  }

  return (
    <TabScreen
      title="Events"
      actions={
        <EventSourceChip source={source} onChange={setSource} onChooseTown={openTownPicker} />
      }
    >
      {renderContent()}
      <TownPickerModal
        isOpen={isTownPickerOpen}
        onSelect={showSessionsNear}
        onUseLocation={() => showSessionsNear(null)}
        onClose={() => setIsTownPickerOpen(false)}
      />
    </TabScreen>
  );
}
