import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { EventSource } from '@fresh-sheet/domain/schedules/eventRinks';
import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';

interface EventSourceChipProps {
  source: EventSource;
  onChange: (source: EventSource) => void;
  onChooseTown: () => void;
}

export function EventSourceChip({
  source,
  onChange,
  onChooseTown,
}: EventSourceChipProps): ReactElement {
  const { origin, town } = useSearchOrigin();
  const [isOpen, setIsOpen] = useState(false);
  const isFavorites = source === 'favorites';
  const label = isFavorites ? 'Favorites' : (town?.city ?? 'Nearby');
  const deviceText = origin ? 'Your location' : 'Not set';

  function selectSource(selectedSource: EventSource): void {
    setIsOpen(false);
    onChange(selectedSource);
  }

  function chooseTown(): void {
    setIsOpen(false);
    onChooseTown();
  }

  return (
    <>
      <Chip
        role="button"
        aria-label={`Rinks: ${label}`}
        label={label}
        icon={isFavorites ? 'heart' : 'location'}
        iconColor={isFavorites ? 'heart' : 'link'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Which rinks?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <ChoiceRow
            role="radio"
            icon="heart-outline"
            label="Favorites"
            isChecked={isFavorites}
            onPress={() => selectSource('favorites')}
          />
          <ChoiceRow
            role="radio"
            icon="location-outline"
            label="Nearby"
            isChecked={!isFavorites}
            onPress={() => selectSource('nearby')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="map-outline"
            label="Search near"
            value={town ? formatTownName(town) : deviceText}
            onPress={chooseTown}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
