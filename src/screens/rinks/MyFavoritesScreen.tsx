import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SignInGate } from '@/components/auth/SignInGate';
import { DirectoryFallback } from '@/components/directory/DirectoryFallback';
import { FavoriteList } from '@/components/favorites/FavoriteList';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SPACING } from '@/constants/spacing';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useFavorites } from '@/hooks/favorites/useFavorites';

function MyFavorites(): ReactElement {
  const favoritesQuery = useFavorites();
  const { data: directory } = useDirectory();
  const { data: favorites, error, refetch } = favoritesQuery;

  if (!favorites && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!favorites || !directory) return <DirectoryFallback />;

  return (
    <FavoriteList
      favorites={favorites}
      directory={directory}
      header={<OfflineBanner subject="favorites" query={favoritesQuery} style={styles.banner} />}
      onRefresh={refetch}
    />
  );
}

export function MyFavoritesScreen(): ReactElement {
  return (
    <SignInGate
      title="Save your favorite rinks"
      message="Sign in to keep them here and hear about their ice and sessions."
    >
      <MyFavorites />
    </SignInGate>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
