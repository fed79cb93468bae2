import { buildDirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { ReactElement } from 'react';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRink } from '@/hooks/rinks/useRink';
import { FavoriteButton } from './FavoriteButton';
import { FavoriteCard } from './FavoriteCard';

/** A favorite that the device's directory lacks: its rink was removed, or was listed very recently. */
export function UnlistedFavoriteCard({ rinkId }: { rinkId: string }): ReactElement {
  const { data: rink, isPending } = useRink(rinkId);

  if (isPending) return <CardSkeleton leadingShape="control" />;
  if (rink?.status === 'active') {
    return <FavoriteCard rink={buildDirectoryRink(rink)} />;
  }

  return (
    <RowGroup>
      <RowContent label="Rink no longer listed" description="Tap the heart to remove it.">
        <FavoriteButton key={rinkId} rink={{ id: rinkId, name: 'unlisted rink' }} />
      </RowContent>
    </RowGroup>
  );
}
