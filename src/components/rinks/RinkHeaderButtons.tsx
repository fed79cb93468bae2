import type { ReactElement } from 'react';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { IconButton } from '@/components/ui/IconButton';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { useShareRink } from '@/hooks/rinks/useShareRink';

interface RinkHeaderButtonsProps {
  rink: RinkDetail;
  variant: 'filled' | 'overlay';
}

export function RinkHeaderButtons({ rink, variant }: RinkHeaderButtonsProps): ReactElement {
  const shareRink = useShareRink();

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share this rink"
        variant={variant}
        onPress={() => shareRink(rink)}
      />
      <FavoriteButton rink={rink} variant={variant} />
    </>
  );
}
