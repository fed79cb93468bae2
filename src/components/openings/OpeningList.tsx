import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BoardEmptyState } from '@/components/free-agency/BoardEmptyState';
import { CardList } from '@/components/ui/CardList';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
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

  if (openings.length > 0) {
    return (
      <CardList
        data={openings}
        keyExtractor={(opening) => opening.id}
        renderItem={({ item }) => (
          <OpeningCard
            opening={item}
            isListingFit={isListingFit(item)}
            distanceText={getDistanceText(item)}
          />
        )}
        ListHeaderComponent={
          <OfflineBanner subject="openings" query={query} style={styles.banner} />
        }
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
      />
    );
  }
  if (isComplete) {
    return (
      <ScrollScreen onRefresh={query.refetch}>
        <OfflineBanner subject="openings" query={query} />
        <BoardEmptyState
          subject="openings"
          message="Short a player? Post an opening and free agents who fit hear about it in seconds."
          action={{ label: 'Post an opening', onPress: () => navigation.navigate('OpeningForm') }}
        />
      </ScrollScreen>
    );
  }
  if (!query.error) return <ListSkeleton leadingShape="control" />;
  return (
    <ScrollScreen>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
