import {
  moveRinkPhotoContract,
  removeRinkPhotoContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { IconName } from '@/components/ui/Icon';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useToastCallable } from './useToastCallable';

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
  const { dialogs } = useServices();
  const move = useToastCallable(moveRinkPhotoContract, 'Photo moved');
  const removal = useToastCallable(removeRinkPhotoContract, 'Photo removed');

  async function removePhoto(photoUrl: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this photo?',
      message: 'It comes off your listing for good.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ rinkId, photoUrl });
  }

  return (photoUrl) => [
    ...listMoves(photoUrls.indexOf(photoUrl), photoUrls.length).map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => move.mutate({ rinkId, photoUrl, toIndex }),
    })),
    {
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removePhoto(photoUrl),
    },
  ];
}
