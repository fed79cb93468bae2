import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import type { MenuAction } from './MenuButton';
import { RowGroup } from './RowGroup';

interface ActionRowsProps {
  actions: MenuAction[];
  /** Closes the enclosing sheet. It runs before the chosen action. */
  onClose: () => void;
}

export function ActionRows({ actions, onClose }: ActionRowsProps): ReactElement {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <RowGroup>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          {...action}
          trailingIcon={null}
          onPress={() => runAction(action)}
        />
      ))}
    </RowGroup>
  );
}
