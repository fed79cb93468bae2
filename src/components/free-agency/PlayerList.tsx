import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import { formatListingDistance } from '@fresh-sheet/domain/free-agency/listingFormat';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { ErrorState } from '@/components/ui/ErrorState';
import { CardSkeleton, ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionError } from '@/components/ui/SectionError';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/spacing';
import { usePlayers } from '@/hooks/free-agency/usePlayers';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { BoardEmptyState } from './BoardEmptyState';
import { PlayerCard } from './PlayerCard';

interface PlayerListProps {
  uid: string;
  origin: Coordinates;
  filters: BoardFilters;
}

export function PlayerList({ uid, origin, filters }: PlayerListProps): ReactElement {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const query = usePlayers(uid, origin, filters);
  const { data: listings, error, refetch, hasNextPage, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetchingNextPage) fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (!hasNextPage) return null;
    if (error && !query.isFetching)
      return <SectionError subject="more players" error={error} onRetry={loadNextPage} />;
    return (
      <Skeleton>
        <CardSkeleton />
      </Skeleton>
    );
  }

  if (!listings && !error) return <ListSkeleton />;
  if (!listings) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (listings.length === 0) {
    return (
      <ScrollScreen onRefresh={refetch}>
        <OfflineBanner subject="players" query={query} />
        <BoardEmptyState
          subject="players"
          message="Short a player? Post an opening. Anyone nearby can answer it, listed or not."
          action={{ label: 'Post an opening', onPress: () => navigation.navigate('OpeningForm') }}
        />
      </ScrollScreen>
    );
  }
  return (
    <CardList
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <PlayerCard listing={item} distanceText={formatListingDistance(item, origin, unit)} />
      )}
      ListHeaderComponent={<OfflineBanner subject="players" query={query} style={styles.banner} />}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      onEndReached={loadNextPage}
      onRefresh={refetch}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
