import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionRows } from './ActionRows';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import type { LabelledAction } from './labelledAction';
import { Sheet } from './Sheet';

export interface MenuAction extends LabelledAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface MenuButtonProps {
  /** What the actions apply to, such as "Report by Sam". */
  title: string;
  actions: MenuAction[];
  style?: StyleProp<ViewStyle>;
}

/** A "…" button that opens a sheet of actions. It renders nothing when there are none. */
export function MenuButton({ title, actions, style }: MenuButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);

  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More options: ${title}`}
        color="foregroundMuted"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ActionRows actions={actions} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
