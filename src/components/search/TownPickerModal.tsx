import { formatTownName, type Town } from '@fresh-sheet/domain/geo/town';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useDirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useRequestPosition } from '@/hooks/location/useRequestPosition';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import { SearchModal } from './SearchModal';
import { NoSearchResults, SearchResultList, SearchResultSection } from './SearchResultList';
import { ResultIcon, TownResultRow } from './SearchResultRows';

interface TownPickerHandlers {
  onSelect: (town: Town) => void;
  onClose: () => void;
  /** Adds a "Use my location" row. It is called only once the device's position is known. */
  onUseLocation?: () => void;
}

interface TownResultsProps extends TownPickerHandlers {
  text: string;
}

function TownResults({ text, onSelect, onClose, onUseLocation }: TownResultsProps): ReactElement {
  const { position } = useUserLocation();
  const requestPosition = useRequestPosition();
  const getDistanceText = useDistanceText();
  const results = useDirectorySearch(text, position);
  const towns = results?.towns ?? [];
  const suggestionsTitle = position ? 'Near you' : 'Most rinks';

  function selectTown({ city, region, lat, lng }: Town): void {
    onSelect({ city, region, lat, lng });
    onClose();
  }

  async function selectDevicePosition(): Promise<void> {
    if (!(await requestPosition())) return;
    onUseLocation?.();
    onClose();
  }

  return (
    <SearchResultList isReady={results !== null}>
      {onUseLocation && text === '' && (
        <ListRow
          leading={<ResultIcon name="navigate" />}
          label="Use my location"
          trailingIcon={null}
          onPress={selectDevicePosition}
        />
      )}
      {towns.length === 0 && (
        <NoSearchResults
          title="That town isn't listed"
          message="We only list towns that have a rink. Choose the nearest one where you skate, and we'll look all around it."
        />
      )}
      <SearchResultSection title={text === '' ? suggestionsTitle : 'Towns'}>
        {towns.map((town) => (
          <TownResultRow
            key={formatTownName(town)}
            item={town}
            distanceText={getDistanceText(town)}
            onPress={selectTown}
          />
        ))}
      </SearchResultSection>
    </SearchResultList>
  );
}

interface TownPickerModalProps extends TownPickerHandlers {
  isOpen: boolean;
  title?: string;
}

export function TownPickerModal({
  isOpen,
  title = 'Choose a town',
  ...handlers
}: TownPickerModalProps): ReactElement {
  return (
    <SearchModal
      isOpen={isOpen}
      title={title}
      searchLabel="Search towns"
      onClose={handlers.onClose}
      renderResults={(text) => <TownResults text={text} {...handlers} />}
    />
  );
}
