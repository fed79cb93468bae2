import type { Directory } from '@fresh-sheet/domain/directory/directory';
import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { type ReactElement, useState } from 'react';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { useConditions } from '@/hooks/directory/useConditions';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { FavoriteCard } from './FavoriteCard';
import { UnlistedFavoriteCard } from './UnlistedFavoriteCard';

interface FavoriteListProps {
  favorites: Favorite[];
  directory: Directory;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Keeps a removed favorite listed until the list unmounts, so that a stray tap can be undone. */
function useRetainedRinkIds(favorites: Favorite[]): string[] {
  const currentIds = favorites.map(({ rinkId }) => rinkId);
  const [rinkIds, setRinkIds] = useState(currentIds);
  const addedIds = currentIds.filter((rinkId) => !rinkIds.includes(rinkId));
  if (addedIds.length > 0) setRinkIds([...addedIds, ...rinkIds]);
  return rinkIds;
}

export function FavoriteList({
  favorites,
  directory: { rinksById },
  header,
  onRefresh,
}: FavoriteListProps): ReactElement {
  const openTab = useOpenTab();
  const rinkIds = useRetainedRinkIds(favorites);
  const { getCondition } = useConditions(rinkIds.flatMap((rinkId) => rinksById.get(rinkId) ?? []));
  const getDistanceText = useDistanceText();

  function renderCard(rinkId: string): ReactElement {
    const rink = rinksById.get(rinkId);
    if (!rink) return <UnlistedFavoriteCard rinkId={rinkId} />;
    return (
      <FavoriteCard
        rink={rink}
        condition={getCondition(rink)}
        distanceText={getDistanceText(rink)}
      />
    );
  }

  if (rinkIds.length === 0) {
    return (
      <ScrollScreen onRefresh={onRefresh}>
        <EmptyState
          icon="heart-outline"
          title="No favorites yet"
          message="Tap the heart on a rink to hear about its ice and sessions."
          action={{
            label: 'Find a rink',
            onPress: () => openTab('Map'),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <CardList
      data={rinkIds}
      keyExtractor={(rinkId) => rinkId}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={header}
      onRefresh={onRefresh}
    />
  );
}
