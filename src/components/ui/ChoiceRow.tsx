import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const ROLE_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: keyof typeof ROLE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...contentProps
}: ChoiceRowProps): ReactElement {
  const icons = ROLE_ICONS[role];

  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          color={isChecked ? 'link' : 'foregroundMuted'}
          size="lg"
        />
      </RowContent>
    </Touchable>
  );
}
