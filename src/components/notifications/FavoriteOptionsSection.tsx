import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FavoriteOptionsRow } from '@/components/favorites/FavoriteOptionsRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useFavorites } from '@/hooks/favorites/useFavorites';

/** My favorites has the same options for every rink, in a virtualized list. */
const MAX_ROW_COUNT = 8;

/** Renders nothing while the user has no listed favorite. */
export function FavoriteOptionsSection(): ReactElement | null {
  const { navigate } = useNavigation();
  const { data: favorites = [] } = useFavorites();
  const { data: directory } = useDirectory();
  const rows = favorites.flatMap((favorite) => {
    const rink = directory?.rinksById.get(favorite.rinkId);
    return rink ? [{ favorite, rinkName: rink.name }] : [];
  });

  if (rows.length === 0) return null;

  const seeAllAction = { label: 'See all', onPress: () => navigate('MyFavorites') };
  return (
    <Section title="Rink by rink" action={rows.length > MAX_ROW_COUNT ? seeAllAction : undefined}>
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <FavoriteOptionsRow key={row.favorite.rinkId} label={row.rinkName} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
