import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import { formatListingDistance } from '@fresh-sheet/domain/free-agency/listingFormat';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryList } from '@/components/ui/QueryList';
import { SectionFallback } from '@/components/ui/SectionFallback';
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
  const { data: listings = [], error, hasNextPage, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetchingNextPage) fetchNextPage();
  }

  const nextPageQuery = { error: query.isFetching ? null : error, refetch: loadNextPage };

  return (
    <QueryList
      subject="players"
      query={query}
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <PlayerCard listing={item} distanceText={formatListingDistance(item, origin, unit)} />
      )}
      emptyState={
        <BoardEmptyState
          subject="players"
          message="Short a player? Post an opening. Anyone nearby can answer it, listed or not."
          action={{ label: 'Post an opening', onPress: () => navigation.navigate('OpeningForm') }}
        />
      }
      ListFooterComponent={
        hasNextPage ? <SectionFallback subject="more players" query={nextPageQuery} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
