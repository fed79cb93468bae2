import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BoardEmptyState } from '@/components/free-agency/BoardEmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { QueryList } from '@/components/ui/QueryList';
import { useListing } from '@/hooks/free-agency/useListing';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useListingFit } from '@/hooks/openings/useListingFit';
import { useNearbyOpenings } from '@/hooks/openings/useNearbyOpenings';
import { OpeningCard } from './OpeningCard';

interface OpeningListProps {
  origin: Coordinates;
  filters: BoardFilters;
}

export function OpeningList({ origin, filters }: OpeningListProps): ReactElement {
  const navigation = useNavigation();
  const { query, openings, isComplete, loadNextPage } = useNearbyOpenings(origin, filters);
  const getDistanceText = useDistanceText(origin);
  const isListingFit = useListingFit();
  const { data: listing } = useListing();

  if (openings.length === 0 && !isComplete) {
    return <QueryFallback query={query} skeleton={<ListSkeleton leadingShape="control" />} />;
  }

  return (
    <QueryList
      subject="openings"
      query={query}
      data={openings}
      keyExtractor={(opening) => opening.id}
      renderItem={({ item }) => (
        <OpeningCard
          opening={item}
          isListingFit={isListingFit(item)}
          distanceText={getDistanceText(item)}
        />
      )}
      onEndReached={loadNextPage}
      emptyState={
        <BoardEmptyState
          subject="openings"
          message="Free agents hear the moment a team near them needs a player."
          action={
            listing
              ? { label: 'My listing', onPress: () => navigation.navigate('MyListing') }
              : { label: 'List me', onPress: () => navigation.navigate('ListingForm') }
          }
        />
      }
    />
  );
}
