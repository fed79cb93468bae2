import {
  moveRinkPhotoContract,
  removeRinkPhotoContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { IconName } from '@/components/ui/Icon';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useCallableAction } from '@/hooks/core/useCallableAction';

interface PhotoMove {
  label: string;
  icon: IconName;
  toIndex: number;
}

function listMoves(index: number, photoCount: number): PhotoMove[] {
  const moves: PhotoMove[] = [];
  if (index > 0) moves.push({ label: 'Make it the cover', icon: 'star-outline', toIndex: 0 });
  if (index > 1) moves.push({ label: 'Move earlier', icon: 'arrow-back', toIndex: index - 1 });
  if (index < photoCount - 1) {
    moves.push({ label: 'Move later', icon: 'arrow-forward', toIndex: index + 1 });
  }
  return moves;
}

/** Returns a function that lists the actions on one of the rink's photos. */
export function usePhotoActions({
  id: rinkId,
  photoUrls,
}: Rink): (photoUrl: string) => MenuAction[] {
  const move = useCallableAction(moveRinkPhotoContract);
  const removal = useCallableAction(removeRinkPhotoContract);

  function removePhoto(photoUrl: string): void {
    removal.sendRequest({ rinkId, photoUrl }, 'Photo removed', {
      title: 'Remove this photo?',
      message: 'It comes off your listing for good.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  }

  return (photoUrl) => [
    ...listMoves(photoUrls.indexOf(photoUrl), photoUrls.length).map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => move.sendRequest({ rinkId, photoUrl, toIndex }, 'Photo moved'),
    })),
    {
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removePhoto(photoUrl),
    },
  ];
}
