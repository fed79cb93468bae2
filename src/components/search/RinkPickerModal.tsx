import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { ReactElement } from 'react';
import { useDirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { SearchModal } from './SearchModal';
import { NoSearchResults, SearchResultList, SearchResultSection } from './SearchResultList';
import { RinkResultRow } from './SearchResultRows';

interface RinkResultsProps {
  text: string;
  onSelect: (rink: DirectoryRink) => void;
}

function RinkResults({ text, onSelect }: RinkResultsProps): ReactElement {
  const { origin } = useSearchOrigin();
  const getDistanceText = useDistanceText(origin);
  const results = useDirectorySearch(text, origin);
  const rinks = results?.rinks ?? [];

  return (
    <SearchResultList isReady={results !== null}>
      {rinks.length === 0 && (
        <NoSearchResults
          title="No rinks found"
          message="Check the spelling, or search by town. If a rink is missing, you can add it from the Map tab."
        />
      )}
      <SearchResultSection title={text === '' && origin ? 'Nearby' : 'Rinks'}>
        {rinks.map((rink) => (
          <RinkResultRow
            key={rink.id}
            item={rink}
            distanceText={getDistanceText(rink)}
            onPress={onSelect}
          />
        ))}
      </SearchResultSection>
    </SearchResultList>
  );
}

interface RinkPickerModalProps {
  isOpen: boolean;
  title?: string;
  onSelect: (rink: DirectoryRink) => void;
  onClose: () => void;
}

export function RinkPickerModal({
  title = 'Choose a rink',
  onSelect,
  ...modalProps
}: RinkPickerModalProps): ReactElement {
  function selectRink(rink: DirectoryRink): void {
    onSelect(rink);
    modalProps.onClose();
  }

  return (
    <SearchModal
      title={title}
      searchLabel="Search rinks"
      renderResults={(text) => <RinkResults text={text} onSelect={selectRink} />}
      {...modalProps}
    />
  );
}
