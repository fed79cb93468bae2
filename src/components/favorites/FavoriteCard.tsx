import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { formatFavoriteOptions } from '@fresh-sheet/domain/favorites/favorite';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RinkCard } from '@/components/directory/RinkCard';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES } from '@/constants/spacing';
import { useFavorite } from '@/hooks/favorites/useFavorite';
import { FavoriteButton } from './FavoriteButton';
import { FavoriteOptionsSheet } from './FavoriteOptionsSheet';

function FavoriteOptionsButton({ rink }: { rink: DirectoryRink }): ReactElement | null {
  const favorite = useFavorite(rink.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!favorite) return null;

  return (
    <>
      <IconButton
        icon={favorite.notify ? 'notifications-outline' : 'notifications-off-outline'}
        color={favorite.notify ? 'link' : 'foregroundMuted'}
        label={`Notifications for ${rink.name}: ${formatFavoriteOptions(favorite)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <FavoriteOptionsSheet
        favorite={favorite}
        rinkName={rink.name}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface FavoriteCardProps {
  rink: DirectoryRink;
  condition?: Condition | null;
  distanceText?: string | null;
}

export const FavoriteCard = memo(function FavoriteCard(props: FavoriteCardProps): ReactElement {
  const navigation = useNavigation();
  const { rink } = props;

  return (
    <RinkCard
      {...props}
      onPress={(rinkId) => navigation.navigate('RinkDetail', { rinkId })}
      accessory={
        // The list recycles cards, and a pending change must not carry over to another rink.
        <View key={rink.id} style={styles.buttons}>
          <FavoriteButton rink={rink} />
          <FavoriteOptionsButton rink={rink} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  // A fixed height keeps the heart under the finger when the second button disappears.
  buttons: { height: 2 * SIZES.touchTarget },
});
