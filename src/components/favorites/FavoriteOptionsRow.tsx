import { type Favorite, formatFavoriteOptions } from '@fresh-sheet/domain/favorites/favorite';
import { type ReactElement, useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { FavoriteOptionsSheet } from './FavoriteOptionsSheet';

interface FavoriteOptionsRowProps {
  favorite: Favorite;
  rinkName: string;
  label?: string;
}

/** A row that summarizes a favorite's notification options and opens their sheet. */
export function FavoriteOptionsRow({
  favorite,
  rinkName,
  label = 'Notifications',
}: FavoriteOptionsRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={favorite.notify ? 'notifications-outline' : 'notifications-off-outline'}
        label={label}
        description={formatFavoriteOptions(favorite)}
        onPress={() => setIsSheetOpen(true)}
      />
      <FavoriteOptionsSheet
        favorite={favorite}
        rinkName={rinkName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
