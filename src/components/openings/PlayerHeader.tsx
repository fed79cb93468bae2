import { getOpeningStatus, type Opening } from '@fresh-sheet/domain/openings/opening';
import type { ReactElement } from 'react';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useNow } from '@/hooks/core/useNow';
import { useContentMenuActions } from '@/hooks/moderation/useContentMenuActions';
import { useShareOpening } from '@/hooks/openings/useShareOpening';

interface PlayerHeaderProps {
  opening: Opening;
}

/** Puts Share, Flag and Block into the header of another user's opening. */
export function PlayerHeader({ opening }: PlayerHeaderProps): ReactElement {
  const { id, userId, posterName } = opening;
  const isOpen = getOpeningStatus(opening, useNow()) === 'open';
  const shareOpening = useShareOpening(opening);
  const moderationActions = useContentMenuActions(
    { kind: 'opening', id },
    { userId, authorName: posterName },
  );
  const shareAction: MenuAction = {
    label: 'Share opening',
    icon: 'share-outline',
    onPress: shareOpening,
  };
  const actions = isOpen ? [shareAction, ...moderationActions] : moderationActions;

  return (
    <ScreenHeader
      title="Bench opening"
      action={<MenuButton title={`Opening by ${posterName}`} actions={actions} />}
    />
  );
}
