import { useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpeningList } from '@/components/openings/OpeningList';
import { TownPickerModal } from '@/components/search/TownPickerModal';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useRequestPosition } from '@/hooks/location/useRequestPosition';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import {
  BOARD_SEGMENTS,
  type BoardSegment,
  boardFiltersAtom,
  boardSegmentAtom,
} from '@/lib/stores/freeAgency';
import { BoardFilterChips } from './BoardFilterChips';
import { PlayerList } from './PlayerList';

const SEGMENT_LABELS: Record<BoardSegment, string> = {
  players: 'Players',
  openings: 'Bench openings',
};

interface BoardProps {
  uid: string;
}

export function Board({ uid }: BoardProps): ReactElement {
  const [segment, setSegment] = useAtom(boardSegmentAtom);
  const filters = useAtomValue(boardFiltersAtom);
  const { origin, town, isLoading, setPickedTown } = useSearchOrigin();
  const requestPosition = useRequestPosition();
  const [isTownPickerOpen, setIsTownPickerOpen] = useState(false);

  function openTownPicker(): void {
    setIsTownPickerOpen(true);
  }

  function renderResults(): ReactElement {
    if (isLoading) return <ListSkeleton />;
    if (!origin) {
      return (
        <EmptyState
          icon="location-outline"
          title="Where do you play?"
          message="Pick a town to see the players and bench openings around it."
          action={{ label: 'Choose a town', onPress: openTownPicker }}
          secondaryAction={{ label: 'Use my location', onPress: requestPosition }}
        />
      );
    }
    // A new search starts at the top of its list.
    const searchKey = JSON.stringify([town, filters]);
    if (segment === 'openings') {
      return <OpeningList key={searchKey} origin={origin} filters={filters} />;
    }
    return <PlayerList key={searchKey} uid={uid} origin={origin} filters={filters} />;
  }

  return (
    <>
      <View style={styles.segments}>
        <SegmentedTabs
          options={BOARD_SEGMENTS}
          getLabel={(option) => SEGMENT_LABELS[option]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {(origin || isLoading) && <BoardFilterChips town={town} onChooseTown={openTownPicker} />}
      {renderResults()}
      <TownPickerModal
        isOpen={isTownPickerOpen}
        onSelect={setPickedTown}
        onUseLocation={() => setPickedTown(null)}
        onClose={() => setIsTownPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
